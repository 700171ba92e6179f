import { noteRow } from '../../../test/data/rows';
import { faults } from '../../../test/fakes/faults';
import { storeRows, storedRows } from '../../../test/store';
import { countRestore } from '../restoreCount';
import { deleteNote } from '.';
import { loadVersionRows } from './versions';
import { beginVisit } from './visit';

const versions = async () => (await loadVersionRows('n')).map(({ excerpt }) => excerpt);

async function visitWith(bodies, seed) {
  const visit = beginVisit('n', seed);
  for (const body of bodies) await visit.save({ title: 'n', body });
  await visit.end();
}

test('a note keeps its text from before each of its last 10 visits that changed it', async () => {
  await visitWith(['draft', 'v0'], {});
  for (let number = 1; number <= 12; number += 1) {
    await visitWith([`v${number - 1}`]);
    await visitWith(['half a thought', `v${number}`]);
  }
  expect(await versions()).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((number) => `v${number}`));
});

test('a save that fails still owes its version', async () => {
  await storeRows({ notes: [noteRow('n', { body: 'old' })] });
  const visit = beginVisit('n');
  faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
  await expect(visit.save({ title: 'n', body: 'new' })).rejects.toThrow();
  faults.reset();
  await visit.save({ title: 'n', body: 'new' });
  expect(await versions()).toEqual(['old']);
});

test('minutes that are written and wiped in one visit are kept too', async () => {
  await visitWith(['Agreed. '.repeat(14), ''], { title: 'n' });
  expect(await versions()).toEqual(['Agreed. '.repeat(14).trim()]);
});

test('so are a few words that one key replaced, but a cleared false start leaves no note', async () => {
  await visitWith(['Ask for the new contract', ''], { title: 'n' });
  expect((await storedRows()).notes).toEqual([]);
  await visitWith(['Ask for the new contract', 'x'], { title: 'n' });
  expect(await versions()).toEqual(['Ask for the new contract']);
});

test('deleting a note removes its versions, and Undo brings them back in order', async () => {
  for (const body of ['a', 'b', 'c']) await visitWith([body]);
  const change = await deleteNote('n');
  expect(await versions()).toEqual([]);
  await change.undo();
  expect(await versions()).toEqual(['b', 'a']);
});

test('a visit from before a restore writes nothing after it', async () => {
  const visit = beginVisit('n', {});
  await visit.save({ title: '', body: 'old' });
  await storeRows({ notes: [noteRow('n', { body: 'restored' })] });
  const late = visit.save({ title: '', body: 'old, and one more key' });
  countRestore();
  await Promise.all([late, visit.end()]);
  expect([(await storedRows()).notes[0].body, await versions()]).toEqual(['restored', []]);
});
