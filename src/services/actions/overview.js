import { t } from '../../locales';
import { addDays } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { compareText, searchWords } from '../../utils/text';
import {
  listActionsDueBy,
  searchComingActions,
  searchNotesWithUndated,
  searchOverdueActions,
  searchUndatedActions,
} from '../db/actionLists';
import { read } from '../db/connection';
import { withLinkedDay } from '../notes/links';
import { briefDate } from '../wording';
import { MOST_ROWS, describeDue, describeSource, toListed } from './listed';

// More would push today's actions out of view.
const FEW_OVERDUE = 3;

/**
 * What the Actions screen shows: the `actions` with a day, then the `notes` that have others. Those
 * are among the `actions` where the note `isUnfolded`. A search unfolds every note, and `toggledIds`
 * are those that the user turned the other way. Each part ends at `limit`, and then `hasMore`.
 * With `cutsOverdue`, only the latest few overdue ones come, and `overdueCount` if there are more.
 */
export const loadOverview = (
  { query, toggledIds, cutsOverdue, limit = MOST_ROWS },
  { today, zone },
) =>
  read(async (db) => {
    const words = searchWords(query);
    const overdue = await (cutsOverdue && words.length === 0
      ? listActionsDueBy(db, addDays(today, -1), FEW_OVERDUE)
      : searchOverdueActions(db, words, limit, today));
    const coming = await searchComingActions(db, words, limit - overdue.length, today);
    const dated = [...overdue, ...coming];
    const found = dated.length < limit ? await searchNotesWithUndated(db, words, limit) : [];
    const notes = found.map((note) => ({
      ...withLinkedDay(note, zone),
      isUnfolded: toggledIds.includes(note.noteId) === (words.length === 0),
    }));
    const unfoldedIds = notes.flatMap(({ noteId, isUnfolded }) => (isUnfolded ? noteId : []));
    const undated =
      unfoldedIds.length > 0 ? await searchUndatedActions(db, words, limit, unfoldedIds) : [];
    const isCut = undated.length === limit;
    const lastNote = notes.findIndex(({ noteId }) => noteId === undated.at(-1)?.noteId);
    return {
      actions: toListed([...dated, ...undated], zone),
      notes: isCut ? notes.slice(0, lastNote + 1) : notes,
      overdueCount: overdue[0]?.count > FEW_OVERDUE ? overdue[0].count : null,
      hasMore: isCut || dated.length === limit || notes.length === limit,
    };
  });

function headingOf(due, today) {
  const date = briefDate(due, today);
  if (due > addDays(today, 1)) return date;
  return `${t(due === today ? 'actions.days.today' : 'actions.days.tomorrow')}, ${date}`;
}

/** The rows of an overview, each with a `key`: a `heading`, `note`, `action` or `overdueCount`. */
export function layOutOverview({ actions, notes, overdueCount }, today) {
  const heading = (text) => ({ key: text, heading: text });
  const rowsOf = (list = []) => list.map((action) => ({ key: action.key, action }));
  const coming = actions
    .filter(({ due }) => due >= today)
    .sort((a, b) => compareText(a.due, b.due));
  const days = groupBy(coming, ({ due }) => headingOf(due, today));
  const overdue = actions.filter(({ due }) => due && due < today);
  const undated = groupBy(actions, ({ due, noteId }) => !due && noteId);
  return [
    ...(overdue.length > 0 ? [heading(t('actions.days.overdue')), ...rowsOf(overdue)] : []),
    ...(overdueCount ? [{ key: 'all overdue', overdueCount }] : []),
    ...[...days].flatMap(([text, list]) => [heading(text), ...rowsOf(list)]),
    ...(notes.length > 0 ? [heading(t('actions.days.none'))] : []),
    ...notes.flatMap((note) => [
      { key: `note ${note.noteId}`, note },
      ...(note.isUnfolded ? rowsOf(undated.get(note.noteId)) : []),
    ]),
  ];
}

/** Every open action that the screen shows for `filter`, however far down, as text. */
export async function loadOverviewText(filter, clock) {
  const { today } = clock;
  const rows = layOutOverview(await loadOverview(filter, clock), today).filter(({ note }) => !note);
  const lines = rows.flatMap(({ heading, action }, place) => {
    if (heading) return rows[place + 1] ? ['', heading] : [];
    const due = action.due ? `, ${describeDue(action.due, today)}` : '';
    return `☐ ${action.words}${due} (${describeSource(action, today)})`;
  });
  return [[t('actions.title'), filter.query.trim()].filter(Boolean).join(': '), ...lines].join(
    '\n',
  );
}
