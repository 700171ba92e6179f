import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CustomOffsetSheet from '../components/domain/CustomOffsetSheet';
import ChoiceRow from '../components/ui/ChoiceRow';
import Row from '../components/ui/Row';
import SettingsPage from '../features/settings/ui/SettingsPage';
import { attempt } from '../hooks/queries/client';
import { savePreferences, usePreferences } from '../hooks/queries/settings';
import { describeReminder, offsetChoices } from '../services/events/describe';

const choose = (defaultReminder) => attempt(savePreferences({ defaultReminder }));

export default function DefaultReminderScreen() {
  const { t } = useTranslation();
  const { defaultReminder } = usePreferences();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <SettingsPage title={t('settings.defaultReminder')}>
      {[null, ...offsetChoices([defaultReminder ?? 0])].map((offset) => (
        <ChoiceRow
          key={offset}
          label={offset === null ? t('common.none') : describeReminder(offset)}
          isChosen={offset === defaultReminder}
          onPress={() => choose(offset)}
        />
      ))}
      <Row label={t('events.custom.open')} onPress={() => setIsAdding(true)} />
      {isAdding && <CustomOffsetSheet onPick={choose} onClose={() => setIsAdding(false)} />}
    </SettingsPage>
  );
}
