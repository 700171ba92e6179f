import { backupZip } from '../../../test/data/backupZip';
import { noteRow } from '../../../test/data/rows';
import { inspect } from '../../../test/pickBackup';

const expectRefusal = async (tables, name) =>
  expect(inspect(await backupZip(tables))).rejects.toMatchObject({
    detail: expect.stringContaining(name),
  });

test.each(['2027-13-45', '2027-01-00', '2027-02-30'])('a timestamp on %s is refused', (day) =>
  expectRefusal({ notes: [noteRow('n', { createdAt: `${day}T00:00:00Z` })] }, 'notes.createdAt'),
);

test.each([
  { start: 'soon' },
  { timeZone: undefined },
  { recurrenceRule: { byDay: ['XX'] } },
  { dates: { '2027-01-11': { tagIds: 'one' } } },
])('a remembered part with %j is refused', async (fields) => {
  const withPart = (part) => ({
    importedMeetings: [
      {
        meetingId: 'm',
        isOwnExport: false,
        uid: 'm',
        sourceId: null,
        sequences: {},
        parts: [part],
      },
    ],
  });
  const sound = { allDay: true, start: '2027-01-04', end: '2027-01-04', timeZone: 'UTC' };
  await inspect(await backupZip(withPart(sound)));
  await expectRefusal(withPart({ ...sound, ...fields }), 'importedMeetings.parts');
});
