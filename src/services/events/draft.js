import {
  LAST_DAY,
  MAX_LOCATION_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { t } from '../../locales';
import { DAY_MS, MINUTE_MS, addDays, daysBetween } from '../../utils/days';
import { isLongerThan } from '../../utils/text';
import {
  dayAt,
  instantToIso,
  instantToWall,
  minuteAt,
  offsetAt,
  toWall,
  wallToInstant,
  wallToIso,
} from '../../utils/zones';

// A draft is what the editor shows. Its days and minutes are on the clock of its `timeZone`.

const NEW_EVENT_MS = 60 * MINUTE_MS;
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
    recurrence: 'none',
    recurrenceUntil: null,
    categoryId: null,
    tagIds: [],
    reminderOffsets: defaultReminder === null ? [] : [defaultReminder],
    location: '',
    description: '',
  };
}

export function draftOf({ occurrence, tagIds, reminderOffsets }) {
  const { event, title, allDay, start, end, firstDay, lastDay } = occurrence;
  const { timeZone, recurrence, recurrenceUntil, categoryId, location, description } = event;
  // The times that turning "All day" off will show.
  const usual = event.allDay
    ? ALL_DAY_FALLBACK
    : timesBetween(Date.parse(event.start), Date.parse(event.end), timeZone);
  return {
    title,
    allDay,
    ...(allDay
      ? { ...usual, startDay: firstDay, endDay: lastDay }
      : timesBetween(start, end, timeZone)),
    timeZone,
    recurrence,
    recurrenceUntil,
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

/** Changes `startDay` or `startMinute`, and moves the end with it. */
export function moveStart(draft, change) {
  const moved = { ...draft, ...change };
  const duration = draftDuration(draft);
  if (draft.allDay) {
    return { ...moved, endDay: addDays(moved.startDay, Math.max(0, duration / DAY_MS)) };
  }
  const end = draftInstants(moved).start + (duration > 0 ? duration : NEW_EVENT_MS);
  return { ...moved, endDay: dayAt(end, draft.timeZone), endMinute: minuteAt(end, draft.timeZone) };
}

export function setAllDay(draft, allDay) {
  // An evening that ends at midnight is one day, not two.
  const endsAtMidnight = draft.endMinute === 0;
  const shift = !endsAtMidnight ? 0 : allDay ? -Number(draft.endDay > draft.startDay) : 1;
  return { ...draft, allDay, endDay: addDays(draft.endDay, shift) };
}

const comparable = (value) =>
  Array.isArray(value) ? JSON.stringify([...value].sort()) : (value?.trim?.() ?? value);

export function changedFields(before, after) {
  const hidden = before.allDay && after.allDay ? ['startMinute', 'endMinute'] : [];
  return Object.keys(after).filter(
    (field) => !hidden.includes(field) && comparable(before[field]) !== comparable(after[field]),
  );
}

const TEXT_LIMITS = {
  title: MAX_TITLE_LENGTH,
  location: MAX_LOCATION_LENGTH,
  description: MAX_TEXT_LENGTH,
};

/** A message for each invalid field. `firstDay` is where the series starts, if not on this date. */
export function validateDraft(draft, firstDay = draft.startDay) {
  const errors = {};
  for (const [field, limit] of Object.entries(TEXT_LIMITS)) {
    if (isLongerThan(draft[field].trim(), limit)) errors[field] = t('common.tooLong', { limit });
  }
  if (!draft.title.replaceAll('\0', '').trim()) errors.title = t('events.errors.title');

  if (draft.endDay > LAST_DAY) errors.end = t('events.errors.range');
  else if (draft.allDay && draft.endDay < draft.startDay) errors.end = t('events.errors.endDay');
  else if (!draft.allDay && draftDuration(draft) <= 0) errors.end = t('events.errors.end');

  if (draft.recurrence !== 'none' && draft.recurrenceUntil && draft.recurrenceUntil < firstDay) {
    errors.recurrenceUntil = t('events.errors.until');
  }
  return errors;
}
