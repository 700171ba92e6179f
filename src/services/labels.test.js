import { saveCategory, saveTag } from './labels';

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
