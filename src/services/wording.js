import { t } from '../locales';
import { formatDay, formatMinute } from '../utils/days';
import { dayAt, minuteAt } from '../utils/zones';
import { readClock } from './clock';

// Dates and times as the user reads them.

// Kept from the last tick of the clock, since a week words hundreds of times.
let usesFullClock;

/** "14:30" or "2:30 PM", as the phone's clock is set. */
export function formatTime(minute, is24Hour = (usesFullClock ??= readClock().is24Hour)) {
  if (is24Hour) return formatMinute(minute);
  const hour = Math.floor(minute / 60) % 24;
  return `${hour % 12 || 12}${formatMinute(minute).slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function followClockFormat({ is24Hour }) {
  usesFullClock = is24Hour;
}

export const fullDate = (day) => formatDay(day, 'dddd D MMMM YYYY');
export const shortDate = (day) => formatDay(day, 'ddd D MMM YYYY');

// Looked up once: a week names hundreds of blocks.
const SPOKEN = t('events.spoken', { returnObjects: true });

const spokenTimes = ({ allDay, startMinute, endMinute }) =>
  allDay ? SPOKEN.allDay : `${formatTime(startMinute)} ${SPOKEN.to} ${formatTime(endMinute)}`;

/** "Vendor sync, 13:00 to 14:00". */
export const spokenOccurrence = (occurrence) =>
  `${occurrence.title}, ${spokenTimes(occurrence)}${occurrence.hasNotes ? SPOKEN.notes : ''}`;

export const shownTimes = ({ allDay, startMinute, endMinute }) =>
  allDay ? t('events.allDay') : `${formatTime(startMinute)} – ${formatTime(endMinute)}`;

/** "Mon 15 Mar 2027, 13:00 – 14:00", with both dates when it runs over several days. */
export function describeWhen(occurrence) {
  const { allDay, firstDay, lastDay, startMinute, endMinute } = occurrence;
  if (firstDay === lastDay) return `${shortDate(firstDay)}, ${shownTimes(occurrence)}`;
  const at = (day, minute) =>
    allDay
      ? shortDate(day)
      : `${shortDate(day)}, ${minute === 1440 ? t('common.midnight') : formatTime(minute)}`;
  return `${at(firstDay, startMinute)} – ${at(lastDay, endMinute)}`;
}

export const zoneCity = (zone) => zone.split('/').pop().replaceAll('_', ' ');

/** The times on the clock of `zone`, or null when `shownZone` shows the same. */
export function describeInOtherZone({ start, end }, zone, shownZone) {
  const read = (inZone) => ({
    firstDay: dayAt(start, inZone),
    lastDay: dayAt(end - 1, inZone),
    startMinute: minuteAt(start, inZone),
    endMinute: minuteAt(end, inZone) || 1440,
  });
  const when = describeWhen(read(zone));
  if (when === describeWhen(read(shownZone))) return null;
  return t('events.inZone', { when, city: zoneCity(zone) });
}

/** "Tue 5 Jan 2027, 19:30". */
export const describeInstant = (instant, zone) =>
  `${shortDate(dayAt(instant, zone))}, ${formatTime(minuteAt(instant, zone))}`;
