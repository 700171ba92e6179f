import { ALL_DAY_REMINDER_MINUTE, REMINDER_PRESETS, REMINDER_UNITS } from '../../constants/events';
import { t } from '../../locales';
import { DAY_MINUTES } from '../../utils/days';
import { formatTime } from '../wording';

export function describeOffset(minutes) {
  if (minutes === 0) return t('events.offset.atTime');
  const [unit, size] = Object.entries(REMINDER_UNITS).findLast(([, step]) => minutes % step === 0);
  return t(`events.offset.${unit}`, { count: minutes / size });
}

/** "15 minutes before", or "At time". */
export const describeReminder = (minutes) =>
  minutes === 0
    ? describeOffset(0)
    : t('events.offset.before', { offset: describeOffset(minutes) });

/** "14 hours before (19:00)", since an all-day event shows no time to count back from. */
export const describeAllDayReminder = (minutes, is24Hour) =>
  t('events.offset.withTime', {
    reminder: describeReminder(minutes),
    time: formatTime(
      (ALL_DAY_REMINDER_MINUTE + DAY_MINUTES - (minutes % DAY_MINUTES)) % DAY_MINUTES,
      is24Hour,
    ),
  });

export const allDayReminderHint = (is24Hour) =>
  t('events.allDayReminders', { time: formatTime(ALL_DAY_REMINDER_MINUTE, is24Hour) });

/** The usual offsets, with any custom ones in their place among them. */
export const offsetChoices = (chosen) =>
  [...new Set([...REMINDER_PRESETS, ...chosen])].sort((a, b) => a - b);
