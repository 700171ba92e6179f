import { REMINDER_PRESETS, REMINDER_UNITS } from '../../constants/events';
import { t } from '../../locales';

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

/** The usual offsets, with any custom ones in their place among them. */
export const offsetChoices = (chosen) =>
  [...new Set([...REMINDER_PRESETS, ...chosen])].sort((a, b) => a - b);
