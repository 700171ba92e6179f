import { exportText, importText, storedEvents } from '../../../test/calendarFile';
import { vcalendar, vevent } from '../../../test/data/calendarText';
import { noteRow } from '../../../test/data/rows';
import { edit } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows, storedRows } from '../../../test/store';
import { january } from '../../../test/weeklySync';
import { loadOpenActions } from '../actions';
import { readClock } from '../clock';
import { linkNote } from '../notes/links';
import { targetOf } from '../occurrences/find';
import { loadOccurrences } from '../occurrences/load';

const part = (suffix, start, lastDay) =>
  vevent(
    `UID:sync${suffix}@google.com`,
    'SUMMARY:Sync',
    `DTSTART:202701${start}00`,
    'DURATION:PT1H',
    'ATTENDEE:mailto:me@example.com',
    `RRULE:FREQ=WEEKLY${lastDay ? `;UNTIL=202701${lastDay}` : ''}`,
  );
const FIRST = part('', '04T0900', '10');
const second = (lastDay) => part('_R20270111T080000', '11T1000', lastDay);
const THIRD = part('_R20270118T090000', '18T1100');
const DATES = [
  '2027-01-04 09:00 – 10:00 Sync',
  '2027-01-11 10:00 – 11:00 Sync',
  '2027-01-18 11:00 – 12:00 Sync',
  '2027-01-25 11:00 – 12:00 Sync',
];

const targetOn = async (day) => targetOf((await loadOccurrences(day, day, device.zone))[0]);

test.each([
  ['from its start', [part('', '04T0900')], [FIRST, second('17'), THIRD]],
  ['from a later part on', [second()], [second('17'), THIRD]],
  ['whole and by its later part', [part('', '04T0900'), second()], [FIRST]],
])('a meeting known %s keeps its minutes when Google splits it', async (_, before, after) => {
  await storeRows({ notes: [noteRow('minutes', { body: '- [ ] Call Bob' })] });
  await importText(vcalendar(...before));
  await linkNote('minutes', await targetOn('2027-01-18'));

  expect(await importText(vcalendar(...after))).toMatchObject({
    count: 1,
    counts: { new: 0 },
    changed: [{ reason: 'guests', items: [{ title: 'Sync' }] }],
  });
  const { actions } = await loadOpenActions(await targetOn('2027-01-25'), 5, readClock());
  expect(actions).toMatchObject([{ day: '2027-01-18', words: 'Call Bob' }]);
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'parts that come one by one in the order %s add up, and then double nothing',
  async (order) => {
    const parts = [FIRST, second('17'), THIRD];
    for (const place of order) await importText(vcalendar(parts[place]));
    expect(await january()).toEqual(DATES);
    const before = await storedEvents();
    for (const file of [vcalendar(...parts), await exportText()]) await importText(file);
    expect(await storedEvents()).toEqual(before);
  },
);

test('a part that Google has since written over goes', async () => {
  await importText(vcalendar(FIRST, second('17'), THIRD));
  await importText(vcalendar(FIRST, second()));
  expect(await january()).toEqual(DATES.map((date) => date.replace('11:00 – 12', '10:00 – 11')));
});

test('a new part takes the reminder of the latest one', async () => {
  await importText(vcalendar(FIRST, second()));
  const { eventId, day } = await targetOn('2027-01-11');
  await edit(eventId, day, 'following', { reminderOffsets: [30] });
  await importText(vcalendar(FIRST, second('17'), THIRD));
  expect((await storedRows()).reminders).toContainEqual(
    expect.objectContaining({ eventId: (await targetOn('2027-01-25')).eventId, offsetMinutes: 30 }),
  );
});
