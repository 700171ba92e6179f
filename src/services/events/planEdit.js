import { LAST_DAY } from '../../constants/limits';
import { t } from '../../locales';
import { addDays, isDay } from '../../utils/days';
import { UserError } from '../../utils/UserError';
import { describeProblem, isSamePattern, ruleOf, ruleProblem } from '../occurrences/rule';
import { firstDayOf, isSeries, isSeriesDay, previousSeriesDay } from '../occurrences/series';
import { shortDate } from '../wording';
import { cutMeeting } from './cut';
import { changedFields, isRetimed } from './draft';
import { exceptionOf, followExceptions, overrideDate } from './exceptionStep';
import { detailsOf, scheduleOf, timesOn, timingOfDraft } from './fields';
import { followLinks } from './linkStep';
import { hasDates, keepSeriesLinks, linksOf, partOf } from './parts';
import { reschedule } from './seriesStep';
import { countFrom, splitPart } from './split';

// An edit is `{ eventId, day, before, after, scope, weekStart }`: the date that is open, its draft as
// it is stored and as it should be, 'one', 'following' or 'all', and the code of the week's first day.

const changedDetails = ({ before, after }) => detailsOf(after, changedFields(before, after));

export const isRescheduled = ({ before, after }) =>
  isRetimed(before, after) || changedFields(before, after).includes('rule');

const withDetails = (part, details) => ({ ...part, event: { ...part.event, ...details } });

function editOneDate(part, edit) {
  const { day, before, after } = edit;
  const times = isRetimed(before, after) && timesOn(after.startDay, timingOfDraft(after));
  return { part: overrideDate(part, day, { ...changedDetails(edit), ...times }), day };
}

/** The part of an event that starts afresh from a draft. */
export function startPart(event, draft) {
  const part = { event, exceptions: [], links: [] };
  const day = draft.startDay;
  if (!isSeries(event) || firstDayOf(event) !== day) return part;
  // On a night when the clocks change, the series' length would not give the end that was typed.
  return overrideDate(part, day, timesOn(day, timingOfDraft(draft)));
}

// An event that does not repeat, begins to or ceases to is the form as it stands.
function takeForm(part, edit) {
  const event = {
    ...part.event,
    ...detailsOf(edit.after),
    ...(isRescheduled(edit) && scheduleOf(edit.after)),
  };
  const day = firstDayOf(event);
  const { links, undated } = followLinks(part.links, [], (old) => (old === edit.day ? day : null));
  const dropped = part.exceptions.filter(
    ({ kind, day: old }) => kind === 'modified' && old !== edit.day,
  ).length;
  return { part: { ...startPart(event, edit.after), links }, day, dropped, undated };
}

// Whether the open date goes where the new rule puts it, and not to the day that the form shows.
function joinsSeries(part, { ownDay, pickedDay }, { day, before, after }) {
  if (after.startDay === before.startDay) return before.startDay === day;
  if (!pickedDay) return !isSamePattern(before.rule, after.rule);
  const isFree = isSeriesDay(part.event, pickedDay) && !exceptionOf(part, pickedDay);
  return pickedDay === ownDay || isFree || part.event.recurrence === 'yearly';
}

function editSeries(part, edit) {
  const { day, after } = edit;
  const isFirst = !splitPart(part, day).head;
  const { event, follow, pickedDay } = reschedule(
    { ...part.event, ...changedDetails(edit) },
    { ...edit, isFirst },
  );
  const { exceptions, dropped } = followExceptions(part, event, follow, day);
  const { links, undated } = followLinks(part.links, exceptions, follow);
  const next = { event, exceptions, links };
  const ownDay = follow(day);
  if (!ownDay) return { part: next, dropped, undated };

  // The open date ends up as the form shows it, with its own times where the series cannot give them.
  const joins = joinsSeries(next, { ownDay, pickedDay }, edit);
  const startDay = joins ? ownDay : after.startDay;
  const takesTimes = startDay === after.startDay || exceptionOf(part, day)?.overrides?.start;
  const times = isRescheduled(edit) && takesTimes && timesOn(startDay, timingOfDraft(after));
  return {
    part: overrideDate(next, ownDay, { ...changedDetails(edit), ...times }),
    day: (joins && event.recurrence !== 'yearly' && pickedDay) || ownDay,
    dropped,
    undated,
  };
}

