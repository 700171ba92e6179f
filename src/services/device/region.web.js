import { isZone } from '../../utils/zones';

// In a browser, expo-localization knows neither the clock's format nor the first day of the week.

export function readClockSettings() {
  const format = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const { timeZone, hour12 } = format.resolvedOptions();
  return { zone: isZone(timeZone) ? timeZone : 'UTC', is24Hour: !hour12 };
}

/** 0 where weeks start on Sunday, otherwise 1. Intl counts Sunday as 7. */
export const regionalWeekStart = () =>
  new Intl.Locale(navigator.language).getWeekInfo?.().firstDay === 7 ? 0 : 1;
