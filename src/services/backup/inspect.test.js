import JSZip from 'jszip';
import { backupZip } from '../../../test/data/backupZip';
import { BUSY_MONTH } from '../../../test/data/busyMonth';
import { eventRow, linkRow, noteRow, photoRow, reminderRow } from '../../../test/data/rows';
import {
  PHOTO,
  everything,
  good,
  inspect,
  quietly,
  restore,
  storeOldData,
} from '../../../test/pickBackup';
import { reinstall } from '../../../test/store';
import { inspectBackup } from '.';

const flipByteOf = (bytes, content) => {
  bytes[bytes.indexOf(content) + 3] ^= 1;
  return bytes;
};
const CALENDAR = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nEND:VCALENDAR\r\n';
const zipOf = (name, text) => new JSZip().file(name, text).generateAsync({ type: 'nodebuffer' });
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
  ['some other zip', () => zipOf('a.txt', 'a')],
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
  ['an override of another field', () => withOverrides({ recurrence: 'daily' })],
  ['a path in a file name', () => withPhotoNamed('sub/a.jpg')],
  ['a parent folder in a file name', () => withPhotoNamed('../a.jpg')],
  ['a Windows path in a file name', () => withPhotoNamed('..\\a.jpg')],
])('%s is not a valid backup, and changes nothing', async (_, make) => {
  const old = await storeOldData();
  await expect(restore(await make())).rejects.toThrow('File is not a valid backup');
  expect(await everything()).toEqual(old);
});

test.each([
  [/not a zip file/, async () => Buffer.from('Dear diary')],
  [/not one that Calendar Notes made/, () => zipOf('a.txt', 'a')],
  [/Use “Import calendar”/, async () => Buffer.from(`\ufeff${CALENDAR}`)],
  [/Use “Import calendar”/, () => zipOf('Takeout/Work.ICS', CALENDAR)],
  [/“photos.a.jpg” is missing/, () => good({}, { photos: {} })],
  [/“photos.a.jpg” in it is damaged/, async () => flipByteOf(await good(), PHOTO)],
  [/“data.json” in it is damaged/, async () => flipByteOf(await good(), 'Sprint planning')],
  [/not allowed in “events.timeZone”/, () => withEvent({ timeZone: 'Mars/Olympus' })],
  [/times of “y”/, () => withEvent({ end: '2027-01-06T09:00:00+01:00' })],
  [/“reminders.eventId” names/, () => good({ reminders: [reminderRow('nowhere', 5)] })],
  [/twice in “events”/, () => withEvent({ id: 'x' })],
])('a refusal names its cause: %s', async (cause, make) => {
  await expect(inspect(await make())).rejects.toMatchObject({
    message: 'File is not a valid backup',
    detail: expect.stringMatching(cause),
  });
});

test('a schema-1 backup is upgraded before it is checked', async () => {
  const { recurrenceRule, meetingId, uid, ...event } = eventRow('Sync', '2027-01-06T10:00');
  const asSchema = (schemaVersion) =>
    backupZip({ events: [event] }, { manifest: { schemaVersion } });
  expect((await inspect(await asSchema(1))).data.events).toEqual([
    { ...event, recurrenceRule: null, meetingId: null, uid: null },
  ]);
  await expect(inspect(await asSchema(2))).rejects.toThrow('File is not a valid backup');
});

test('a newer schema is named as such, whatever its data looks like', async () => {
  const bytes = await good({ events: [{ shape: 'new' }] }, { manifest: { schemaVersion: 4 } });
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

test('whichever byte is damaged, the file is refused or gives the same data', async () => {
  const tables = { notes: [noteRow('n')], attachments: [photoRow('n', 'a.jpg')] };
  const bytes = await backupZip(tables, { photos: { 'a.jpg': PHOTO }, compression: 'DEFLATE' });
  const outcomes = new Set();
  for (let index = 0; index < bytes.length; index += 1) {
    const damaged = Buffer.from(bytes);
    damaged[index] ^= 0x10;
    const outcome = await inspect(damaged).then(
      async ({ data, photos }) => {
        expect([data, Buffer.from(await photos[0].entry.read())]).toMatchObject([tables, PHOTO]);
        return 'same';
      },
      (error) => error.message,
    );
    outcomes.add(outcome);
  }
  // A damaged size can also claim more than the limit.
  outcomes.delete('A backup can hold at most 256 MB of text');
  expect([...outcomes].sort()).toEqual(['File is not a valid backup', 'same']);
});

test('no read of a backup is much longer than its longest photo', async () => {
  const names = ['a', 'b', 'c', 'd'];
  const photos = Object.fromEntries(names.map((name) => [name, Buffer.alloc(200_000)]));
  const bytes = await good(
    { attachments: names.map((name) => photoRow('today', name)) },
    { photos },
  );
  const read = jest.fn(
    async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
  );
  await inspectBackup({ size: bytes.length, read }, quietly);
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(201_000);
});
