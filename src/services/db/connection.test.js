import { readFileSync } from 'node:fs';
import { eventRow, noteRow } from '../../../test/data/rows';
import { databasePath, preparedCount } from '../../../test/fakes/sqlite';
import { restartProcess, storeRows, storedRows } from '../../../test/store';
import { read, write } from './connection';
import { eventTable } from './events';
import { noteTable } from './notes';
import { listTogether } from './table';

test('a database from a newer version is refused and left untouched', async () => {
  await read((db) => db.exec('PRAGMA journal_mode = DELETE; PRAGMA user_version = 99'));
  await restartProcess();
  const before = readFileSync(databasePath());
  await expect(storedRows()).rejects.toThrow('from a newer version');
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
});

test('overlapping transactions take turns, and one that fails leaves the others whole', async () => {
  const add = (id, shouldFail) =>
    write(async (db) => {
      await noteTable.put(db, [noteRow(id)]);
      await new Promise((resolve) => setTimeout(resolve));
      if (shouldFail) throw new Error('Refused');
    });
  await Promise.allSettled([add('first'), add('second', true), add('third')]);
  expect((await storedRows()).notes.map(({ id }) => id)).toEqual(['first', 'third']);
});

test('references and field rules are enforced', async () => {
  const put = (fields) => write((db) => eventTable.put(db, [eventRow('e', '2027-01-06', fields)]));
  await expect(put({ categoryId: 'nowhere' })).rejects.toThrow('FOREIGN KEY');
  await expect(put({ title: '' })).rejects.toThrow('CHECK');
});

test('statements stay prepared up to a limit, and one that failed can run again', async () => {
  const abs = (value) => read((db) => db.first('SELECT abs(? - 1) AS result', [value]));
  expect(await abs(-1)).toEqual({ result: 2 });
  const before = preparedCount();
  expect([await abs(5), preparedCount()]).toEqual([{ result: 4 }, before]);
  await expect(abs('-9223372036854775807')).rejects.toThrow('overflow');
  expect(await abs(1)).toEqual({ result: 0 });

  for (let index = 0; index < 150; index += 1) await read((db) => db.all(`SELECT ${index}`));
  expect(preparedCount()).toBe(100);
});

test('text stays text, and a NUL costs no word', async () => {
  await storeRows({
    notes: [noteRow('n', { title: "'); DROP TABLE notes; --", body: 'before\0 after' })],
  });
  expect((await storedRows()).notes).toMatchObject([
    { title: "'); DROP TABLE notes; --", body: 'before after' },
  ]);
});

test('lists that are read together equal those read one by one', async () => {
  const fields = { title: '["a\\b"] 🎉\n', recurrence: 'daily', recurrenceRule: { interval: 2 } };
  await storeRows({
    events: [eventRow('a', '2027-01-06'), eventRow('b', '2027-01-07T09:00', fields)],
  });
  const clause = 'WHERE id >= ?1 ORDER BY id DESC';
  const queries = { events: eventTable.query(clause), notes: noteTable.query(clause) };
  const events = await read((db) => eventTable.list(db, clause, ['a']));
  expect(events).toMatchObject([fields, { id: 'a', allDay: true }]);
  expect(await read((db) => listTogether(db, queries, ['a']))).toEqual({ events, notes: [] });
});
