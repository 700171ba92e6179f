import {
  LAST_DAY,
  MAX_LOCATION_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { t } from '../../locales';
import { DAY_MS, MINUTE_MS, addDays, daysBetween } from '../../utils/days';
import { isBlank, isLongerThan } from '../../utils/text';
import {
  dayAt,
  dayOfWall,
  minuteOfWall,
  instantToIso,
  instantToWall,
  minuteAt,
  offsetAt,
  toWall,
  wallToInstant,
  wallToIso,
} from '../../utils/zones';
import {
  describeProblem,
  firstRuleDay,
  isSamePattern,
  isSameRule,
  ruleOf,
  ruleProblem,
  shiftRule,
} from '../occurrences/rule';
import { firstDayOf } from '../occurrences/series';

// A draft is what the editor shows. Its days and minutes are on the clock of its `timeZone`.
// `stored` is the `{ rule, firstDay }` of the series that it was opened from, or null.

const NEW_EVENT_MS = 60 * MINUTE_MS;
// A slip between AM and PM always gives more than this, and so stays an error.
const LONGEST_NIGHT_MS = DAY_MS / 2;
const ALL_DAY_FALLBACK = { startMinute: 9 * 60, endMinute: 10 * 60 };

function timesBetween(start, end, zone) {
  return {
    startDay: dayAt(start, zone),
    startMinute: minuteAt(start, zone),
    endDay: dayAt(end, zone),
    endMinute: minuteAt(end, zone),
  };
}

export function newDraft({ day, minute, timeZone, defaultReminder }) {
  const start = wallToInstant(toWall(day, minute), timeZone);
  return {
    title: '',
    allDay: false,
    ...timesBetween(start, start + NEW_EVENT_MS, timeZone),
    timeZone,
    rule: null,
    stored: null,
    categoryId: null,
    tagIds: [],
    reminderOffsets: defaultReminder === null ? [] : [defaultReminder],
    location: '',
    description: '',
  };
}

export function draftOf({ occurrence, tagIds, reminderOffsets, deviceZone }) {
  const { event, title, allDay, start, end, firstDay, lastDay } = occurrence;
  const { categoryId, location, description } = event;
  // All-day dates have no zone, so any times that they are given are meant where the user is now.
  const timeZone = allDay && event.allDay ? deviceZone : (event.ownZone ?? event.timeZone);
  const rule = ruleOf(event);
  // The times that turning "All day" off will show.
  const usual = event.allDay
    ? ALL_DAY_FALLBACK
    : timesBetween(Date.parse(event.start), Date.parse(event.end), event.timeZone);
  return {
    title,
    allDay,
    ...(allDay
      ? { ...usual, startDay: firstDay, endDay: lastDay }
      : timesBetween(start, end, timeZone)),
    timeZone,
    rule,
    stored: rule && { rule, firstDay: firstDayOf(event) },
    categoryId,
    tagIds,
    reminderOffsets,
    location,
    description,
  };
}

export function draftInstants({ startDay, startMinute, endDay, endMinute, timeZone }) {
  const start = wallToInstant(toWall(startDay, startMinute), timeZone);
  const endWall = toWall(endDay, endMinute);
  const end = wallToInstant(endWall, timeZone);
  // An event that runs over a clock going back can end in the second pass of the repeated hour.
  const secondPass = endWall - offsetAt(endWall + DAY_MS, timeZone);
  const endsInSecondPass = end <= start && instantToWall(secondPass, timeZone) === endWall;
  return { start, end: endsInSecondPass ? secondPass : end };
}

/** Milliseconds from start to end. An all-day end is inclusive, so one day lasts 0. */
export function draftDuration(draft) {
  if (draft.allDay) return daysBetween(draft.startDay, draft.endDay) * DAY_MS;
  const { start, end } = draftInstants(draft);
  return end - start;
}

/** The stored `allDay`, `start` and `end` of something that starts then and lasts `duration`. */
export function storedTimes({ allDay, startDay, startMinute, timeZone }, duration) {
  if (allDay) return { allDay, start: startDay, end: addDays(startDay, duration / DAY_MS) };
  const start = wallToIso(toWall(startDay, startMinute), timeZone);
  return { allDay, start, end: instantToIso(Date.parse(start) + duration, timeZone) };
}

const wallsOf = ({ startDay, startMinute, endDay, endMinute }) => [
  toWall(startDay, startMinute),
  toWall(endDay, endMinute),
];

/** Milliseconds between the clock readings of a timed draft, whatever the clocks do meanwhile. */
export function clockDuration(draft) {
  const [startWall, endWall] = wallsOf(draft);
  return endWall - startWall;
}

/** Sets the end of a draft, so that it lasts `duration` milliseconds. */
export function setDuration(draft, duration) {
  if (draft.allDay) return { ...draft, endDay: addDays(draft.startDay, duration / DAY_MS) };
  const [startWall] = wallsOf(draft);
  const endWall = instantToWall(draftInstants(draft).start + duration, draft.timeZone);
  const endingAt = (wall) => ({ ...draft, endDay: dayOfWall(wall), endMinute: minuteOfWall(wall) });
  // In the hour that comes twice, the true end can read as before the start, or as an hour too soon.
  const readsTrue = endWall >= startWall && draftDuration(endingAt(endWall)) === duration;
  return endingAt(readsTrue ? endWall : startWall + duration);
}

export const outlastsNight = (draft) => draftDuration(draft) > LONGEST_NIGHT_MS;

/** Sets the end's time, and the date that goes with it: 22:00 to 06:00 ends the next morning. */
export function setEndTime(draft, endMinute) {
  const sameDay = { ...draft, endDay: draft.startDay, endMinute };
  const overnight = { ...sameDay, endDay: addDays(draft.startDay, 1) };
  return clockDuration(overnight) > LONGEST_NIGHT_MS ? sameDay : overnight;
}

/** Changes `startDay` or `startMinute`. The end moves with it, and so does a rule that is being built. */
export function moveStart(draft, change) {
  const moved = { ...draft, ...change };
  // What a new date means for a stored rule depends on the answer to "This event only".
  if (!isSamePattern(draft.rule, draft.stored?.rule)) {
    moved.rule = shiftRule(draft.rule, draft.startDay, moved.startDay);
  }
  // Times stay as they were typed on a day when the clocks change. A stored series keeps its length.
  if (!draft.stored && moved.startMinute === draft.startMinute) {
    const endDay = addDays(draft.endDay, daysBetween(draft.startDay, moved.startDay));
    const asTyped = { ...moved, endDay };
    if (!findEndError(asTyped)) return asTyped;
  }
  const duration = draftDuration(draft);
  const fallback = draft.allDay ? 0 : NEW_EVENT_MS;
  return setDuration(moved, duration > 0 ? duration : fallback);
}

export function setAllDay(draft, allDay) {
  const { startDay, endDay, startMinute, endMinute } = draft;
  if (allDay === draft.allDay) return draft;
  if (!allDay) {
    const runsIntoNextDay = endMinute === 0 || (endDay === startDay && endMinute <= startMinute);
    return { ...draft, allDay, endDay: addDays(endDay, Number(runsIntoNextDay)) };
  }
  // A timed end is exclusive, so midnight belongs to the day before.
  const lastDay = addDays(endDay, -Number(endMinute === 0));
  return { ...draft, allDay, endDay: draftDuration(draft) < DAY_MS ? startDay : lastDay };
}

const comparable = (value) =>
  Array.isArray(value) ? JSON.stringify([...value].sort()) : (value?.trim?.() ?? value);

export const isSameValue = (a, b) => comparable(a) === comparable(b);

export const TIME_FIELDS = ['allDay', 'startDay', 'startMinute', 'endDay', 'endMinute', 'timeZone'];

export function changedFields(before, after) {
  const hidden = before.allDay && after.allDay ? ['startMinute', 'endMinute', 'timeZone'] : [];
  const isSame = (field) =>
    (field === 'rule' ? isSameRule : isSameValue)(before[field], after[field]);
  return Object.keys(after).filter(
    (field) => field !== 'stored' && !hidden.includes(field) && !isSame(field),
  );
}

export const isRetimed = (before, after) =>
  changedFields(before, after).some((field) => TIME_FIELDS.includes(field));

const TEXT_LIMITS = {
  title: MAX_TITLE_LENGTH,
  location: MAX_LOCATION_LENGTH,
  description: MAX_TEXT_LENGTH,
};

function findEndError(draft, initial) {
  if (draft.endDay > LAST_DAY) return 'range';
  if (draft.allDay) return draft.endDay < draft.startDay && 'endDay';
  // One date of a series can come to read backwards on the night that the clocks go back.
  const readsBackwards = clockDuration(draft) < 0 && (!initial || isRetimed(initial, draft));
  return (readsBackwards || draftDuration(draft) <= 0) && 'end';
}

function findRuleProblem({ rule, stored, startDay }) {
  if (!rule || isSameRule(rule, stored?.rule)) return null;
  // A series may end before the date that is open, so long as it does not end before it starts.
  if (stored && stored.firstDay < startDay) return ruleProblem(rule, stored.firstDay);
  return ruleProblem(rule, startDay) ?? ruleProblem(rule, firstRuleDay(rule, startDay));
}

/** A message for each invalid field, under its name or `end`. `initial` is the draft as it opened. */
export function validateDraft(draft, initial) {
  const errors = {};
  for (const [field, limit] of Object.entries(TEXT_LIMITS)) {
    if (isLongerThan(draft[field].trim(), limit)) errors[field] = t('common.tooLong', { limit });
  }
  if (isBlank(draft.title)) errors.title = t('events.errors.title');
  const endError = findEndError(draft, initial);
  if (endError) errors.end = t(`events.errors.${endError}`);
  const problem = findRuleProblem(draft);
  if (problem) errors.rule = describeProblem(problem);
  return errors;
}

/** The draft of a duplicate. A repeat with no date left from the draft's start is left out. */
export function copyOf(draft) {
  const copy = { ...draft, stored: null };
  return findRuleProblem(copy) ? { ...copy, rule: null } : copy;
}
