import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { shown } from './edit';
import { databasePath } from './fakes/sqlite';
import { restore } from './pickBackup';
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

// The second is the first, zipped again by `zip -r -fz`.
test.each(['schema-1.zip', 'schema-1-zip64.zip'])('%s restores whole', async (name) => {
  await restore(readFileSync(fixture(name)));
  await expectReleasedData();
  expect(storedPhotos()).toEqual({
    'board.jpg': (await entry('photos/board.jpg')).toString('hex'),
  });
});
