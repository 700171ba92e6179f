import { readClock } from '../src/services/clock';
import { loadEventDetail, updateEvent } from '../src/services/events';
import { shownTimes } from '../src/services/wording';
import { draftOf, moveStart, newDraft } from '../src/services/events/draft';
import { compareOccurrences } from '../src/services/occurrences/find';
import { loadOccurrences } from '../src/services/occurrences/load';
import { device } from './fakes/device';

export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A new event's draft, an hour long from `at` (`2027-01-06T14:00`). */
export const draftAt = (at, fields) => ({
  ...newDraft({
    day: at.slice(0, 10),
    minute: minuteOf(at.slice(11)),
    timeZone: device.zone,
    defaultReminder: null,
  }),
  title: 'Meeting',
  ...fields,
});

export const openDraft = async (eventId, day) =>
  draftOf(await loadEventDetail({ eventId, day }, readClock()));

/** Edits as the form does: a new `startDay` or `startMinute` takes the end along. */
export async function editOf(eventId, day, scope, { startDay, startMinute, ...fields }) {
  const opened = await openDraft(eventId, day);
  const start = {
    startDay: startDay ?? opened.startDay,
    startMinute: startMinute ?? opened.startMinute,
  };
  return { eventId, day, scope, draft: { ...moveStart(opened, start), ...fields } };
}

export const edit = async (...args) => updateEvent(await editOf(...args));

/** What the calendar shows, as lines such as "2027-01-06 14:00 – 15:00 Meeting". */
export const shown = async (from, to) =>
  (await loadOccurrences(from, to, device.zone))
    .sort(compareOccurrences)
    .map((each) => `${each.firstDay} ${shownTimes(each)} ${each.title}`);
