import { addDays, clampDay } from '../../utils/days';
import { meetingIdOf } from '../db/events';
import { loadPlans } from '../events/comingDates';
import { draftInstants } from '../events/draft';
import { meetingOf } from '../events/parts';
import { expandEvents } from '../occurrences/expand';
import { compareOccurrences } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';
import { firstDayOf } from '../occurrences/series';
import { clockTimesOf } from '../wording';

export const CLASH_WEEKS = 8;

const lastDayFrom = (day) => clampDay(addDays(day, CLASH_WEEKS * 7 - 1));

// Of the answers to Save's question, the last changes the most dates.
async function datesOfRepeat(schedule, target, clock) {
  const { part } = (await loadPlans(schedule, target, clock)).at(-1);
  const from = [clock.today, schedule.startDay, firstDayOf(part.event)].sort().at(-1);
  return expandEvents(meetingOf([part]), from, lastDayFrom(from), clock.zone);
}

/**
 * The timed occurrences, in order, that overlap a timed draft's `schedule`: its one date, or its
 * repeat's next weeks. `edited` is the `{ eventId, day, meetingId }` that the draft was opened from.
 */
export async function loadClashes(schedule, edited, clock) {
  const { meetingId, ...target } = edited ?? {};
  const instants = draftInstants(schedule);
  const dates = schedule.rule
    ? await datesOfRepeat(schedule, edited && target, clock)
    : [{ ...instants, ...clockTimesOf(instants, clock.zone) }];
  const own = dates.filter(({ allDay }) => !allDay);
  if (own.length === 0) return [];
  const days = own.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]).sort();
  // An end in a mistyped year would otherwise expand every series for decades.
  const last = [days.at(-1), addDays(lastDayFrom(days[0]), 1)].sort()[0];
  const isClash = ({ event, allDay, start, end }) =>
    !allDay &&
    meetingIdOf(event) !== (meetingId ?? target.eventId) &&
    own.some((date) => date.start < end && start < date.end);
  return (await loadOccurrences(days[0], last, clock.zone))
    .filter(isClash)
    .sort(compareOccurrences);
}
