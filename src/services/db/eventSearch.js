import { EVENT_SUMMARY_FIELDS, eventTable } from './events';
import { exceptionTable } from './exceptions';

// A query is a list of terms. Each is a folded `word`, with the `categoryIds` and `tagIds` that it names.

// Few enough that no other read waits long for its turn, and that a stale search soon ends.
const EVENTS_PER_SCAN = 2000;

const TEXTS = ['folded_title', 'folded_location', 'folded_description'];
const OWN_CATEGORY = "overrides -> 'categoryId'";
const OWN_TAGS = "overrides -> 'tagIds'";

const EVENT = {
  texts: TEXTS.map((column) => `events.${column}`),
  category: 'category_id',
  hasTagIn: (ids) => `events.id IN (SELECT event_id FROM event_tags WHERE tag_id IN ${ids})`,
};
// One date of a series, with whatever it has of its own.
const DATE = {
  texts: TEXTS.map((column) => `coalesce(event_exceptions.${column}, events.${column})`),
  category: `iif(${OWN_CATEGORY} IS NULL, category_id, overrides ->> 'categoryId')`,
  hasTagIn: (ids) => `iif(${OWN_TAGS} IS NULL, ${EVENT.hasTagIn(ids)},
    EXISTS (SELECT 1 FROM json_each(overrides, '$.tagIds') WHERE value IN ${ids}))`,
};
const HAS_OWN = `kind = 'modified' AND coalesce(${TEXTS.map((column) => `event_exceptions.${column}`)},
  ${OWN_CATEGORY}, ${OWN_TAGS}) IS NOT NULL`;
const DATES = 'event_exceptions CROSS JOIN events ON events.id = event_id';

/** Gives `[sql, params]`. `write` gets functions that each bind some values, and give their SQL. */
function statement(write) {
  const params = [];
  const bind = (value) => `?${params.push(value)}`;
  const list = (values) => `(SELECT value FROM json_each(${bind(JSON.stringify(values))}))`;
  const places = ({ texts, category, hasTagIn }, { word, categoryIds, tagIds }) => [
    ...texts.map((text) => `instr(${text}, ${bind(word)})`),
    ...(categoryIds.length > 0 ? [`coalesce(${category}, '') IN ${list(categoryIds)}`] : []),
    ...(tagIds.length > 0 ? [hasTagIn(list(tagIds))] : []),
  ];
  const matches = (row, terms) =>
    `(${terms.map((term) => `(${places(row, term).join(' OR ')})`).join(' AND ')})`;
  return [write({ bind, list, matches }), params];
}

const listEvents = (db, write) => eventTable.list(db, ...statement(write), EVENT_SUMMARY_FIELDS);

export const listEventSummaries = (db, ids) =>
  listEvents(db, ({ list }) => `WHERE id IN ${list(ids)}`);

export const listMatchesAmong = (db, terms, ids) =>
  listEvents(db, ({ list, matches }) => `WHERE id IN ${list(ids)} AND ${matches(EVENT, terms)}`);

/** The matching series and long events that reach `day`. Their last day says little of their next. */
export const listLastingMatches = (db, terms, day) =>
  listEvents(
    db,
    ({ bind, matches }) => `WHERE rowid IN (
        SELECT rowid FROM events WHERE last_day >= ${bind(day)} AND first_day < last_day
        UNION ALL SELECT events.rowid FROM ${DATES} WHERE moved_last_day >= ${bind(day)})
      AND ${matches(EVENT, terms)}`,
  );

// A scan leaves `day` behind it. Going ahead, it skips what `listLastingMatches` gives.
export const AHEAD = {
  beyond: '>',
  upTo: '<=',
  order: 'ASC',
  only: 'first_day >= last_day',
  end: '9',
};
export const BACK = { beyond: '<', upTo: '>=', order: 'DESC', only: 'TRUE', end: '0' };

/**
 * One step of a scan in date order: up to `limit` matching `events`. `next` is where the scan goes
 * on, or null at its end.
 */
export async function scanEvents(db, terms, { way, day, skip = 0 }, limit) {
  const { beyond, upTo, order, only } = way;
  const far = await db.first(
    `SELECT last_day FROM events WHERE last_day ${beyond} ?
     ORDER BY last_day ${order} LIMIT 1 OFFSET ${EVENTS_PER_SCAN}`,
    [day],
  );
  const events = await listEvents(
    db,
    ({ bind, matches }) => `WHERE last_day ${beyond} ${bind(day)}
        AND last_day ${upTo} ${bind(far?.last_day ?? way.end)} AND ${only} AND ${matches(EVENT, terms)}
      ORDER BY last_day ${order} LIMIT ${bind(limit)} OFFSET ${bind(skip)}`,
  );
  const isFull = events.length === limit;
  return {
    events,
    next: isFull ? { way, day, skip: skip + limit } : far && { way, day: far.last_day },
  };
}

/** The exceptions of some events that match. A date that no longer does comes as cancelled. */
export async function listExceptionsAsMatched(db, terms, eventIds) {
  if (eventIds.length === 0) return [];
  const rows = await db.all(
    ...statement(
      ({ list, matches }) => `SELECT ${exceptionTable.select()},
          CASE WHEN ${HAS_OWN} AND NOT ${matches(DATE, terms)} THEN 1 END AS differs
        FROM ${DATES} WHERE event_id IN ${list(eventIds)}`,
    ),
  );
  return rows.map(({ differs, ...row }) =>
    differs ? { ...row, kind: 'cancelled', overrides: null } : exceptionTable.parse(row),
  );
}

/** The exceptions whose dates match though their series does not. */
export async function listOwnMatches(db, terms) {
  const rows = await db.all(
    ...statement(
      ({ matches }) => `SELECT ${exceptionTable.select()} FROM ${DATES}
        WHERE ${HAS_OWN} AND ${matches(DATE, terms)} AND NOT ${matches(EVENT, terms)}`,
    ),
  );
  return rows.map(exceptionTable.parse);
}

/** Those of the meetings that have a note, on any date or part. */
export async function readMeetingsWithNotes(db, meetingIds) {
  const rows = await db.all(
    `SELECT value FROM json_each(?) WHERE
       EXISTS (SELECT 1 FROM note_event_links WHERE event_id = value) OR
       EXISTS (SELECT 1 FROM events part CROSS JOIN note_event_links l ON l.event_id = part.id
               WHERE part.meeting_id = value)`,
    [JSON.stringify([...new Set(meetingIds)])],
  );
  return new Set(rows.map(({ value }) => value));
}
