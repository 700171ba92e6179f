import { useTranslation } from 'react-i18next';
import Page from '../components/ui/Page';
import PageTitle from '../components/ui/PageTitle';
import Row from '../components/ui/Row';
import ScrollBody from '../components/ui/ScrollBody';
import SectionLabel from '../components/ui/SectionLabel';
import { CalendarFileRows } from '../features/calendarFiles';
import ReminderStatusRows from '../features/reminders/ui/ReminderStatusRows';
import BackupRows from '../features/settings/ui/BackupRows';
import { usePreferences } from '../hooks/queries/settings';
import { useTabBarClearance } from '../hooks/useLayout';
import { describeReminder } from '../services/events/describe';
import { LONG_WEEKDAYS } from '../utils/monthWeeks';

export default function SettingsTabScreen({ navigation }) {
  const { t } = useTranslation();
  const { weekStart, defaultReminder } = usePreferences();
  const labelsRow = (kind) => (
    <Row
      label={t(`settings.labels.${kind}`)}
      onPress={() => navigation.navigate('Labels', { kind })}
    />
  );
  return (
    <Page>
      <PageTitle>{t('common.tabs.Settings')}</PageTitle>
      <ScrollBody clearance={useTabBarClearance()}>
        <SectionLabel className="pt-1">{t('events.fields.reminderOffsets')}</SectionLabel>
        <ReminderStatusRows />
        <Row
          label={t('settings.defaultReminder')}
          value={defaultReminder === null ? t('common.none') : describeReminder(defaultReminder)}
          onPress={() => navigation.navigate('DefaultReminder')}
        />
        <SectionLabel>{t('settings.organise')}</SectionLabel>
        <Row
          label={t('settings.weekStart')}
          value={LONG_WEEKDAYS[weekStart]}
          onPress={() => navigation.navigate('WeekStart')}
        />
        {labelsRow('event')}
        {labelsRow('note')}
        {labelsRow('tag')}
        <SectionLabel>{t('settings.yourData')}</SectionLabel>
        <BackupRows />
        <CalendarFileRows />
        <Row label={t('settings.about.title')} onPress={() => navigation.navigate('About')} />
      </ScrollBody>
    </Page>
  );
}
