import { t } from '../../locales';
import { addDays } from '../../utils/days';
import { listActions } from '../../utils/noteLines';
import { UserError } from '../../utils/UserError';
import { listDueActions } from '../db/actionLists';
import { read } from '../db/connection';
import { countEarlierActions, listEarlierActions } from '../db/meetingActions';
import { noteTable } from '../db/notes';
import { dateOf } from '../notes/links';
import { findNearestOccurrence, findNeighbours } from '../occurrences/find';
import { readMeeting, readOccurrence } from '../occurrences/load';
import { MOST_ROWS, toCounted, toListed } from './listed';

export const loadDueActions = async (from, to, { zone }) => ({
  actions: toListed(await read((db) => listDueActions(db, from, to)), zone),
});

/**
 * An occurrence's open actions are the unticked ones in the notes of its meeting's earlier dates.
 * Gives their `count`, and the first `limit` as `actions`, the latest date first.
 */
export const loadOpenActions = (target, limit, clock) =>
  read(async (db) => {
    const occurrence = await readOccurrence(db, target, clock);
    const rows = occurrence
      ? await listEarlierActions(db, dateOf(occurrence), Math.min(limit, MOST_ROWS))
      : [];
    return toCounted(rows, clock.zone);
  });

/** That count for each occurrence, in their order. */
export const loadOpenActionCounts = (occurrences) =>
  read((db) => countEarlierActions(db, occurrences.map(dateOf)));

// An open editor may have moved the line since it was listed. Then only its words can tell it.
function findLine(body, { place, words, due }) {
  const lines = listActions(body);
  const alike = lines.filter((line) => line.words === words && line.due === due);
  return alike.length === 1 ? alike[0] : alike.find((line) => line === lines[place]);
}

/** A listed action's line in `body`. It refuses if the action has changed since. */
export function lineOfAction(body, action) {
  const line = findLine(body, action);
  if (!line) throw new UserError(t('actions.changed'));
  return line;
}

/** Where a listed action begins in its stored note, or undefined. */
export async function loadActionStart(action) {
  const note = await read((db) => noteTable.get(db, action.noteId));
  return findLine(note?.body ?? '', action)?.start;
}

/** The first day after today on which the event's meeting is held, or null. */
export async function loadNextMeetingDay(eventId, { today, zone }) {
  const meeting = await read((db) => readMeeting(db, eventId));
  let next = findNearestOccurrence(meeting, addDays(today, 1), zone);
  while (next?.firstDay <= today) next = findNeighbours(meeting, next, zone).next;
  return next?.firstDay ?? null;
}
