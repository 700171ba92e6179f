import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { faults } from '../../../../test/fakes/faults';
import { databasePath } from '../../../../test/fakes/sqlite';
import { reinstall, restartProcess, storedRows } from '../../../../test/store';
import { read } from '../connection';

const RELEASED = path.join(__dirname, '../../../../test/fixtures/schema-1.db');

/** Works on the file behind the app's back, as the first release would. */
function onFile(task) {
  const db = new Database(databasePath());
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  try {
    return task(db);
  } finally {
    db.close();
  }
}

function dump(db) {
  const tables = db.all("SELECT name, sql FROM sqlite_schema WHERE type = 'table'");
  return {
    ...db.get('PRAGMA user_version'),
    ...db.get('PRAGMA integrity_check'),
    tables: tables.map((table) => ({ ...table, rows: db.all(`SELECT * FROM ${table.name}`) })),
  };
}

beforeEach(() => copyFileSync(RELEASED, databasePath()));

test('rebuilding the events table keeps every row that hangs on an event', async () => {
  const children = ['event_exceptions', 'reminders', 'note_event_links', 'event_tags'];
  const counts = `SELECT ${children.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`)}`;
  const before = onFile((db) => db.get(counts));
  expect(Object.values(before)).not.toContain(0);
  expect(await read((db) => db.first(counts))).toEqual(before);

  await read((db) => db.run('DELETE FROM events'));
  expect(Object.values(await read((db) => db.first(counts)))).toEqual([0, 0, 0, 0]);
});

test('text that is already stored is folded by today’s rules', async () => {
  onFile((db) => db.run("UPDATE notes SET title = 'Ver\u00adtrag ۱۲۳', body = ''"));
  const { folded } = await read((db) => db.first('SELECT folded_text AS folded FROM notes'));
  expect(folded).toBe('vertrag 123\n');
});

test('a kill at any step leaves the schema-1 database whole, and the next launch upgrades it', async () => {
  const released = onFile(dump);
  const upgraded = await storedRows();
  const commit = faults.steps.indexOf('sql COMMIT') + 1;
  expect(commit).toBeGreaterThan(8);

  for (let last = 1; last <= commit; last += 1) {
    await reinstall();
    copyFileSync(RELEASED, databasePath());
    faults.failWhen((_, step) => step >= last);
    await expect(storedRows()).rejects.toThrow('Injected failure');
    await restartProcess();
    expect(onFile(dump)).toEqual(released);
    expect(await storedRows()).toEqual(upgraded);
  }
});

test('a reference that leads nowhere stops the upgrade, and counts as damage', async () => {
  onFile((db) => db.exec("PRAGMA foreign_keys = OFF; UPDATE event_tags SET tag_id = 'gone'"));
  const before = readFileSync(databasePath());
  await expect(storedRows()).rejects.toThrow('Your data is damaged');
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
});
