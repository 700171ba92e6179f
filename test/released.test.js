import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { inspectBackup, restoreBackup } from '../src/services/backup';
import { shown } from './edit';
import { databasePath } from './fakes/sqlite';
import { storedPhotos, storedRows } from './store';

// The fixtures are frozen: every later version must open them whole.
const fixture = (name) => path.join(__dirname, 'fixtures', name);
const backup = readFileSync(fixture('schema-1.zip'));
const entry = async (name) => (await JSZip.loadAsync(backup)).file(name).async('nodebuffer');

async function expectReleasedData() {
  const { settings, ...tables } = JSON.parse(await entry('data.json'));
  expect(await storedRows()).toMatchObject({
    ...tables,
    settings: [{ weekStart: 1, defaultReminder: 15 }],
  });
  expect(await shown('2027-01-09', '2027-01-09')).toEqual(['2027-01-09 All day Pay rent']);
}

test('a schema-1 database opens whole', async () => {
  copyFileSync(fixture('schema-1.db'), databasePath());
  await expectReleasedData();
});

test('a schema-1 backup restores whole', async () => {
  const file = { size: backup.length, read: async () => new Uint8Array(backup) };
  await restoreBackup(await inspectBackup(file, () => {}), () => {});
  await expectReleasedData();
  expect(storedPhotos()).toEqual({
    'board.jpg': (await entry('photos/board.jpg')).toString('hex'),
  });
});