// The day after the last one of the series that end before a part starts, if there are any.
function findFreeDay(own, parts) {
  const ends = parts.map(({ event }) => event.recurrenceUntil).filter(Boolean);
  const last = ends
    .filter((day) => day < firstDayOf(own.event))
    .sort()
    .at(-1);
  return last && addDays(last, 1);
}

function editPart(part, edit, otherParts) {
  if (!isSeries(part.event) || !edit.after.rule) return takeForm(part, edit);
  if (edit.scope === 'one') return editOneDate(part, edit);
  return editSeries(part, { ...edit, freeFrom: findFreeDay(part, otherParts) });
}

export function assertStorable(part) {
  const { event } = part;
  const days = [firstDayOf(event), event.end.slice(0, 10), event.recurrenceUntil];
  if (days.some((day) => day && !isDay(day))) throw new UserError(t('events.errors.range'));
  const problem = isSeries(event) && ruleProblem(ruleOf(event), firstDayOf(event));
  if (problem) throw new UserError(describeProblem(problem));
  if (!hasDates(part)) throw new UserError(t('changes.noDates'));
}

/** The first day on which two series both run, or null. */
function findOverlap(...events) {
  if (!events.every(isSeries)) return null;
  const [, from] = events.map(firstDayOf).sort();
  const [to] = events.map((event) => previousSeriesDay(event, LAST_DAY)).sort();
  return from <= to ? from : null;
}

// Parts that run side by side would double every meeting, or every dose.
function assertApart(before, after, others) {
  for (const { event } of others) {
    const day = !findOverlap(before.event, event) && findOverlap(after.event, event);
    if (day) throw new UserError(t('changes.overlap', { date: shortDate(day) }));
  }
}

// The parts that an edit leaves `alone`, its `own`, and the `others` that its details reach.
function divide(parts, edit) {
  const own = partOf(parts, edit);
  const rest = parts.filter((part) => part !== own);
  if (edit.scope === 'one') return { alone: rest, own, others: [], edit };
  if (edit.scope === 'all') return { alone: [], own, others: rest, edit };

  // A change of time or rule alone has no need to split the other parts.
  const hasDetails = Object.keys(changedDetails(edit)).length > 0;
  const cut = cutMeeting(hasDetails ? parts : [own], edit);
  // A count that the series already had is of the whole series. A new one starts at this date.
  const recount = (draft) => ({ ...draft, rule: countFrom(draft.rule, cut.passed) });
  return {
    alone: [...cut.earlier, ...(hasDetails ? [] : rest)],
    own: cut.own,
    others: cut.later,
    edit: { ...edit, before: recount(edit.before), after: recount(edit.after) },
  };
}

/**
 * What a meeting's parts become. `own` is the edited one, and `others` those that took its details.
 * `day` is where the open date went, if it remains. `dropped` counts the edited dates that cease to
 * exist, and `undated` the notes whose date does.
 */
export function planEdit(parts, wanted) {
  const { alone, own, others, edit } = divide(parts, wanted);
  if ((edit.after.rule?.count ?? 1) < 1) throw new UserError(describeProblem('until'));
  const { part, day, dropped = 0, undated = 0 } = editPart(own, edit, [...alone, ...others]);
  assertStorable(part);
  assertApart(own, part, [...alone, ...others]);
  const reached = others.map((other) => withDetails(other, changedDetails(edit)));
  const next = [...alone, part, ...reached];
  return {
    parts: keepSeriesLinks(next, linksOf([...parts, part])),
    own: part,
    others: reached,
    day,
    dropped,
    undated,
  };
}
