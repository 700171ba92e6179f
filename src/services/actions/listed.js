import { t } from '../../locales';
import { withLinkedDay } from '../notes/links';
import { briefDate } from '../wording';

/** SQLite takes no infinite limit. */
export const MOST_ROWS = 2 ** 31 - 1;

/**
 * A listed action is `{ key, noteId, place, words, due, isDone }`, with the `source` that names its
 * note, and the `eventId` and `day` that the note is linked to.
 */
export const toListed = (rows, zone) =>
  rows.map(({ count, ...row }) => ({
    ...withLinkedDay(row, zone),
    key: `${row.place} ${row.noteId}`,
    isDone: false,
  }));

/** The first `actions` of a list, and the `count` of them all. */
export const toCounted = (rows, zone) => ({
  count: rows[0]?.count ?? 0,
  actions: toListed(rows, zone),
});

/** The note or meeting that an action stands in: "Vendor sync, Mon 4 Jan". */
export function describeSource({ source, words, day }, today) {
  const name = source === words ? t('notes.untitled') : source;
  return day ? `${name}, ${briefDate(day, today)}` : name;
}

export const describeDue = (day, today) => t('actions.due.on', { date: briefDate(day, today) });
