import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CustomOffsetSheet from '../../../components/domain/CustomOffsetSheet';
import Chip from '../../../components/ui/Chip';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import {
  allDayReminderHint,
  describeOffset,
  describeReminder,
  offsetChoices,
} from '../../../services/events/describe';
import FoldRow from './FoldRow';
import LateWarning from './LateWarning';

export default function ReminderFields({ draft, target, errors, rows, onToggle }) {
  const { t } = useTranslation();
  const { is24Hour } = useClock();
  const [isAdding, setIsAdding] = useState(false);
  const offsets = [...draft.reminderOffsets].sort((a, b) => a - b);
  const value = offsets.map(offsets.length > 1 ? describeOffset : describeReminder).join(', ');
  return (
    <FoldRow
      holdsChips
      label={t('events.fields.reminderOffsets')}
      value={value || t('common.none')}
      note={!errors.end && !errors.rule && <LateWarning draft={draft} target={target} />}
      rows={rows}
    >
      {() => (
        <>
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
          {draft.allDay && (
            <Txt className="w-full text-[13px] text-muted">{allDayReminderHint(is24Hour)}</Txt>
          )}
          {isAdding && (
            <CustomOffsetSheet
              onPick={(offset) => offsets.includes(offset) || onToggle(offset)}
              onClose={() => setIsAdding(false)}
            />
          )}
        </>
      )}
    </FoldRow>
  );
}
