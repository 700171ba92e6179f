import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { getCalendars } from 'expo-localization';
import { isZone, zoneForOffsetName } from '../../utils/zones';

dayjs.extend(timezone);

/** Asked of the system each time, since Hermes can keep the old zone after travel. */
export function readClockSettings() {
  const { timeZone, uses24hourClock } = getCalendars()[0];
  // Android can name a zone that Intl does not know, such as "GMT+05:00", and dayjs then guesses it too.
  const zone = isZone(timeZone)
    ? timeZone
    : [zoneForOffsetName(timeZone, Date.now()), dayjs.tz.guess(), 'UTC'].find(isZone);
  return { zone, is24Hour: uses24hourClock !== false };
}

/** 0 where weeks start on Sunday, otherwise 1. expo-localization counts Sunday as 1. */
export const regionalWeekStart = () => (getCalendars()[0].firstWeekday === 1 ? 0 : 1);
