import { ACTION_ROW, ACTION_SOURCE } from './actionLists';
import { DATES, IS_OWN, IS_PART, LINKED_NOTES, LINKED_START } from './meetingNotes';

// The notes `n` of the earlier dates of `d`'s meeting that still have open actions.
const EARLIER_NOTES = `events e CROSS JOIN ${LINKED_NOTES}
  WHERE ${IS_PART} AND l.event_id = e.id
    AND n.open_count > 0 AND NOT ${IS_OWN} AND julianday(${LINKED_START}) < d.start`;

/** The number of open actions at each of `dates`, in their order. */
export async function countEarlierActions(db, dates) {
  const rows = await db.all(
    `WITH ${DATES}
     SELECT (SELECT total(n.open_count) FROM ${EARLIER_NOTES}) AS count
     FROM dates d ORDER BY d.place`,
    [JSON.stringify(dates)],
  );
  return rows.map(({ count }) => count);
}

/** The first `limit` of them, the latest date first. Each row has the `count` of them all. */
export const listEarlierActions = (db, date, limit) =>
  db.all(
    `WITH ${DATES}, earlier AS MATERIALIZED (
       SELECT n.id, n.open_count, julianday(${LINKED_START}) AS held
       FROM dates d CROSS JOIN ${EARLIER_NOTES})
     SELECT ${ACTION_ROW}, (SELECT total(open_count) FROM earlier) AS count
     FROM (SELECT * FROM earlier ORDER BY held DESC, id LIMIT ?2) latest
     CROSS JOIN open_actions a ON a.note_id = latest.id ${ACTION_SOURCE}
     ORDER BY held DESC, n.id, a.place LIMIT ?2`,
    [JSON.stringify([date]), limit],
  );
