import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CustomOffsetSheet from '../../../components/domain/CustomOffsetSheet';
import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import Txt from '../../../components/ui/Txt';
import { describeOffset, offsetChoices } from '../../../services/events/describe';

export default function ReminderFields({ offsets, allDay, onToggle }) {
  const { t } = useTranslation();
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
