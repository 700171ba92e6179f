import { useTranslation } from 'react-i18next';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { attempt } from '../../../hooks/queries/client';
import { useReminderState } from '../../../hooks/useReminderState';
import { enableReminders } from '../../../services/reminders';

export default function RemindersOffBanner() {
  const { t } = useTranslation();
  const isOff = useReminderState(
    ({ hasReminders, permission }) => hasReminders && ['denied', 'unasked'].includes(permission),
  );
  if (!isOff) return null;
  return (
    <Tap
      aria-live="polite"
      className="flex-row items-center gap-2.5 bg-warning-tint px-4 py-2"
      onPress={() => attempt(enableReminders(), t('reminders.settingsFailed'))}
    >
      <Icon name="notifications-off-outline" size={18} color="warning" />
      <Txt
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        className="flex-1 text-[13px] font-semibold text-warning"
      >
        {t('reminders.off')}
      </Txt>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Tap>
  );
}
