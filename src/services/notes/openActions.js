import { t } from '../../locales';
import { firstOpenActions, withTick } from '../../utils/noteLines';
import { UserError } from '../../utils/UserError';
import { timestampNow } from '../clock';
import { read, write } from '../db/connection';
import { countOpenActions, listNotesWithOpenActions } from '../db/meetingNotes';
import { noteTable } from '../db/notes';
import { readOccurrence } from '../occurrences/load';
import { dateOf, withLinkedDay } from './links';

// An occurrence's open actions are the unticked ones in the notes of its meeting's earlier dates.

/** Their `count`, and the first `limit` as `{ noteId, day, start, text }`, the latest date first. */
export const loadOpenActions = (target, limit, clock) =>
  read(async (db) => {
    const occurrence = await readOccurrence(db, target, clock);
    const date = occurrence && dateOf(occurrence);
    const [count] = date ? await countOpenActions(db, [date]) : [0];
    const actions = [];
    for (const row of count > 0 ? await listNotesWithOpenActions(db, date, limit) : []) {
      if (actions.length === limit) break;
      const { id, day, body } = withLinkedDay(row, clock.zone);
      for (const { start, text } of firstOpenActions(body, limit - actions.length)) {
        actions.push({ noteId: id, day, start, text });
      }
    }
    return { count, actions };
  });

/** The count for each occurrence, in their order. */
export const loadOpenActionCounts = (occurrences) =>
  read((db) => countOpenActions(db, occurrences.map(dateOf)));

/** The body with the action ticked or unticked. It refuses if the action has changed since. */
export function tickedBody(body, action, isDone) {
  const ticked = withTick(body, action, isDone);
  if (ticked === null) throw new UserError(t('notes.actions.changed'));
  return ticked;
}

export const storeTick = (action, isDone) =>
  write(async (db) => {
    const note = await noteTable.get(db, action.noteId);
    const body = tickedBody(note?.body ?? '', action, isDone);
    await noteTable.put(db, [{ ...note, body, updatedAt: timestampNow() }]);
  });
