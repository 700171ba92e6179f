import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Row from '../../../components/ui/Row';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { useClock } from '../../../hooks/useClock';
import { useReminderState } from '../../../hooks/useReminderState';
import { shortDate } from '../../../services/wording';
import { enableReminders, isAllowed, refreshReminders } from '../../../services/reminders';
import { dayAt } from '../../../utils/zones';

function Warning({ message, action, onAction }) {
  return (
    <View className="items-start gap-2 bg-warning-tint px-4 py-3">
      <Txt className="text-sm text-warning">{message}</Txt>
      <Button label={action} onPress={onAction} />
    </View>
  );
}

export default function ReminderStatusRows() {
  const { t } = useTranslation();
  const { zone } = useClock();
  const { permission, scheduledThrough, hasFailed } = useReminderState((state) => state);
  const isOn = isAllowed(permission);
  const reach = scheduledThrough
    ? t('reminders.through', { date: shortDate(dayAt(scheduledThrough, zone)) })
    : t('reminders.noneAhead');
  const handleOpen = () => attempt(enableReminders(), t('reminders.settingsFailed'));

  return (
    <>
      <Row
        label={t('reminders.notifications')}
        detail={hasFailed ? t('reminders.notAllSet') : isOn ? reach : t('reminders.allowHint')}
        value={permission && t(isOn ? 'reminders.allowed' : 'reminders.notAllowed')}
        onPress={handleOpen}
      />
      {permission === 'exact-alarms-off' && (
        <Warning
          message={t('reminders.inexact')}
          action={t('reminders.allowExact')}
          onAction={handleOpen}
        />
      )}
      {hasFailed && (
        <Warning
          message={t('reminders.failed')}
          action={t('common.retry')}
          onAction={() => refreshReminders()}
        />
      )}
    </>
  );
}
