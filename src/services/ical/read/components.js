import ICAL from 'ical.js';
import { invalidCalendar } from '../format';

// ical.js gives jCal: a component is `[name, properties, components]`, and a property is
// `[name, parameters, type, ...values]`.

// Real files give dates that do not say VALUE=DATE, and times that do.
ICAL.design.strict = false;

const BOUNDARY = /\n\ufeff?(BEGIN|END):(VCALENDAR|VEVENT|VTODO|VJOURNAL|VTIMEZONE)(?=\n|$)/gi;
const SCHEDULE_LINE = /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXRULE|EXDATE|RECURRENCE-ID)[;:]/i;

/**
 * Cuts a text into calendars, each with the text of its own `header` and of its components by kind.
 * ical.js then reads one at a time, so that a bad one stops no other and the screen can draw.
 */
export function cutCalendars(text) {
  const calendars = [];
  let calendar = null;
  let open = null;
  let position = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    const begins = match[1].length === 'BEGIN'.length;
    const kind = match[2].toLowerCase();
    const lines = text.slice(position, match.index);
    position = match.index + match[0].length;
    if (calendar && open) calendar[open].push(lines);
    else if (calendar) calendar.header += lines;
    open = begins && kind !== 'vcalendar' ? kind : null;
    if (open && !calendar) throw invalidCalendar('cutOff');
    if (kind !== 'vcalendar') continue;
    if (begins && calendar) throw invalidCalendar('cutOff');
    calendar = begins ? { header: '', vevent: [], vtodo: [], vjournal: [], vtimezone: [] } : null;
    if (calendar) calendars.push(calendar);
  }
  if (calendar) throw invalidCalendar('cutOff');
  if (calendars.length === 0) throw invalidCalendar('notCalendar');
  return calendars;
}

const parseLines = (lines) => {
  const component = ICAL.parse(`BEGIN:VEVENT${lines}\nEND:VEVENT`);
  if (typeof component[0] !== 'string') throw new Error('A component ends that never began');
  return component;
};

// Exchange puts spaces in a rule's lists, and the format allows small letters there.
const tidyRule = (line) => (/^RRULE:/i.test(line) ? line.toUpperCase().replaceAll(' ', '') : line);

function isReadable(line) {
  try {
    return /^(BEGIN|END):/i.test(line) || Boolean(ICAL.parse.property(line));
  } catch {
    return false;
  }
}

function parseLeniently(text) {
  const lines = text.split('\n').filter(Boolean).map(tidyRule);
  const unreadable = lines.filter((line) => !isReadable(line));
  const readable = ['', ...lines.filter(isReadable)];
  try {
    const damage = unreadable.some((line) => SCHEDULE_LINE.test(line)) ? 'schedule' : 'text';
    return { ...toComponent(parseLines(readable.join('\n'))), damage: unreadable[0] && damage };
  } catch {
    const flat = readable.filter((line) => !/^(BEGIN|END):/i.test(line));
    return {
      ...toComponent(['', flat.slice(1).map((line) => ICAL.parse.property(line)), []]),
      damage: 'schedule',
    };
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
export function parseComponent(lines) {
  try {
    return toComponent(parseLines(lines));
  } catch {
    return parseLeniently(lines);
  }
}

export const textOf = (property) => (property ? String(property[3]).trim() : '');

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
