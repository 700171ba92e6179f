import { t } from '../../locales';
import { UserError } from '../../utils/UserError';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { listReminderOffsets } from '../db/reminders';
import { readSettings } from '../db/settings';
import { listEventTagIds } from '../db/tags';
import { findNeighbours, targetOf } from '../occurrences/find';
import { findInMeeting, readMeeting } from '../occurrences/load';
import { WEEKDAY_CODES } from '../occurrences/rule';
import { draftOf } from './draft';

/**
 * `{ occurrence, tagIds, reminderOffsets, deviceZone, previous, next }` for `{ eventId, day? }`, or
 * null if it is gone. `previous` and `next` are the series' neighbouring dates, each a target or null.
 */
async function readDetail(db, target, clock) {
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
  };
}

export const loadEventDetail = (target, clock) => read((db) => readDetail(db, target, clock));

/** The `{ eventId, day }` that a change is made from, with its draft as `before`. Throws if it is gone. */
export async function readOpenDate(db, target) {
  const detail = await readDetail(db, target, readClock());
  if (!detail) throw new UserError(t('events.gone'));
  return { ...targetOf(detail.occurrence), before: draftOf(detail) };
}

export const loadOpenDate = (target) => read((db) => readOpenDate(db, target));

/** The edit that gives an `open` date the draft `after`. */
export async function readEditOf(db, open, after) {
  const weekStart = after.rule && WEEKDAY_CODES[(await readSettings(db)).weekStart];
  return { ...open, after, weekStart };
}
