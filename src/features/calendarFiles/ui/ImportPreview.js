import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LabelChips from '../../../components/domain/LabelChips';
import Button from '../../../components/ui/Button';
import ChipGroup from '../../../components/ui/ChipGroup';
import ScrollBody from '../../../components/ui/ScrollBody';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { usePreferences } from '../../../hooks/queries/settings';
import { describeReminder } from '../../../services/events/describe';
import { shortDate } from '../../../services/wording';
import Notices from './Notices';

function describeSpan({ firstDay, lastDay }, t) {
  const first = shortDate(firstDay);
  if (!lastDay) return t('changes.outcome.endless', { first });
  return firstDay === lastDay
    ? first
    : t('changes.outcome.span', { first, last: shortDate(lastDay) });
}

function Summary({ preview: { count, span, updates, undated } }) {
  const { t } = useTranslation();
  const lines = [
    describeSpan(span, t),
    t('calendarFiles.preview.updates', { count: updates }),
    undated > 0 && t('changes.outcome.undated', { count: undated }),
  ];
  return (
    <View className="gap-1 px-4 pb-2 pt-4">
      <Txt className="text-xl font-extrabold">{t('calendarFiles.preview.count', { count })}</Txt>
      {count > 0 &&
        lines.filter(Boolean).map((line) => (
          <Txt key={line} className="text-sm text-muted">
            {line}
          </Txt>
        ))}
    </View>
  );
}

export default function ImportPreview({ preview, onImport }) {
  const { t } = useTranslation();
  const { defaultReminder } = usePreferences();
  const [categoryId, setCategoryId] = useState(null);
  const [reminds, setReminds] = useState(true);
  const { count, unreminded } = preview;
  return (
    <>
      <ScrollBody clearance={16}>
        <Summary preview={preview} />
        {unreminded > 0 && defaultReminder !== null && (
          <SwitchRow
            label={t('calendarFiles.preview.remind')}
            detail={t('calendarFiles.preview.unreminded', {
              count: unreminded,
              reminder: describeReminder(defaultReminder),
            })}
            value={reminds}
            onChange={setReminds}
          />
        )}
        {count > 0 && (
          <ChipGroup label={t('events.fields.categoryId')}>
            <LabelChips
              kind="event"
              chosenIds={[categoryId]}
              onToggle={(id) => setCategoryId(id === categoryId ? null : id)}
            />
          </ChipGroup>
        )}
        <Notices kind="leftOut" notices={preview.leftOut} />
        <Notices kind="changed" notices={preview.changed} />
      </ScrollBody>
      {count > 0 && (
        <View className="border-t border-input px-4 py-3">
          <Button
            label={t('calendarFiles.preview.confirm')}
            onPress={() => onImport({ categoryId, reminder: reminds ? defaultReminder : null })}
          />
        </View>
      )}
    </>
  );
}
