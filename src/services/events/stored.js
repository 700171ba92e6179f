import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { readEventRows } from '../db/eventRows';
import { eventTable, meetingIdOf } from '../db/events';
import { readSettings } from '../db/settings';
import { targetOf } from '../occurrences/find';
import { findInMeeting } from '../occurrences/load';
import { WEEKDAY_CODES } from '../occurrences/rule';
import { draftOf } from './draft';
import { meetingOf, toParts } from './parts';

/**
 * Gives a reader of the rows of an event's meeting. The meeting is looked up once, since a change may
 * delete the event that led to it.
 */
export function rowsAround(eventId) {
  let meetingId;
  return async (db) => {
    meetingId ??= meetingIdOf((await eventTable.get(db, eventId)) ?? { id: eventId });
    return readEventRows(db, [meetingId]);
  };
}

export const readParts = async (db, { eventId }) => toParts(await rowsAround(eventId)(db));

/** The `{ eventId, day }` that a change is made from, with its draft as `before`. Throws if it is gone. */
export function openDate(parts, target) {
  const clock = readClock();
  const occurrence = findInMeeting(meetingOf(parts), target, clock);
  if (!occurrence) throw new UserError(t('events.gone'));
  const { tagIds, reminderOffsets } = occurrence.event;
  const before = draftOf({ occurrence, tagIds, reminderOffsets, deviceZone: clock.zone });
  return { ...targetOf(occurrence), before };
}

/** The edit that gives an `open` date the draft `after`. */
export async function readEditOf(db, open, after) {
  const weekStart = after.rule && WEEKDAY_CODES[(await readSettings(db)).weekStart];
  return { ...open, after, weekStart };
}
