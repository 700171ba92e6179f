import * as fc from 'fast-check';
import JSZip from 'jszip';
import { backupZip } from '../../../test/data/backupZip';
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
  reinstall,
  restartProcess,
  storeRows,
  storedPhotos,
  storedRows,
} from '../../../test/store';
import { RECURRENCES } from '../../constants/events';
import { sweepPhotos } from '../photos/store';
import { buildBackup, inspectBackup, restoreBackup } from '.';

const quietly = () => {};
const inspect = (bytes, size = bytes.length) =>
  inspectBackup({ size, read: async () => new Uint8Array(bytes) }, quietly);
const restore = async (bytes) => restoreBackup(await inspect(bytes), quietly);
const exportBytes = async () => disk.get(pathOf((await buildBackup(quietly)).file.uri));
const everything = async () => ({
  rows: await storedRows(),
  photos: storedPhotos(),
  files: filesUnder('/documents').length,
});

const PHOTO = Buffer.from('the bytes of a photo, long enough to damage');
const WITH_PHOTO = { ...BUSY_MONTH, attachments: [photoRow('today', 'a.jpg')] };
const good = (tables, options) =>
  backupZip({ ...WITH_PHOTO, ...tables }, { photos: { 'a.jpg': PHOTO }, ...options });

async function storeOldData() {
  await storeRows({ notes: [noteRow('old')], attachments: [photoRow('old', 'a.jpg')] });
  putFile('/documents/photos/first/a.jpg', 'the old photo, under the same name');
  return everything();
}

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
    schemaVersion: 1,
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
  faults.failWhen((name) => name.startsWith('write /cache') && (writes += 1) > 3);
  await expect(buildBackup(quietly)).rejects.toThrow('Injected');
  expect(filesUnder('/cache')).toEqual([]);
});

test.each([
  ['a failure at', (step) => (_, number) => number === step],
  ['a kill before', (step) => (_, number) => number >= step],
])('%s every step of a restore leaves all the old data or all the new', async (_, failsAt) => {
  const backup = await inspect(await good());
  await storeOldData();
  faults.reset();
  await restoreBackup(backup, quietly);
  const stepCount = faults.steps.length;
  const restored = await everything();

  const outcomes = new Set();
  for (let step = 1; step <= stepCount; step += 1) {
    await reinstall();
    const old = await storeOldData();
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

const flipByteOf = (bytes, content) => {
  bytes[bytes.indexOf(content) + 3] ^= 1;
  return bytes;
};
const withEvent = (fields) =>
  good({
    events: [
      ...BUSY_MONTH.events,
      eventRow('x', '2027-01-06T10:00'),
      { ...eventRow('y', '2027-01-06T10:00'), ...fields },
    ],
  });
const withOverrides = (overrides) =>
  good({
    eventExceptions: [
      { id: 'x', eventId: 'rent', originalStart: '2027-01-01', kind: 'modified', overrides },
    ],
  });
const withPhotoNamed = (name) =>
  good({ attachments: [photoRow('today', name)] }, { photos: { [name]: PHOTO } });

test.each([
  ['a text file', async () => Buffer.from('Dear diary')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['some other zip', () => new JSZip().file('a.txt', 'a').generateAsync({ type: 'nodebuffer' })],
  ['a truncated zip', async () => (await good()).subarray(0, -30)],
  ['a flipped byte in a photo', async () => flipByteOf(await good(), PHOTO)],
  ['a flipped byte in a title', async () => flipByteOf(await good(), 'Sprint planning')],
  ['a missing photo', () => good({}, { photos: {} })],
  [
    'a wrong count',
    () => good({}, { manifest: { counts: { events: 1, notes: 5, attachments: 1 } } }),
  ],
  ['a dangling reference', () => good({ reminders: [reminderRow('nowhere', 5)] })],
  [
    'a note with two links',
    () =>
      good({ noteEventLinks: [linkRow('idea', 'rent'), { ...linkRow('idea', 'trip'), id: '2' }] }),
  ],
  ['a repeated id', () => withEvent({ id: 'x' })],
  ['an unknown zone', () => withEvent({ timeZone: 'Mars/Olympus' })],
  ['a date that does not exist', () => withEvent({ start: '2026-02-30T10:00:00+01:00' })],
  ['an end before its start', () => withEvent({ end: '2027-01-06T09:00:00+01:00' })],
  ['a number for a boolean', () => withEvent({ allDay: 0 })],
  ['an override with no end', () => withOverrides({ start: '2027-01-02' })],
  ['an override of another field', () => withOverrides({ timeZone: 'UTC' })],
  ['a path in a file name', () => withPhotoNamed('sub/a.jpg')],
  ['a parent folder in a file name', () => withPhotoNamed('../a.jpg')],
  ['a Windows path in a file name', () => withPhotoNamed('..\\a.jpg')],
])('%s is not a valid backup, and changes nothing', async (_, make) => {
  const old = await storeOldData();
  await expect(restore(await make())).rejects.toThrow('File is not a valid backup');
  expect(await everything()).toEqual(old);
});

test('a newer schema is named as such, whatever its data looks like', async () => {
  const bytes = await good({ events: [{ shape: 'new' }] }, { manifest: { schemaVersion: 2 } });
  await expect(restore(bytes)).rejects.toThrow('Backup is from a newer version');
});

describe('sizes', () => {
  // In the central directory, the unpacked size lies 22 bytes before the entry's name.
  async function declaring(size) {
    const bytes = await good({}, { compression: 'DEFLATE' });
    bytes.writeUInt32LE(size, bytes.lastIndexOf('photos/a.jpg') - 22);
    return bytes;
  }

  test('a file past the limit is refused unread', async () => {
    const read = jest.fn();
    await expect(inspectBackup({ size: 2 ** 31, read }, quietly)).rejects.toThrow('at most 1 GB');
    expect(read).not.toHaveBeenCalled();
  });

  test('a small file that unpacks past the limit is refused before unpacking', async () => {
    await expect(inspect(await declaring(3 * 2 ** 30))).rejects.toThrow('at most 1 GB');
  });

  test('an entry larger than it declares is invalid', async () => {
    await expect(inspect(await declaring(5))).rejects.toThrow('File is not a valid backup');
  });
});

test('a backup that was unzipped and zipped again restores the same', async () => {
  await restore(await good());
  const expected = await everything();
  await reinstall();
  const extras = {
    '__MACOSX/My backup/._manifest.json': 'x',
    'My backup/.DS_Store': 'x',
    'My backup/photos/Thumbs.db': '',
  };
  const stale = [{ id: 'a', reminderId: 'nowhere' }];
  await restore(
    await good(
      { scheduledAlarms: stale },
      { folder: 'My backup/', extras, compression: 'DEFLATE' },
    ),
  );
  expect(await everything()).toEqual(expected);
});
