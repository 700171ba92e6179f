import { write } from '../db/connection';
import { readEventRows } from '../db/eventRows';
import { pruneHiddenCategories } from '../db/hiddenCategories';
import { importedMeetingTable } from '../db/importedMeetings';
import { canPutBack, replaceRows } from '../db/rowChanges';
import { stampEvents, withAlarms } from '../events/applyPlan';
import { toRows } from '../events/parts';
import { holdsReminders } from '../reminders';
import { undoOf } from '../undoable';
import { hashOf } from './memory';

// `applyPlan` holds every row before and after a change, which a large import cannot afford. This
// writes a batch at a time, and keeps for the undo only the old rows, as bytes, and a mark of the new.

const pack = (value) => new TextEncoder().encode(JSON.stringify(value));
const unpack = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

// Every change of an event raises its `updatedAt`.
const markOf = ({ events, noteEventLinks }) =>
  [
    ...events.map(({ id, updatedAt }) => id + updatedAt),
    ...noteEventLinks.map(
      ({ noteId, eventId, occurrenceStart }) => noteId + eventId + occurrenceStart,
    ),
  ].reduce((sum, text) => sum + hashOf(text), 0);

async function readRows(db, { meetingIds, memoryIds }) {
  return {
    ...(await readEventRows(db, meetingIds)),
    importedMeetings: await importedMeetingTable.listIn(db, 'meetingId', memoryIds),
  };
}

async function storeBatch(db, { meetingIds, parts, memories, labels }) {
  const scope = { meetingIds, memoryIds: memories.map(({ meetingId }) => meetingId) };
  const before = await readRows(db, scope);
  const keyOf = ({ meetingId, isOwnExport }) => isOwnExport + meetingId;
  const importedMeetings = [
    ...new Map([...before.importedMeetings, ...memories].map((row) => [keyOf(row), row])).values(),
  ];
  const after = { ...stampEvents(before, toRows(parts, before)), importedMeetings, ...labels };
  await replaceRows(db, before, after);
  return {
    record: pack({ scope, before, labels, mark: markOf(after) }),
    hasReminders: holdsReminders(after),
  };
}

// Calls `onBatch(now, before)` from the last batch on, as long as their rows are as the import left them.
async function isUntouched(db, records, onBatch) {
  for (const record of [...records].reverse()) {
    const { scope, before, labels, mark } = unpack(record);
    const now = await readRows(db, scope);
    if (markOf(now) !== mark || !(await canPutBack(db, before))) return false;
    await onBatch?.({ ...now, ...labels }, before);
  }
  return true;
}

/**
 * Runs `task(db, store)` in one transaction, and resolves as `applyPlan` does. Each call of
 * `store({ meetingIds, parts, memories, labels })` puts `parts` in the place of those meetings, and saves the
 * rows of `memories` and the new `labels`, `{ categories, tags }`.
 */
export async function storeInBatches(task) {
  const records = [];
  let hasReminders = false;
  await write((db) =>
    task(db, async (batch) => {
      if (batch.meetingIds.length + batch.memories.length === 0) return;
      const stored = await storeBatch(db, batch);
      records.push(stored.record);
      hasReminders ||= stored.hasReminders;
    }),
  );
  async function putBack(db) {
    const isUndone = await isUntouched(db, records, (now, before) => replaceRows(db, now, before));
    await pruneHiddenCategories(db);
    return isUndone;
  }
  return withAlarms({
    hasReminders,
    ...undoOf({ events: [], noteEventLinks: [] }, (db) => isUntouched(db, records), putBack),
  });
}
