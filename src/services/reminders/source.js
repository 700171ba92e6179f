import { LAST_DAY } from '../../constants/limits';
import { readCandidates } from '../db/candidates';
import { findPartId } from '../db/events';
import { listReminderOffsets, listRemindersInRange } from '../db/reminders';
import { listSnoozes } from '../db/snoozes';
import { findInMeeting, readMeeting } from '../occurrences/load';
import { alarmFor, listRuns } from './plan';

export const snoozeKey = (id) => `snooze/${id}`;

/** Everything that can still remind from `today` on. Past events are never read. */
export const readRuns = async (db, today) =>
  listRuns({
    ...(await readCandidates(db, today, LAST_DAY)),
    reminders: await listRemindersInRange(db, today, LAST_DAY),
  });

/**
 * The occurrence that a notification or a snooze names, or null. Since it was set, a split may have
 * given its date to another part, and an undo may have removed the part that it names.
 */
export async function readNamedOccurrence(db, { eventId, meetingId = eventId, day }, clock) {
  const partId = await findPartId(db, eventId, meetingId);
  const meeting = await readMeeting(db, partId);
  const findIn = (id) => findInMeeting(meeting, { eventId: id, day }, clock);
  // An event that does not repeat answers to any day, so that it is still found after a move.
  const found = [partId, ...meeting.events.map(({ id }) => id)].map(findIn);
  return found.find((occurrence) => occurrence?.day === day) ?? found[0];
}

/**
 * The snoozes whose occurrence still exists, as alarms, the soonest first. Each is known from its
 * row or from one of the `notices`, since a full disk takes no row.
 */
export async function readSnoozeAlarms(db, notices, clock) {
  const stored = (await listSnoozes(db)).map((row) => ({ ...row, key: snoozeKey(row.id) }));
  const held = notices.flatMap(({ covers, fireAt }) =>
    covers.filter(({ offset }) => offset === null).map((covered) => ({ ...covered, fireAt })),
  );
  const alarms = [];
  for (const snooze of new Map([...stored, ...held].map((each) => [each.key, each])).values()) {
    const occurrence = await readNamedOccurrence(db, snooze, clock);
    if (occurrence) alarms.push({ key: snooze.key, fireAt: snooze.fireAt, occurrence });
  }
  return alarms.sort((a, b) => a.fireAt - b.fireAt);
}

/** A reminder that a notice covers, as it stands today, or null if it was deleted or moved. */
export async function readCoveredAlarm(db, covered, clock) {
  const occurrence = await readNamedOccurrence(db, covered, clock);
  if (!occurrence) return null;
  const { id, reminderOffsets } = occurrence.event;
  const offsets = reminderOffsets ?? (await listReminderOffsets(db, id));
  const alarm = alarmFor(occurrence, covered.offset, clock.zone);
  return offsets.includes(covered.offset) && alarm.key === covered.key ? alarm : null;
}
