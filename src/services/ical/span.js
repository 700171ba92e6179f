import { FIRST_DAY, LAST_DAY } from '../../constants/limits';
import { dayAt } from '../../utils/zones';
import { timesOn, timingOf } from '../events/fields';
import { isSeries, previousSeriesDay } from '../occurrences/series';

/** The `firstDay` and `lastDay` that parts reach in `zone`. With an endless series, the last is null. */
export function spanOfParts(parts, zone) {
  let [firstDay, lastDay, isEndless] = [LAST_DAY, FIRST_DAY, false];
  function reach({ allDay, start, end }) {
    const from = allDay ? start : dayAt(Date.parse(start), zone);
    const to = allDay ? end : dayAt(Date.parse(end) - 1, zone);
    if (from < firstDay) firstDay = from;
    if (to > lastDay) lastDay = to;
  }
  for (const { event, exceptions } of parts) {
    reach(event);
    for (const { overrides } of exceptions) if (overrides?.start) reach({ ...event, ...overrides });
    if (event.recurrenceUntil) {
      reach(timesOn(previousSeriesDay(event, event.recurrenceUntil), timingOf(event)));
    } else if (isSeries(event)) isEndless = true;
  }
  return { firstDay, lastDay: isEndless ? null : lastDay };
}

export const NO_SPAN = spanOfParts([]);

export const joinSpans = (a, b) => ({
  firstDay: a.firstDay < b.firstDay ? a.firstDay : b.firstDay,
  lastDay: a.lastDay && b.lastDay && (a.lastDay > b.lastDay ? a.lastDay : b.lastDay),
});

export const reaches = ({ lastDay }, day) => lastDay === null || lastDay >= day;
export const overlap = (a, b) => reaches(a, b.firstDay) && reaches(b, a.firstDay);

/** Whether a new part is upcoming, and brings no reminder. */
export const wantsReminder = (part, { today, zone }) =>
  part.event.reminderOffsets.length === 0 && reaches(spanOfParts([part], zone), today);
