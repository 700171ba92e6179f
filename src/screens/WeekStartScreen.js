import { useTranslation } from 'react-i18next';
import ChoiceRow from '../components/ui/ChoiceRow';
import SettingsPage from '../features/settings/ui/SettingsPage';
import { attempt } from '../hooks/queries/client';
import { savePreferences, usePreferences } from '../hooks/queries/settings';
import { LONG_WEEKDAYS } from '../utils/monthWeeks';

export default function WeekStartScreen() {
  const { t } = useTranslation();
  const { weekStart } = usePreferences();
  return (
    <SettingsPage title={t('settings.weekStart')}>
      {[0, 1].map((weekday) => (
        <ChoiceRow
          key={weekday}
          label={LONG_WEEKDAYS[weekday]}
          isChosen={weekday === weekStart}
          onPress={() => attempt(savePreferences({ weekStart: weekday }))}
        />
      ))}
    </SettingsPage>
  );
}
