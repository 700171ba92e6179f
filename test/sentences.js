import { FIRST_DAY, LAST_DAY } from '../src/constants/limits';
import { readClock } from '../src/services/clock';
import { regionalWeekStart } from '../src/services/device/region';
import { createEvent } from '../src/services/events';
import { newDraft } from '../src/services/events/draft';
import { loadOccurrences } from '../src/services/occurrences/load';
import { loadSentenceReader, mayBeSentence } from '../src/services/sentences';
import { addDays } from '../src/utils/days';
import { parseClockTime } from '../src/utils/parseTyped';

const USUAL_FORM = { start: '2027-01-20T09:00', end: '2027-01-20T10:00' };

/** The drafts that a title is offered in a new event's form. One opened with days alone is all-day. */
export async function offersFor(title, { start, end } = USUAL_FORM) {
  const clock = { ...readClock(), weekStart: regionalWeekStart() };
  const [day, startTime] = start.split('T');
  const [endDay, endTime] = end.split('T');
  const minute = parseClockTime(startTime ?? '09:00');
  const form = {
    ...newDraft({ day, minute, timeZone: clock.zone, defaultReminder: null }),
    title,
    allDay: !startTime,
    endDay,
    endMinute: parseClockTime(endTime ?? '10:00'),
  };
  return mayBeSentence(title) ? (await loadSentenceReader())(form, clock) : [];
}

/** Saves a draft in an empty app, and resolves to its first four dates as the calendar shows them. */
export async function saveAndList(draft) {
  const { day, alarmsSet } = await createEvent(draft);
  await alarmsSet;
  for (let days = 32; ; days *= 8) {
    const to = [addDays(day, days), LAST_DAY].sort()[0];
    const dates = await loadOccurrences(FIRST_DAY, to, draft.timeZone);
    if (dates.length >= 4 || to === LAST_DAY)
      return dates.sort((a, b) => a.start - b.start).slice(0, 4);
  }
}
