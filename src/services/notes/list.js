import { t } from '../../locales';
import { groupBy } from '../../utils/groupBy';
import { excerptOfMatches, isInView } from '../../utils/notePreview';
import { searchWords } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { dayAt } from '../../utils/zones';
import { readClock } from '../clock';
import { read } from '../db/connection';
import { listNoteRows, listPassages } from '../db/noteList';
import { withLinkedDay } from './links';

/** A little more than a phone shows. */
export const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 40;
// SQLite limits how deep a condition may nest, and a pasted page is not a search.
const MAX_QUERY_WORDS = 100;
// A row has room for no more.
const MAX_SHOWN_MATCHES = 2;

/** Moves each row's excerpt to the words that matched, where the row does not show them yet. */
async function showMatches(db, rows, words) {
  const wanted = rows.flatMap(({ id, heading, linkedTitle, excerpt }) => {
    const left = words.filter(
      (word) => !isInView(word, heading) && !isInView(word, linkedTitle ?? ''),
    );
    if (left.every((word) => isInView(word, excerpt))) return [];
    return left.slice(0, MAX_SHOWN_MATCHES).map((word) => ({ id, word }));
  });
  if (wanted.length === 0) return rows;
  const matches = groupBy(await listPassages(db, wanted), ({ id }) => id);
  return rows.map((row) => ({
    ...row,
    excerpt: excerptOfMatches(matches.get(row.id) ?? []) || row.excerpt,
  }));
}

/** `{ rows, isSearch, next }`, where `next` is the `before` of the following page, or null. */
export async function loadNotePage({ query = '', categoryId = null, before = null }) {
  const words = searchWords(query);
  if (words.length > MAX_QUERY_WORDS) {
    throw new UserError(t('noteList.queryTooLong', { limit: MAX_QUERY_WORDS }));
  }
  const limit = before ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const rows = await read(async (db) =>
    showMatches(db, await listNoteRows(db, { words, categoryId, before, limit }), words),
  );
  const { zone } = readClock();
  return {
    rows: rows.map(({ updatedAt, ...row }) => ({
      ...withLinkedDay(row, zone),
      editedDay: dayAt(Date.parse(updatedAt), zone),
    })),
    isSearch: words.length > 0,
    next: rows.length === limit ? rows.at(-1).sortKey : null,
  };
}
