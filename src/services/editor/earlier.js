import { DAY_MINUTES, addDays, daysBetween } from '../../utils/days';
import { read } from '../db/connection';
import { listLatestByTitle } from '../db/earlierEvents';
import { validateDraft } from '../events/draft';
import { findNearestOccurrence } from '../occurrences/find';

export const MAX_EARLIER = 3;

/** The events to offer for the folded `start` of a title. */
export const loadEarlierEvents = (start) => read((db) => listLatestByTitle(db, start, MAX_EARLIER));

/**
 * The draft that brings an earlier event to the day of a `form`, or null if that would be invalid.
 * The form keeps its zone, and takes the times that the event shows there.
 */
export function likeEarlier(form, event) {
  const { startDay, timeZone } = form;
  const date = findNearestOccurrence({ events: [event], exceptions: [] }, startDay, timeZone);
  if (!date) return null;
  const { allDay, firstDay, lastDay, startMinute, endMinute } = date;
  const { title, categoryId, tagIds, reminderOffsets } = event;
  const endsAtMidnight = !allDay && endMinute === DAY_MINUTES;
  const draft = {
    ...form,
    ...{ title, categoryId, tagIds, reminderOffsets, allDay },
    location: event.location || form.location,
    ...(!allDay && { startMinute, endMinute: endMinute % DAY_MINUTES }),
    endDay: addDays(startDay, daysBetween(firstDay, lastDay) + Number(endsAtMidnight)),
  };
  return Object.keys(validateDraft(draft)).length === 0 ? draft : null;
}
