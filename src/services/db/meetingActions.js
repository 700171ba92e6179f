import { ACTION_ROW, ACTION_SOURCE } from './actionLists';
import { DATES, EARLIER_NOTES, LINKED_START } from './meetingNotes';

const STILL_OPEN = `${EARLIER_NOTES} AND n.open_count > 0`;

/** The number of open actions at each of `dates`, in their order. */
export async function countEarlierActions(db, dates) {
  const rows = await db.all(
    `WITH ${DATES}
     SELECT (SELECT total(n.open_count) FROM ${STILL_OPEN}) AS count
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
       FROM dates d CROSS JOIN ${STILL_OPEN})
     SELECT ${ACTION_ROW}, (SELECT total(open_count) FROM earlier) AS count
     FROM (SELECT * FROM earlier ORDER BY held DESC, id LIMIT ?2) latest
     CROSS JOIN open_actions a ON a.note_id = latest.id ${ACTION_SOURCE}
     ORDER BY held DESC, n.id, a.place LIMIT ?2`,
    [JSON.stringify([date]), limit],
  );
