import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { loadVersion, loadVersionRows } from '../src/services/notes/versions';
import { shown } from './edit';
import { databasePath } from './fakes/sqlite';
import { restore } from './pickBackup';
import { storedPhotos, storedRows } from './store';

// The fixtures are frozen: every later version must open them whole.
const fixture = (name) => path.join(__dirname, 'fixtures', name);
const entry = async (schema, name) =>
  (await JSZip.loadAsync(readFileSync(fixture(`schema-${schema}.zip`))))
    .file(name)
    .async('nodebuffer');

const SATURDAYS = {
  1: ['2027-01-09 All day Pay rent', '2027-01-30 10:00 – 11:00 Swim'],
  2: [
    '2027-01-09 All day Pay rent',
    '2027-01-30 08:00 – 09:00 Swim',
    '2027-01-30 19:00 – 21:00 Book club',
  ],
  3: [
    '2027-01-09 All day Pay rent',
    '2027-01-30 08:00 – 09:00 Swim',
    '2027-01-30 16:00 – 17:00 Choir',
    '2027-01-30 19:00 – 21:00 Book club',
  ],
};

async function expectDataOf(schema) {
  const { settings, scheduledAlarms, ...tables } = JSON.parse(await entry(schema, 'data.json'));
  expect(await storedRows()).toMatchObject({
    ...tables,
    settings: [{ weekStart: 1, defaultReminder: 15 }],
  });
  const days = await Promise.all(['2027-01-09', '2027-01-30'].map((day) => shown(day, day)));
  expect(days.flat()).toEqual(SATURDAYS[schema]);
}

const FIRST_DRAFT = { title: 'Launch priorities', body: 'A first draft' };

test.each([
  [1, []],
  [2, [FIRST_DRAFT]],
  [3, [FIRST_DRAFT]],
])('a schema-%i database opens whole', async (schema, versions) => {
  copyFileSync(fixture(`schema-${schema}.db`), databasePath());
  await expectDataOf(schema);
  const rows = await loadVersionRows('today');
  expect(await Promise.all(rows.map(({ id }) => loadVersion(id)))).toMatchObject(versions);
});

// The second is the first, zipped again by `zip -r -fz`.
test.each([
  ['schema-1.zip', 1],
  ['schema-1-zip64.zip', 1],
  ['schema-2.zip', 2],
  ['schema-3.zip', 3],
])('%s restores whole', async (name, schema) => {
  await restore(readFileSync(fixture(name)));
  await expectDataOf(schema);
  expect(storedPhotos()).toEqual({
    'board.jpg': (await entry(schema, 'photos/board.jpg')).toString('hex'),
  });
});
