import { REMINDER_PRESETS, REMINDER_UNITS } from '../../constants/events';
import { t } from '../../locales';
import { formatDay, formatMinute } from '../../utils/days';
import { dayAt, minuteAt } from '../../utils/zones';
import { firstDayOf } from '../occurrences/series';

export const fullDate = (day) => formatDay(day, 'dddd D MMMM YYYY');
export const shortDate = (day) => formatDay(day, 'ddd D MMM YYYY');

// Looked up once: a week names hundreds of blocks.
const SPOKEN = t('events.spoken', { returnObjects: true });

const spokenTimes = ({ allDay, startMinute, endMinute }) =>
  allDay ? SPOKEN.allDay : `${formatMinute(startMinute)} ${SPOKEN.to} ${formatMinute(endMinute)}`;

/** "Vendor sync, 13:00 to 14:00". */
export const spokenOccurrence = (occurrence) =>
  `${occurrence.title}, ${spokenTimes(occurrence)}${occurrence.hasNotes ? SPOKEN.notes : ''}`;

export const shownTimes = ({ allDay, startMinute, endMinute }) =>
  allDay ? t('events.allDay') : `${formatMinute(startMinute)} – ${formatMinute(endMinute)}`;

/** "Mon 15 Mar 2027, 13:00 – 14:00", with both dates when it runs over several days. */
export function describeWhen(occurrence) {
  const { allDay, firstDay, lastDay, startMinute, endMinute } = occurrence;
  if (firstDay === lastDay) return `${shortDate(firstDay)}, ${shownTimes(occurrence)}`;
  const at = (day, minute) =>
    allDay
      ? shortDate(day)
      : `${shortDate(day)}, ${minute === 1440 ? '24:00' : formatMinute(minute)}`;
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

export function describeRepeat(event) {
  const day = firstDayOf(event);
  const every = t(`events.rule.${event.recurrence}`, {
    weekday: formatDay(day, 'dddd'),
    date: formatDay(day, 'D'),
    dayAndMonth: formatDay(day, 'D MMMM'),
  });
  const rule =
    event.recurrence === 'yearly'
      ? t('events.ruleSince', { rule: every, year: day.slice(0, 4) })
      : every;
  return event.recurrenceUntil
    ? t('events.ruleUntil', { rule, date: shortDate(event.recurrenceUntil) })
    : rule;
}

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
