import { DATES, IS_OWN, IS_PART, LINKED_NOTES, LINKED_START } from './meetingNotes';

/** The bodies of a meeting's last `limit` notes from before `date`, the latest first. */
export const listEarlierMinutes = (db, date, limit) =>
  db.all(
    `WITH ${DATES}, latest AS MATERIALIZED (
       SELECT n.id FROM dates d CROSS JOIN events e ON ${IS_PART} CROSS JOIN ${LINKED_NOTES}
       WHERE l.event_id = e.id AND NOT ${IS_OWN} AND julianday(${LINKED_START}) < d.start
       ORDER BY julianday(${LINKED_START}) DESC, n.updated_at DESC LIMIT ?2)
     SELECT body FROM latest CROSS JOIN notes USING (id)`,
    [JSON.stringify([date]), limit],
  );
