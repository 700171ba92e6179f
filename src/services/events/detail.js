import { read } from '../db/connection';
import { listReminderOffsets } from '../db/reminders';
import { listEventTagIds } from '../db/tags';
import { findNeighbours, targetOf } from '../occurrences/find';
import { findInMeeting, readMeeting } from '../occurrences/load';
import { listSkippedDates } from '../occurrences/skipped';

/**
 * `{ occurrence, tagIds, reminderOffsets, deviceZone, previous, next, skipped }` for `{ eventId, day? }`,
 * or null if it is gone. `previous` and `next` are the series' neighbouring dates, each a target or null.
 */
export const loadEventDetail = (target, clock) =>
  read(async (db) => {
    const meeting = await readMeeting(db, target.eventId);
    const occurrence = findInMeeting(meeting, target, clock);
    if (!occurrence) return null;
    const { id, tagIds, reminderOffsets } = occurrence.event;
    const { previous, next } = findNeighbours(meeting, occurrence, clock.zone);
    return {
      occurrence,
      tagIds: tagIds ?? (await listEventTagIds(db, id)),
      reminderOffsets: reminderOffsets
        ? [...reminderOffsets].sort((a, b) => a - b)
        : await listReminderOffsets(db, id),
      deviceZone: clock.zone,
      previous: previous && targetOf(previous),
      next: next && targetOf(next),
      skipped: listSkippedDates(meeting, clock),
    };
  });
