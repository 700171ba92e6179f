import { createStore } from 'zustand/vanilla';
import { foldText } from '../../utils/text';
import { defineTable } from './table';

// A row has a place and no offset, so typing between the actions changes none of them.
export const actionTable = defineTable('open_actions', {
  fields: ['noteId', 'place', 'due', 'words', 'noteTitle'],
  key: ['noteId', 'place'],
  derived: ['foldedText'],
  derive: ({ words, noteTitle }) => ({ foldedText: foldText(`${words}\n${noteTitle}`) }),
});

/**
 * Set by each write that changes what is due, before its commit, which any read waits for.
 * `hasDue` says whether the written notes have something due now.
 */
export const dueActionChanges = createStore(() => ({ hasDue: false }));

const keyOf = ({ noteId, place }) => `${place} ${noteId}`;
const isSame = (a, b) => actionTable.fields.every((field) => a[field] === b?.[field]);
const whatIsDue = (rows) => rows.flatMap(({ due, words }) => (due ? due + words : [])).join('\n');

/** Makes the table agree with `notes`, each `{ id, title, actions }`. It writes only what differs. */
export async function storeOpenActions(db, notes) {
  const ids = notes.map(({ id }) => id);
  const before = await actionTable.listIn(db, 'noteId', ids);
  const after = notes.flatMap(({ id: noteId, title: noteTitle, actions }) =>
    actions.flatMap(({ due, words, isDone }, place) =>
      isDone ? [] : { noteId, place, due, words, noteTitle },
    ),
  );
  const left = new Map(before.map((row) => [keyOf(row), row]));
  const changed = after.filter((row) => !isSame(row, left.get(keyOf(row))));
  for (const row of after) left.delete(keyOf(row));
  if (left.size > 0) await actionTable.removeRows(db, [...left.values()]);
  await actionTable.put(db, changed);
  const due = whatIsDue(after);
  if (due !== whatIsDue(before)) dueActionChanges.setState({ hasDue: due !== '' });
}
