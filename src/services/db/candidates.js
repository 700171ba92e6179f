import { addDays } from '../../utils/days';
import { ZONE_SLACK_DAYS } from '../../utils/zones';
import { EVENT_SUMMARY_FIELDS, eventTable } from './events';
import { exceptionTable } from './exceptions';

// Stored days are in each event's own zone. One more day covers a clock change and lets a datetime
// compare as text against a day.
const MARGIN_DAYS = ZONE_SLACK_DAYS + 1;

export const widenRange = (from, to) => [addDays(from, -MARGIN_DAYS), addDays(to, MARGIN_DAYS)];

// The ids of events that may show between the days ?1 and ?2. With a plain UNION, SQLite would walk
// the whole table in id order instead of using the day indexes.
export const CANDIDATE_IDS = `
  SELECT id FROM events WHERE last_day >= ?1 AND first_day <= ?2
  UNION ALL
  SELECT event_id FROM event_exceptions WHERE moved_last_day >= ?1 AND moved_first_day <= ?2`;

/** The events and exceptions that can matter from one day to another, whatever the device zone. */
export async function readCandidates(db, from, to) {
  const range = widenRange(from, to);
  const events = await eventTable.list(
    db,
    `WHERE id IN (${CANDIDATE_IDS})`,
    range,
    EVENT_SUMMARY_FIELDS,
  );
  const exceptions = await exceptionTable.list(
    db,
    `WHERE rowid IN (
       SELECT x.rowid FROM events e CROSS JOIN event_exceptions x ON x.event_id = e.id
       WHERE e.last_day >= ?1 AND e.first_day <= ?2
         AND x.original_start BETWEEN date(?1, -e.span_days || ' days') AND ?2
       UNION ALL
       SELECT rowid FROM event_exceptions WHERE moved_last_day >= ?1 AND moved_first_day <= ?2)`,
    range,
  );
  return { events, exceptions };
}

export const hasEvents = async (db) => (await db.first('SELECT 1 FROM events LIMIT 1')) !== null;
