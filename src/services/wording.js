import { t } from '../locales';
import { DAY_MINUTES, daysBetween, formatDay, formatMinute } from '../utils/days';
import { dayAt, minuteAt } from '../utils/zones';

// Dates and times as the user reads them.

/** "14:30" or "2:30 PM", as the phone's clock is set. */
export function formatTime(minute, is24Hour) {
  if (is24Hour) return formatMinute(minute);
  const hour = Math.floor(minute / 60) % 24;
  return `${hour % 12 || 12}${formatMinute(minute).slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "14:00" or "2 PM". */
export const formatHour = (hour, is24Hour) => formatTime(hour * 60, is24Hour).replace(':00 ', ' ');

export { fullDate } from '../utils/monthWeeks';

export const shortDate = (day) => formatDay(day, 'ddd D MMM YYYY');

/** "Mon 4 Jan", with the year where it is not that of `nearDay`. */
export const briefDate = (day, nearDay = day) =>
  day.slice(0, 4) === nearDay.slice(0, 4) ? formatDay(day, 'ddd D MMM') : shortDate(day);

// Looked up once: a week names hundreds of blocks.
const SPOKEN = t('events.spoken', { returnObjects: true });

const spokenTimes = ({ allDay, startMinute, endMinute }, is24Hour) =>
  allDay
    ? SPOKEN.allDay
    : `${formatTime(startMinute, is24Hour)} ${SPOKEN.to} ${formatTime(endMinute, is24Hour)}`;

const spokenDays = ({ firstDay, lastDay }) =>
  firstDay === lastDay ? '' : `, ${briefDate(firstDay)} ${SPOKEN.to} ${briefDate(lastDay)}`;

/** "Vendor sync, 13:00 to 14:00", and then its days if it has several. */
export const spokenOccurrence = (occurrence, is24Hour) =>
  `${occurrence.title}, ${spokenTimes(occurrence, is24Hour)}${spokenDays(occurrence)}${occurrence.hasNotes ? SPOKEN.notes : ''}`;

const timeOrMidnight = (minute, is24Hour) =>
  minute === DAY_MINUTES ? t('common.midnight') : formatTime(minute, is24Hour);

export const shownTimes = ({ allDay, startMinute, endMinute }, is24Hour) =>
  allDay
    ? t('events.allDay')
    : `${formatTime(startMinute, is24Hour)} – ${formatTime(endMinute, is24Hour)}`;

/** "Tue 22:00 – Wed 06:00", with dates in place of the weekdays when it lasts a week or more. */
export function timesAcrossDays({ firstDay, lastDay, startMinute, endMinute }, is24Hour) {
  const pattern = daysBetween(firstDay, lastDay) < 7 ? 'ddd' : 'D MMM';
  const at = (day, minute) => `${formatDay(day, pattern)} ${timeOrMidnight(minute, is24Hour)}`;
  return `${at(firstDay, startMinute)} – ${at(lastDay, endMinute)}`;
}

/** How an occurrence reaches beyond `day`: "Until Thu 7 Jan, 06:00", or '' if it does not. */
export function describeReach(
  { allDay, firstDay, lastDay, startMinute, endMinute },
  day,
  is24Hour,
) {
  if (firstDay === lastDay) return '';
  const [from, to] = [briefDate(firstDay), briefDate(lastDay)];
  const at = (date, minute) => (allDay ? date : `${date}, ${timeOrMidnight(minute, is24Hour)}`);
  if (day <= firstDay) return t('calendar.until', { to: at(to, endMinute) });
  if (day >= lastDay) return t('calendar.since', { from: at(from, startMinute) });
  return t('calendar.fromUntil', { from, to });
}

/** "Mon 15 Mar 2027, 13:00 – 14:00", with both dates when it runs over several days. */
export function describeWhen(occurrence, is24Hour) {
  const { allDay, firstDay, lastDay, startMinute, endMinute } = occurrence;
  if (firstDay === lastDay) return `${shortDate(firstDay)}, ${shownTimes(occurrence, is24Hour)}`;
  const at = (day, minute) =>
    allDay ? shortDate(day) : `${shortDate(day)}, ${timeOrMidnight(minute, is24Hour)}`;
  return `${at(firstDay, startMinute)} – ${at(lastDay, endMinute)}`;
}

export const zoneCity = (zone) => zone.split('/').pop().replaceAll('_', ' ');

/** Two instants as the days and minutes that they show in `zone`. */
export const clockTimesOf = ({ start, end }, zone) => ({
  firstDay: dayAt(start, zone),
  lastDay: dayAt(end - 1, zone),
  startMinute: minuteAt(start, zone),
  endMinute: minuteAt(end, zone) || DAY_MINUTES,
});

/** The times on the clock of `zone`, with their date if that differs too. Null if `shownZone` agrees. */
export function describeInOtherZone(instants, zone, shownZone, is24Hour) {
  const [other, shown] = [clockTimesOf(instants, zone), clockTimesOf(instants, shownZone)];
  if (describeWhen(other, is24Hour) === describeWhen(shown, is24Hour)) return null;
  const isSameDate = [other.firstDay, other.lastDay].every((day) => day === shown.firstDay);
  const when = isSameDate ? shownTimes(other, is24Hour) : describeWhen(other, is24Hour);
  return t('events.inZone', { when, city: zoneCity(zone) });
}

/** "Tue 5 Jan 2027, 19:30". */
export const describeInstant = (instant, { zone, is24Hour }) =>
  `${shortDate(dayAt(instant, zone))}, ${formatTime(minuteAt(instant, zone), is24Hour)}`;
