import { previewText } from '../../test/calendarFile';
import { vcalendar, vevent } from '../../test/data/calendarText';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';
import { draftAt, edit, remove, settled } from '../../test/edit';
import { faults } from '../../test/fakes/faults';
import { storeRows, storedRows } from '../../test/store';
import { writeNote } from '../../test/typing';
import { UserError } from '../utils/UserError';
import { createEvent } from './events';
import { importCalendar } from './ical';
import { deleteLabel } from './labels';
import { deleteNote } from './notes';
import { linkNote } from './notes/links';
import { saveSettings } from './settings';

const DAY = '2027-01-11';
const category = (id, scope) => ({ id, name: id, color: '#039BE5', scope });

beforeEach(() =>
  storeRows({
    categories: [category('work', 'event'), category('ideas', 'note')],
    tags: [{ id: 'urgent', name: 'Urgent' }],
    events: [eventRow('sync', '2027-01-04T09:00', { recurrence: 'weekly' })],
    notes: [noteRow('minutes', { categoryId: 'ideas' })],
    noteEventLinks: [linkRow('minutes', 'sync', `${DAY}T09:00:00+01:00`)],
  }),
);

test.each([
  ['a setting', () => saveSettings({ weekStart: 0 })],
  ['an autosave', () => writeNote('minutes', 'More words', null)],
])('after %s, an import can be undone without a look at its rows', async (_, writeLater) => {
  const preview = await previewText(vcalendar(vevent('UID:a', 'DTSTART:20270107T090000Z')));
  const { undo, canUndo } = await settled(importCalendar(preview, {}, () => {}));
  await writeLater();
  faults.reset();
  expect([await canUndo(), faults.steps]).toEqual([true, []]);
  await settled(undo());
  expect((await storedRows()).events).toMatchObject([{ id: 'sync' }]);
});

test('a write to other rows of the same tables is checked once, and nothing is written', async () => {
  const { canUndo } = await remove('sync', DAY, 'one');
  await deleteLabel('tag', 'urgent');
  faults.reset();
  expect(await canUndo()).toBe(true);
  expect(faults.steps.filter((step) => !step.startsWith('sql SELECT'))).toEqual([]);
  faults.reset();
  expect([await canUndo(), faults.steps]).toEqual([true, []]);
});

const deleteWith = (scope, fields) => async () => {
  await edit('sync', DAY, scope, fields);
  return remove('sync', DAY, scope);
};
const dropUrgentTag = () => deleteLabel('tag', 'urgent');
const dropWorkCategory = () => deleteLabel('event', 'work');
const deleteMinutes = () => deleteNote('minutes');

test.each([
  ['a date whose own tag', deleteWith('one', { tagIds: ['urgent'] }), dropUrgentTag],
  ['a date whose own category', deleteWith('one', { categoryId: 'work' }), dropWorkCategory],
  ['a series whose tag', deleteWith('all', { tagIds: ['urgent'] }), dropUrgentTag],
  ['a series whose category', deleteWith('all', { categoryId: 'work' }), dropWorkCategory],
  ['a date whose note', deleteWith('one', {}), deleteMinutes],
  ['a note whose category', deleteMinutes, () => deleteLabel('note', 'ideas')],
  ['a note whose event', deleteMinutes, deleteWith('all', {})],
])('%s has since been deleted does not come back', async (_, deleteFirst, deleteLater) => {
  const { canUndo, undo } = await deleteFirst();
  await deleteLater();
  const rows = await storedRows();
  expect(await canUndo()).toBe(false);
  await expect(undo()).rejects.toThrow('can no longer be undone');
  expect(await storedRows()).toEqual(rows);
});

test('a delete cannot be undone once its note is linked to another event', async () => {
  const { undo, canUndo } = await remove('sync', DAY, 'all');
  const other = await settled(createEvent(draftAt('2027-01-12T09:00')));
  await linkNote('minutes', other);
  expect(await canUndo()).toBe(false);
  await expect(undo()).rejects.toBeInstanceOf(UserError);
});
