import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CustomOffsetSheet from '../../../components/domain/CustomOffsetSheet';
import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import Txt from '../../../components/ui/Txt';
import { useClock, useNow } from '../../../hooks/useClock';
import { describeOffset, offsetChoices } from '../../../services/events/describe';
import { draftInstants } from '../../../services/events/draft';
import { fireTimeOf } from '../../../services/reminders/plan';
import { MINUTE_MS } from '../../../utils/days';

// Ten minutes before an event, the usual reminder of fifteen would silently never come.
function isTooLateToRemind(draft, now, zone) {
  const { rule, allDay, startDay, reminderOffsets } = draft;
  const occurrence = { allDay, firstDay: startDay, ...draftInstants(draft) };
  const isPast = (offset) => fireTimeOf(occurrence, offset, zone) < now - MINUTE_MS;
  return !rule && !isPast(0) && reminderOffsets.length > 0 && reminderOffsets.every(isPast);
}

export default function ReminderFields({ draft, onToggle }) {
  const { t } = useTranslation();
  const { reminderOffsets: offsets, allDay } = draft;
  const isTooLate = isTooLateToRemind(draft, useNow(), useClock().zone);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ChipGroup label={t('events.fields.reminderOffsets')}>
        {offsetChoices(offsets).map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            label={describeOffset(offset)}
            isOn={offsets.includes(offset)}
            onPress={() => onToggle(offset)}
          />
        ))}
        <Chip icon="add" label={t('events.custom.open')} onPress={() => setIsAdding(true)} />
      </ChipGroup>
      {isTooLate && (
        <Txt className="px-4 text-[13px] text-warning">{t('events.reminderPassed')}</Txt>
      )}
      {allDay && offsets.length > 0 && (
        <Txt className="px-4 text-[13px] text-muted">{t('events.allDayReminders')}</Txt>
      )}
      {isAdding && (
        <CustomOffsetSheet
          onPick={(offset) => offsets.includes(offset) || onToggle(offset)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
