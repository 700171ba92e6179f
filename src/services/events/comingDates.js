import { read } from '../db/connection';
import { findNearestOccurrence, findNeighbours } from '../occurrences/find';
import { ruleOf } from '../occurrences/rule';
import { scheduleOf } from './fields';
import { listOutcomes } from './outcomes';
import { meetingOf, partOf } from './parts';
import { isRescheduled } from './planEdit';
import { openDate, readEditOf, readParts } from './stored';

const SHOWN_DATES = 3;

const newPart = (draft) => ({
  event: { id: 'new', title: '', ...scheduleOf(draft) },
  exceptions: [],
});

// The `{ scope, part }` that Save would store under each answer of its question.
async function readPlans(db, target, schedule, clock) {
  const parts = await readParts(db, target);
  const open = openDate(parts, target);
  const edit = await readEditOf(db, open, { ...open.before, ...schedule });
  if (!isRescheduled(edit)) return [{ part: partOf(parts, edit) }];
  return listOutcomes(parts, edit, clock.zone);
}

/** As `readPlans`. With no `target`, the one part of a new event. */
export const loadPlans = async (schedule, target, clock) =>
  target ? read((db) => readPlans(db, target, schedule, clock)) : [{ part: newPart(schedule) }];

function datesFrom(part, day, zone) {
  const meeting = meetingOf([part]);
  const dates = [];
  let next = findNearestOccurrence(meeting, day, zone);
  while (next && dates.length < SHOWN_DATES) {
    if (next.firstDay >= day) dates.push(next);
    next = findNeighbours(meeting, next, zone).next;
  }
  return dates;
}

function comingDatesOf(part, { startDay, timeZone }, today) {
  const coming = datesFrom(part, startDay > today ? startDay : today, timeZone);
  const isOver = coming.length === 0;
  const dates = isOver ? datesFrom(part, startDay, timeZone) : coming;
  return { isOver, dates, lastDay: part.event.recurrenceUntil };
}

const daysOf = ({ dates, lastDay }) => [...dates.map(({ firstDay }) => firstDay), lastDay].join();

/**
 * What a repeating draft's times and rule, its `schedule`, would store: the `pattern`, its `lastDay`
 * and its next `dates` on the draft's own clock. A series that `isOver` gives those from the
 * draft's start. `target` is the `{ eventId, day }` being edited, if any. Where the answers to
 * Save's question give different dates, these are the first answer's, and `scope` names it.
 */
export async function loadComingDates(schedule, target, clock) {
  const plans = await loadPlans(schedule, target, clock);
  const [first, ...others] = plans.map(({ part }) => comingDatesOf(part, schedule, clock.today));
  const isCertain = others.every((other) => daysOf(other) === daysOf(first));
  const [{ scope, part }] = plans;
  return { ...first, pattern: ruleOf(part.event), scope: isCertain ? null : scope };
}

/** The date of a new event that is nearest to today: a birthday's next, and not its first. */
export const nearestDateOf = (draft, { today, zone }) =>
  findNearestOccurrence(meetingOf([newPart(draft)]), today, zone);
