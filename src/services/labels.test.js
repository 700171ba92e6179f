import { eventRow } from '../../test/data/rows';
import { storeRows, storedRows } from '../../test/store';
import { countLabelUses, deleteLabel, loadLabels, saveCategory, saveTag } from './labels';

const category = (name, scope = 'event') => saveCategory({ name, scope, color: '#039BE5' });

test('names are trimmed, and unique within their scope whatever the letter case', async () => {
  const { id, name } = await category('  Übung ');
  expect(name).toBe('Übung');
  await expect(category('üBUNG')).rejects.toThrow('“Übung” already exists');
  await expect(category('übung', 'note')).resolves.toMatchObject({ scope: 'note' });
  await expect(
    saveCategory({ id, name: 'ÜBUNG', scope: 'event', color: '#039BE5' }),
  ).resolves.toMatchObject({ id });
});

test('a name has 1 to 30 characters', async () => {
  await expect(saveTag({ name: ' ' })).rejects.toThrow('Enter a name');
  await expect(saveTag({ name: 'x'.repeat(31) })).rejects.toThrow('at most 30');
});

test.each(['\u200b', '\u3164 \u2060', '\u2800', '\u00ad\ufe0f'])(
  'the invisible name %j is refused',
  (name) => expect(saveTag({ name })).rejects.toThrow('Enter a name'),
);

test('names are listed in alphabetical order, accents and numbers included', async () => {
  const sorted = ['Ärzte', 'bank', 'Week 2', 'Week 10', 'Zoo'];
  for (const name of [...sorted].reverse()) await Promise.all([category(name), saveTag({ name })]);
  for (const kind of ['event', 'tag']) {
    expect((await loadLabels(kind)).map(({ name }) => name)).toEqual(sorted);
  }
});

test('a label that single dates use is counted, and cleared from them alone', async () => {
  const daily = (id, fields) => eventRow(id, '2027-01-04', { recurrence: 'daily', ...fields });
  const edited = (eventId, originalStart, overrides) => {
    return { id: eventId + originalStart, eventId, originalStart, kind: 'modified', overrides };
  };
  await storeRows({
    categories: ['work', 'home'].map((id) => ({ id, name: id, color: '#039BE5', scope: 'event' })),
    tags: ['a', 'b'].map((id) => ({ id, name: id })),
    events: [daily('one', { categoryId: 'work' }), daily('two'), daily('three')],
    eventTags: [{ eventId: 'one', tagId: 'a' }],
    eventExceptions: [
      edited('two', '2027-01-05', { title: 'Own', categoryId: 'work', tagIds: ['a', 'b'] }),
      edited('two', '2027-01-06', { categoryId: 'work', tagIds: ['a'] }),
      edited('three', '2027-01-05', { categoryId: 'home' }),
      { ...edited('three', '2027-01-06', null), kind: 'cancelled' },
    ],
  });
  expect([await countLabelUses('event', 'work'), await countLabelUses('tag', 'a')]).toEqual([2, 2]);
  await deleteLabel('event', 'work');
  await deleteLabel('tag', 'a');
  expect((await storedRows()).eventExceptions.map(({ overrides }) => overrides)).toEqual([
    { title: 'Own', categoryId: null, tagIds: ['b'] },
    { categoryId: null, tagIds: [] },
    { categoryId: 'home' },
    null,
  ]);
});
