import { MEETING_PROPERTY, invalidCalendar } from '../format';

// A file stays in memory as bytes, and only the event that is being read becomes text.

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];
const BYTES_PER_STEP = 1 << 18;

// Joins folded lines in place, since a fold may fall inside a character, and ends each line with a
// bare line feed. `onLine(from, to)` learns where it now lies.
async function unfold(bytes, onLine, onProgress) {
  const lineEnd = bytes.includes(LF) ? LF : CR;
  let [from, kept, reported] = [0, 0, 0];
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(lineEnd, start);
    const end = found < 0 ? bytes.length : found;
    const isFolded = (bytes[end + 1] === SPACE || bytes[end + 1] === TAB) && end + 2 < bytes.length;
    bytes.copyWithin(kept, start, end);
    kept += end - start;
    while (kept > from && (isFolded ? bytes[kept - 1] === CR : bytes[kept - 1] <= SPACE)) kept -= 1;
    start = end + (isFolded ? 2 : 1);
    if (isFolded || kept === from) continue;
    onLine(from, kept);
    bytes[kept++] = LF;
    from = kept;
    if (start - reported < BYTES_PER_STEP) continue;
    reported = start;
    await onProgress(end / bytes.length);
  }
}

const twoLetters = (first, second) => ((first | SPACE) << 8) | second | SPACE;
// Only a line that starts so, in either case, can be a boundary or a name.
const OPENINGS = new Set(
  ['begin', 'end', 'uid', MEETING_PROPERTY, '\ufeff'].map((word) =>
    twoLetters(...new TextEncoder().encode(word)),
  ),
);
const BOUNDARY = /^(BEGIN|END):(.*)$/i;
const NAME = new RegExp(`^(uid|${MEETING_PROPERTY})(?:;[^:]*)?:(.*)`, 'i');
const ITEMS = ['vevent', 'vtodo', 'vjournal', 'vtimezone'];

const decoder = new TextDecoder();

/** The lines of an item, each opened by a line feed. SQLite could not store a NUL. */
export const linesOf = ({ calendar, from, to }) =>
  decoder.decode(calendar.bytes.subarray(from, to)).replaceAll('\0', '');

/**
 * Finds the calendars in a file's bytes. Each is `{ bytes, header, items }`, and an item is a component:
 * `{ calendar, kind, from, to, name }`, where `name` is that of its meeting as it is written.
 */
export async function cutCalendars(bytes, onProgress) {
  const newCalendar = () => ({ bytes, header: '', items: [] });
  const calendars = [];
  // What lies outside any calendar belongs to the one before it, or else to the first.
  let calendar = newCalendar();
  let [isInCalendar, item, isInAlarm] = [false, null, false];

  function crossCalendar(begins) {
    if (begins && isInCalendar) throw invalidCalendar('cutOff');
    if (begins && calendars.length > 0) calendar = newCalendar();
    if (begins) calendars.push(calendar);
    isInCalendar = begins;
  }

  function cross(begins, kind, from, to) {
    isInAlarm = begins && kind === 'valarm';
    if (kind !== 'vcalendar' && !ITEMS.includes(kind)) return;
    if (item) item.to = from - 1;
    item =
      begins && kind !== 'vcalendar'
        ? { calendar, kind: ITEMS.find((each) => each === kind), from: to, to, name: '' }
        : null;
    if (item) calendar.items.push(item);
    if (kind === 'vcalendar') crossCalendar(begins);
  }

  function readLine(from, to) {
    const isHeader = isInCalendar && !item;
    if (!isHeader && !OPENINGS.has(twoLetters(bytes[from], bytes[from + 1]))) return;
    const line = decoder.decode(bytes.subarray(from, to));
    const boundary = BOUNDARY.exec(line);
    if (boundary) cross(boundary[1].length === 'BEGIN'.length, boundary[2].toLowerCase(), from, to);
    else if (isHeader) calendar.header += `\n${line}`;
    else if (item && !isInAlarm) {
      const [, property, name] = NAME.exec(line) ?? [];
      if (name && (!item.name || property.toLowerCase() === MEETING_PROPERTY)) item.name = name;
    }
  }

  await unfold(bytes, readLine, onProgress);
  const lacksStart = calendars.length === 0 && calendar.items.length > 0;
  if (isInCalendar || item || lacksStart) throw invalidCalendar('cutOff');
  return calendars;
}
