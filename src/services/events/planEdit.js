import { t } from '../../locales';
import { addDays, daysBetween, isDay, toMonthNumber } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { exceptionOn, findFirstOccurrence, linkStartOf } from '../occurrences/find';
import {
  firstDayOf,
  isSeries,
  isSeriesDay,
  originalDayOf,
  originalStartOf,
} from '../occurrences/series';
import { changedFields, draftDuration, storedTimes } from './draft';
import { shiftSeries, shiftSlot, slotOf } from './shiftSeries';

const TIME_FIELDS = ['allDay', 'startDay', 'startMinute', 'endDay', 'endMinute'];

/** The changed fields that one occurrence cannot have to itself. */
export const seriesWideChanges = (before, after) =>
  changedFields(before, after).filter((field) => field !== 'title' && !TIME_FIELDS.includes(field));

/** Only what differs from the series is stored, so that later changes to the series show through. */
function trimOverrides(event, day, { title, start, end }) {
  const overrides = title && title !== event.title ? { title } : {};
  if (!start) return overrides;
  const slot = slotOf(event, day);
  const usual = storedTimes({ ...slot, timeZone: event.timeZone }, slot.duration);
  const allDay = isDay(start);
  const isUsual =
    allDay === event.allDay && Date.parse(start) === Date.parse(usual.start) && end === usual.end;
  return isUsual
    ? overrides
    : { ...overrides, start, end, ...(allDay !== event.allDay && { allDay }) };
}

// Nobody moves every birthday back by years: such a date is meant as the first one.
const setsBirthDate = (before, after) =>
  before.recurrence === 'yearly' &&
  after.recurrence === 'yearly' &&
  toMonthNumber(before.startDay) - toMonthNumber(after.startDay) > 12;

function assertStorable(event) {
  const days = [firstDayOf(event), event.end.slice(0, 10), event.recurrenceUntil];
  if (days.some((day) => day && !isDay(day))) throw new UserError(t('events.errors.range'));
  if (event.recurrenceUntil && event.recurrenceUntil < firstDayOf(event)) {
    throw new UserError(t('events.errors.until'));
  }
}

/**
 * What the rows become when the occurrence of `day` is edited from the draft `before` to `after`,
 * for `scope` 'one' or 'all'. `dropped` counts the edited occurrences that would cease to exist, and
 * `undated` the notes whose date would. `day` is where the occurrence went, if it remains.
 */
export function planEdit({ event, exceptions, links }, { day, before, after, scope, exceptionId }) {
  const changed = changedFields(before, after);
  const isRetimed = changed.some((field) => TIME_FIELDS.includes(field));
  const isRetitled = changed.includes('title');
  const isNewRule = changed.includes('recurrence');
  const isForAll = scope === 'all' || !isSeries(event) || after.recurrence === 'none';
  const title = after.title.trim();
  const own = exceptionOn(event, exceptions, day);
  const duration = draftDuration(after);

  // Under a new rule the series takes the form as it stands: that is the date the user sees.
  let slot = slotOf(event, day);
  const isMoved = Boolean(own?.overrides?.start);
  const takesForm = isForAll && isNewRule && isMoved;
  const isBirthDate = isForAll && setsBirthDate(before, after);
  if (takesForm || isBirthDate) slot = { ...after, duration };
  else if (isForAll && isRetimed) slot = shiftSlot(slot, { before, after, isMoved });

  // The other dates move by this edit alone, not by an earlier move of this one.
  const to = takesForm ? addDays(day, daysBetween(before.startDay, after.startDay)) : slot.startDay;
  const { shifted, follow } = shiftSeries(event, { from: day, to, isBirthDate }, slot, after);
  const ownDay = takesForm ? slot.startDay : follow(day);
  const keepsTimes = !isNewRule && !(isForAll && isRetimed);
  const next = {
    ...shifted,
    ...(keepsTimes && { start: event.start, end: event.end }),
    title: isForAll && (isRetitled || !isSeries(shifted)) ? title : event.title,
    categoryId: after.categoryId,
    location: after.location.trim(),
    description: changed.includes('description') ? after.description : event.description,
  };
  assertStorable(next);

  const ownOverrides = {
    ...own?.overrides,
    ...(isRetitled && { title }),
    ...(isRetimed && (isMoved || !isForAll) && storedTimes(after, duration)),
    ...(isBirthDate && { start: null }),
  };
  const edits = [
    ...exceptions.filter((exception) => exception !== own),
    {
      id: own?.id ?? exceptionId,
      eventId: event.id,
      originalStart: originalStartOf(event, day),
      kind: 'modified',
      overrides: ownOverrides,
    },
  ];

  function followStart(originalStart) {
    const oldDay = originalDayOf(event, originalStart);
    const newDay = oldDay === day ? ownDay : follow(oldDay);
    if (oldDay !== day && newDay === ownDay) return null;
    return newDay && isSeries(next) && isSeriesDay(next, newDay) ? newDay : null;
  }

  let dropped = 0;
  const nextExceptions = edits.flatMap((edit) => {
    const newDay = followStart(edit.originalStart);
    const isModified = edit.kind === 'modified';
    if (!newDay) {
      const becomesTheEvent = edit === edits.at(-1) && !isSeries(next);
      const wasEdited = isModified && Object.keys(edit.overrides ?? {}).length > 0;
      if (wasEdited && !becomesTheEvent && (edit !== edits.at(-1) || own || !isForAll))
        dropped += 1;
      return [];
    }
    const overrides = isModified ? trimOverrides(next, newDay, edit.overrides ?? {}) : null;
    if (isModified && Object.keys(overrides).length === 0) return [];
    return [{ ...edit, originalStart: originalStartOf(next, newDay), overrides }];
  });

  const nextLinks = links.map((link) => {
    // The notes of an event that begins to repeat were written for its first date.
    const start = isSeries(event) ? link.occurrenceStart : event.start;
    const newDay = start && followStart(start);
    return { ...link, occurrenceStart: newDay ? linkStartOf(next, newDay) : null };
  });
  const undated = links.filter(
    (link, index) => isSeries(next) && link.occurrenceStart && !nextLinks[index].occurrenceStart,
  ).length;

  if (!findFirstOccurrence({ events: [next], exceptions: nextExceptions }, 'UTC'))
    throw new UserError(t('events.errors.noDates'));
  return {
    previous: event,
    event: next,
    exceptions: nextExceptions,
    links: nextLinks,
    dropped,
    undated,
    day: isSeries(next) ? (followStart(originalStartOf(event, day)) ?? undefined) : slot.startDay,
  };
}
