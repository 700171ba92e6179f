export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly', 'yearly'];
export const REMINDER_PRESETS = [0, 5, 15, 30, 60, 1440];
export const REMINDER_UNITS = { minutes: 1, hours: 60, days: 1440, weeks: 10080 };
/** The reminders of an all-day event count back from this minute of its first day. */
export const ALL_DAY_REMINDER_MINUTE = 9 * 60;
