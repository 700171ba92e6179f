import * as fc from 'fast-check';
import JSZip from 'jszip';
import { BUSY_MONTH } from '../../../test/data/busyMonth';
import {
  emptyData,
  eventRow,
  linkRow,
  noteRow,
  photoRow,
  reminderRow,
} from '../../../test/data/rows';
import { faults } from '../../../test/fakes/faults';
import { disk, filesUnder, pathOf, putFile } from '../../../test/fakes/fileSystem';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import {
  WITH_PHOTO,
  everything,
  good,
  inspect,
  quietly,
  restore,
  storeOldData,
} from '../../../test/pickBackup';
import {
  reinstall,
  restartProcess,
  storeRows,
  storedPhotos,
  storedRows,
} from '../../../test/store';
import { RECURRENCES } from '../../constants/events';
import { sweepPhotos } from '../photos/store';
import { buildBackup, restoreBackup } from '.';

const exportBytes = async () => disk.get(pathOf((await buildBackup(quietly)).file.uri));

test('export, then import into an empty app, gives the same rows and photo bytes', async () => {
  const text = (maxLength) =>
    fc.string({ unit: 'grapheme', maxLength }).map((value) => value.replaceAll('\0', ''));
  const item = fc.record({
    id: text(6),
    title: text(20),
    body: text(200),
    at: fc.constantFrom(
      '1900-01-01',
      '2024-02-29',
      '2027-03-28T02:30',
      '2027-10-31T02:30',
      '2100-12-31T20:00',
    ),
    timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'Asia/Kathmandu'),
    recurrence: fc.constantFrom(...RECURRENCES),
    pinned: fc.boolean(),
    offset: fc.nat(525_600),
    photos: fc.array(fc.uint8Array({ minLength: 1, maxLength: 40_000, size: 'max' }), {
      maxLength: 2,
    }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(item, { maxLength: 6 }), async (items) => {
      await reinstall();
      const data = emptyData();
      for (const [
        index,
        { at, timeZone, recurrence, title, body, pinned, offset, photos, ...rest },
      ] of items.entries()) {
        const id = `${index}/${rest.id}`;
        const event = eventRow(id, at, {
          title: `-${title}`,
          description: body,
          timeZone,
          recurrence,
          categoryId: id,
        });
        data.events.push(event);
        data.categories.push({ id, name: `Category ${index}`, color: '#33B679', scope: 'event' });
        data.tags.push({ id, name: `Tag ${index}` });
        data.eventTags.push({ eventId: id, tagId: id });
        data.reminders.push(reminderRow(id, offset));
        const change = pinned
          ? { kind: 'cancelled', overrides: null }
          : { kind: 'modified', overrides: { title: `+${title}` } };
        data.eventExceptions.push({ id, eventId: id, originalStart: event.start, ...change });
        data.notes.push(
          noteRow(id, { title, body, pinned, pinnedAt: pinned ? event.createdAt : null }),
        );
        data.noteEventLinks.push(linkRow(id, id, pinned ? event.start : null));
        photos.forEach((bytes, place) => {
          const fileName = `[${index}] ${place}% é.jpg`;
          data.attachments.push(photoRow(id, fileName));
          putFile(`/documents/photos/first/${fileName}`, bytes);
        });
      }
      await storeRows(data);
      const photosBefore = storedPhotos();
      const bytes = await exportBytes();
      await reinstall();
      await restore(bytes);
      expect([await storedRows(), storedPhotos()]).toEqual([data, photosBefore]);
    }),
    { seed: 20270106, numRuns: 25 },
  );
});

test('the file has the layout of the spec, with no derived columns', async () => {
  await restore(await good());
  const zip = await JSZip.loadAsync(await exportBytes(), { checkCRC32: true });
  expect(Object.keys(zip.files)).toEqual(['manifest.json', 'data.json', 'photos/a.jpg']);
  expect(JSON.parse(await zip.file('manifest.json').async('string'))).toEqual({
    format: 'backup',
    schemaVersion: 3,
    exportedAt: '2027-01-06T11:00:00.000Z',
    counts: { events: 18, notes: 5, attachments: 1 },
  });
  expect(JSON.parse(await zip.file('data.json').async('string'))).toEqual({
    ...emptyData(),
    ...WITH_PHOTO,
  });
});

test('a photo whose file is lost is left out and counted, so the rest still restores', async () => {
  await storeRows(WITH_PHOTO);
  const { file, missingPhotos } = await buildBackup(quietly);
  const { manifest } = await inspect(disk.get(pathOf(file.uri)));
  expect([missingPhotos, manifest.counts]).toEqual([1, { events: 18, notes: 5, attachments: 0 }]);
});

test('a full disk during export leaves no file', async () => {
  await storeRows(BUSY_MONTH);
  let writes = 0;
  faults.failWhen((name) => name.startsWith('write /cache') && (writes += 1) > 2);
  await expect(buildBackup(quietly)).rejects.toThrow('Injected');
  expect(filesUnder('/cache')).toEqual([]);
});

test.each([
  ['a failure at', (step) => (_, number) => number === step],
  ['a kill before', (step) => (_, number) => number >= step],
])('%s every step of a restore leaves all the old data or all the new', async (_, failsAt) => {
  const bytes = await good();
  let backup = await inspect(bytes);
  await storeOldData();
  faults.reset();
  await restoreBackup(backup, quietly);
  const stepCount = faults.steps.length;
  const restored = await everything();

  const outcomes = new Set();
  for (let step = 1; step <= stepCount; step += 1) {
    await reinstall();
    const old = await storeOldData();
    backup = await inspect(bytes);
    faults.failWhen(failsAt(step));
    const didRestore = await restoreBackup(backup, quietly).then(
      () => true,
      () => false,
    );
    await restartProcess();
    await sweepPhotos();
    expect(await everything()).toEqual(didRestore ? restored : old);
    outcomes.add(didRestore);
  }
  expect([...outcomes]).toEqual([false, true]);
  takeLoggedErrors();
});
