import { DAY_MS, MINUTE_MS, formatMinute, fromDayNumber } from './days';
import { remember } from './remember';

// An instant is milliseconds since 1970. A wall is a zone's clock reading, counted as if it were UTC.

/** Two zones can be 26 hours apart, so a day on one's clock is within this many of it on another's. */
export const ZONE_SLACK_DAYS = 2;

// No zone changes its clocks twice within six days, so a block holds at most one change.
const BLOCK_MS = 6 * DAY_MS;

const zoneState = remember((timeZone) => ({
  formatter: new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }),
  blocks: new Map(),
}));

// Hermes on iOS mislabels `formatToParts`, so the digits are read from the text.
function askOffset(formatter, wholeMinute) {
  const [month, date, year, hour, minute] = formatter.format(wholeMinute).match(/\d+/g);
  return Date.UTC(year, month - 1, date, hour % 24, minute) - wholeMinute;
}

function readBlock({ formatter, blocks }, index) {
  let low = index * BLOCK_MS;
  let high = low + BLOCK_MS;
  const before = blocks.get(index - 1)?.after ?? askOffset(formatter, low);
  const after = askOffset(formatter, high);
  while (before !== after && high - low > MINUTE_MS) {
    const middle = low + Math.floor((high - low) / 2 / MINUTE_MS) * MINUTE_MS;
    if (askOffset(formatter, middle) === before) low = middle;
    else high = middle;
  }
  const block = { before, after, changeAt: high };
  blocks.set(index, block);
  return block;
}

/** Milliseconds that the zone is ahead of UTC at an instant. */
export function offsetAt(instant, zone) {
  const state = zoneState(zone);
  const index = Math.floor(instant / BLOCK_MS);
  const block = state.blocks.get(index) ?? readBlock(state, index);
  return instant < block.changeAt ? block.before : block.after;
}

/** Each `{ changeAt, before, after }` of a zone's clocks between two instants. */
export function listClockChanges(zone, from, to) {
  const state = zoneState(zone);
  const changes = [];
  for (let index = Math.floor(from / BLOCK_MS); index * BLOCK_MS < to; index += 1) {
    const block = state.blocks.get(index) ?? readBlock(state, index);
    if (block.before !== block.after) changes.push(block);
  }
  return changes;
}

export function isZone(zone) {
  try {
    return typeof zone === 'string' && Boolean(zoneState(zone));
  } catch {
    return false;
  }
}

// One zone for each offset that is not whole hours. Those with summer time come last.
const ODD_ZONES = `Asia/Kolkata Asia/Kathmandu Asia/Kabul Asia/Tehran Asia/Yangon Australia/Eucla
  Australia/Darwin Pacific/Marquesas Australia/Adelaide Australia/Lord_Howe America/St_Johns
  Pacific/Chatham`.split(/\s+/);

/** A zone that is as far from UTC at `now` as a name such as "GMT+05:00" says, or undefined. */
export function zoneForOffsetName(name, now) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(name) ?? [];
  const offset = (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE_MS;
  // The Etc zones have their signs reversed.
  const wholeHours = `Etc/GMT${sign === '-' ? '+' : '-'}${Number(hours)}`;
  return [wholeHours, ...ODD_ZONES].find((zone) => isZone(zone) && offsetAt(now, zone) === offset);
}

export const instantToWall = (instant, zone) => instant + offsetAt(instant, zone);

/** A skipped time moves forward by the gap. A repeated time is its first pass. */
export function wallToInstant(wall, zone) {
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before;
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

export const toWall = (day, minute) => Date.parse(day) + minute * MINUTE_MS;
export const dayOfWall = (wall) => fromDayNumber(Math.floor(wall / DAY_MS));
export const minuteOfWall = (wall) =>
  Math.floor((wall - Math.floor(wall / DAY_MS) * DAY_MS) / MINUTE_MS);

export const dayAt = (instant, zone) => dayOfWall(instantToWall(instant, zone));
export const minuteAt = (instant, zone) => minuteOfWall(instantToWall(instant, zone));

function writeIso(wall, offset) {
  const clock = new Date(wall).toISOString().slice(0, 19);
  return `${clock}${offset < 0 ? '-' : '+'}${formatMinute(Math.abs(offset) / MINUTE_MS)}`;
}

/** `2027-03-15T09:00:00-04:00`. */
export function instantToIso(instant, zone) {
  const offset = offsetAt(instant, zone);
  return writeIso(instant + offset, offset);
}

/** Keeps a skipped time as written, so that a series starting in a gap keeps its clock time. */
export const wallToIso = (wall, zone) => writeIso(wall, wall - wallToInstant(wall, zone));

export const isoToWall = (iso) => Date.parse(`${iso.slice(0, 19)}Z`);

const readClockText = remember((text) => Date.parse(`1970-01-01T${text}Z`) | 0);

/** Milliseconds from midnight to the clock reading of a stored time. */
export const clockOfIso = (iso) => readClockText(iso.slice(11, 19));

/** If the zone's rules have changed since the time was stored, its clock reading holds. */
export function isoToInstant(iso, zone) {
  const instant = Date.parse(iso);
  const wall = isoToWall(iso);
  return instantToWall(instant, zone) === wall ? instant : wallToInstant(wall, zone);
}
