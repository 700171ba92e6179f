export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2100-12-31';

export const MAX_TITLE_LENGTH = 200;
export const MAX_LOCATION_LENGTH = 500;
export const MAX_TEXT_LENGTH = 1_000_000;
export const MAX_NAME_LENGTH = 30;
export const MAX_REMINDER_MINUTES = 365 * 24 * 60;
export const MAX_REPEAT_INTERVAL = 999;
// More than the days from the first to the last.
export const MAX_REPEAT_COUNT = 99_999;
export const MAX_PHOTOS_PER_NOTE = 20;
