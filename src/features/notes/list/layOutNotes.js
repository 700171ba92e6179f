import { t } from '../../../locales';
import { formatDay, startOfWeek } from '../../../utils/days';
import { heightOfLabel } from './GroupLabel';
import { heightOfCard } from './NoteCard';

/** The notes under the labels of their groups, as `{ label | note, index, offset, length }`. */
export function layOutNotes(notes, { today, weekStart, fontScale }) {
  const weekBegan = startOfWeek(today, weekStart);
  function groupOf({ pinned, editedDay }) {
    if (pinned) return 'pinned';
    if (editedDay >= today) return 'today';
    return editedDay >= weekBegan ? 'thisWeek' : editedDay.slice(0, 7);
  }
  const labelOf = (group) =>
    /^\d/.test(group) ? formatDay(`${group}-01`, 'MMMM YYYY') : t(`noteList.${group}`);

  const rows = [];
  let offset = 0;
  function add(row, length) {
    rows.push({ ...row, index: rows.length, offset, length });
    offset += length;
  }
  let lastGroup = null;
  for (const note of notes) {
    const group = groupOf(note);
    if (group !== lastGroup) add({ label: labelOf(group) }, heightOfLabel(fontScale));
    add({ note }, heightOfCard(note, fontScale));
    lastGroup = group;
  }
  return rows;
}
