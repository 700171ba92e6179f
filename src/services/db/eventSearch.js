import { EVENT_SUMMARY_FIELDS, eventTable } from './events';

const GIVEN = '(SELECT value FROM json_each(?))';

// No word holds a space, so no word can be taken for a label.
export const labelTerm = (id) => `label ${id}`;

/** Some of the events that have changed since they were indexed. */
export const listUnindexedEvents = (db, limit) =>
  eventTable.list(db, 'WHERE id IN (SELECT event_id FROM search_backlog LIMIT ?)', [limit]);

export const hasUnindexedEvents = async (db) =>
  (await db.first('SELECT 1 FROM search_backlog LIMIT 1')) !== null;

/** Each entry is `{ eventId, day, dayNumber, words, labelIds }`. */
export async function replaceSearchEntries(db, eventIds, entries) {
  for (const table of ['search_backlog', 'search_entries']) {
    await db.run(`DELETE FROM ${table} WHERE event_id IN ${GIVEN}`, [JSON.stringify(eventIds)]);
  }
  const { lastId } = await db.first('SELECT coalesce(max(id), 0) AS lastId FROM search_entries');
  const rows = JSON.stringify(
    entries.map(({ eventId, day, dayNumber, words, labelIds }, index) => [
      lastId + 1 + index,
      eventId,
      day,
      dayNumber,
      [...words, ...labelIds.map(labelTerm)],
    ]),
  );
  await db.run(
    'INSERT INTO search_entries SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [rows],
  );
  await db.run(
    `WITH entry AS MATERIALIZED
       (SELECT value ->> 0 AS id, value ->> 3 AS day_number, value -> 4 AS terms FROM json_each(?))
     INSERT OR IGNORE INTO search_terms
     SELECT term.value, entry.day_number, entry.id FROM entry, json_each(entry.terms) term`,
    [rows],
  );
  await db.run('INSERT OR IGNORE INTO search_words SELECT value FROM json_each(?)', [
    JSON.stringify(entries.flatMap(({ words }) => words)),
  ]);
}

/** The indexed words that hold `part`. */
export async function listWordsHolding(db, part) {
  const { words } = await db.first(
    'SELECT json_group_array(word) AS words FROM search_words WHERE instr(word, ?) > 0',
    [part],
  );
  return JSON.parse(words);
}

/**
 * The `{ eventId, day }` of the entries that have a term from each list, and whose last date lies
 * between the day numbers `from` and `to`. The latest come first.
 */
export const listSearchEntries = (db, termLists, { from, to, limit = -1, offset = 0 }) =>
  db.all(
    `SELECT event_id AS eventId, day FROM (
       ${termLists
         .map(
           (_, index) => `SELECT DISTINCT day_number, entry_id FROM search_terms
             WHERE term IN (SELECT value FROM json_each(?${index + 5}))
               AND day_number BETWEEN ?1 AND ?2`,
         )
         .join(' INTERSECT ')}
       ORDER BY day_number DESC, entry_id LIMIT ?3 OFFSET ?4
     ) CROSS JOIN search_entries ON id = entry_id`,
    [from, to, limit, offset, ...termLists.map((terms) => JSON.stringify(terms))],
  );

export const listEventSummaries = (db, ids) =>
  eventTable.list(db, `WHERE id IN ${GIVEN}`, [JSON.stringify(ids)], EVENT_SUMMARY_FIELDS);

/** Those of the events that have a note, on any date or part of their meeting. */
export async function listIdsWithNotes(db, ids) {
  const rows = await db.all(
    `SELECT id FROM events e WHERE id IN ${GIVEN} AND (
       EXISTS (SELECT 1 FROM note_event_links WHERE event_id = e.id) OR
       EXISTS (SELECT 1 FROM events part CROSS JOIN note_event_links l ON l.event_id = part.id
               WHERE part.meeting_id = e.meeting_id))`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}
