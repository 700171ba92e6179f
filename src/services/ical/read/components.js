import ICAL from 'ical.js';
import { isRealDate } from '../../../utils/days';
import { groupBy } from '../../../utils/groupBy';
import { clockText } from '../format';

// ical.js gives jCal: a component is `[name, properties, components]`, and a property is
// `[name, parameters, type, ...values]`.

// Real files give dates that do not say VALUE=DATE, and times that do.
ICAL.design.strict = false;

// A third of an exported event's lines can be these, which say nothing that the app keeps.
const UNUSED_LINE = /\n(?:DTSTAMP|CREATED|LAST-MODIFIED|TRANSP|CLASS):[^\n]*/g;

const SCHEDULE_LINE = /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXRULE|EXDATE|RECURRENCE-ID)[;:]/i;

// Home-made files write times as ISO 8601 allows: with dashes, colons, fractions or an offset.
// A zone's name such as "(UTC+01:00)" hides where the value starts, so its line is looked at too.
const ISO_LINE =
  /\n(?:(?:DTSTART|DTEND|RDATE|EXDATE|RECURRENCE-ID)[^\n:]*:|RRULE.*UNTIL=)[\dTZ,/]*[-+.:) ].*/gi;
const ISO_TIME =
  /([:,/=]\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?(?:([+-]\d\d):?(\d\d)?)?)?/g;

function compactTime(_, opening, month, day, hour, minute, second = '00', ...offset) {
  const [hoursAhead, minutesAhead = '00'] = offset;
  if (!hoursAhead) return opening + month + day + (hour ? `T${hour}${minute}${second}` : '');
  const date = `${opening.slice(1)}-${month}-${day}`;
  const time = `${hour}:${minute}:${second}${hoursAhead}:${minutesAhead}`;
  const isReal =
    isRealDate(date) && /^([01]\d|2[0-3])(:[0-5]\d){2}.(0\d|1[0-4]):[0-5]\d$/.test(time);
  return (
    opening[0] +
    (isReal ? `${clockText(Date.parse(`${date}T${time}`)).replace(/[-:]/g, '')}Z` : '0')
  );
}

function parseLines(lines) {
  const component = ICAL.parse(`BEGIN:VEVENT${lines}\nEND:VEVENT`);
  if (typeof component[0] !== 'string') throw new Error('A component ends that never began');
  return toComponent(component);
}

// Exchange puts spaces in a rule's lists, and the format allows small letters there.
const tidyRule = (line) => (/^RRULE:/i.test(line) ? line.toUpperCase().replaceAll(' ', '') : line);

const isBoundary = (line) => /^(BEGIN|END):/i.test(line);

function isReadable(line) {
  try {
    return isBoundary(line) || Boolean(ICAL.parse.property(line));
  } catch {
    return false;
  }
}

function parseLeniently(text) {
  const lines = groupBy(text.split('\n').filter(Boolean).map(tidyRule), isReadable);
  const [readable = [], unreadable] = [lines.get(true), lines.get(false)];
  try {
    const damage = unreadable?.some((line) => SCHEDULE_LINE.test(line)) ? 'schedule' : 'text';
    return { ...parseLines(['', ...readable].join('\n')), damage: unreadable && damage };
  } catch {
    const flat = readable.filter((line) => !isBoundary(line));
    const properties = flat.map((line) => ICAL.parse.property(line));
    return { ...toComponent(['', properties, []]), damage: 'schedule' };
  }
}

function toComponent([name, properties, children]) {
  const first = Object.create(null);
  for (let index = properties.length - 1; index >= 0; index -= 1) {
    first[properties[index][0]] = properties[index];
  }
  return { name, first, properties, children: children.map(toComponent) };
}

/**
 * `{ first, properties, children, damage }`, where `first` has the first property of each name. If
 * lines could not be read, `damage` says whether they held the 'schedule' or only 'text'.
 */
export function parseComponent(written) {
  const lines = written
    .replace(UNUSED_LINE, '')
    .replace(ISO_LINE, (line) => line.replace(/: +(?=\d{4})/, ':').replace(ISO_TIME, compactTime));
  try {
    return parseLines(lines);
  } catch {
    return parseLeniently(lines);
  }
}

export const textOf = (property) => (property ? String(property[3]).trim() : '');

/** ical.js leaves a property that it does not know as it was written. */
export const unescapeText = (text) => ICAL.design.icalendar.value.text.fromICAL(text);

const NONE = [];

/** Every value of every property of a name, each as a property of its own. */
export const listOf = ({ first, properties }, name) =>
  first[name]
    ? properties
        .filter((property) => property[0] === name)
        .flatMap(([, parameters, type, ...values]) =>
          values.map((value) => [name, parameters, type, value]),
        )
    : NONE;
