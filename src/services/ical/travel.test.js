import { importText, shownDates, storedEvents } from '../../../test/calendarFile';
import { vcalendar, vevent, vtimezone } from '../../../test/data/calendarText';
import { remove } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storeRows } from '../../../test/store';

// Each file is first imported in Berlin.

const sync = (start, ...lines) =>
  vevent('UID:sync', 'SUMMARY:Sync', `DTSTART${start}`, 'DURATION:PT1H', ...lines);
const WEEKLY = 'RRULE:FREQ=WEEKLY';
const starts = async () => (await shownDates('2027-01-01', '2027-01-31')).map(({ start }) => start);

describe.each([
  ['an event with no zone', 'America/New_York', vcalendar(sync(':20270111T090000'))],
  [
    'a series with no zone, and dates in UTC',
    'America/New_York',
    vcalendar(
      sync(':20270111T090000', `${WEEKLY};UNTIL=20270201T080000Z`, 'EXDATE:20270118T080000Z'),
      sync(':20270126T150000', 'RECURRENCE-ID:20270125T090000'),
    ),
  ],
  [
    'extra dates in UTC',
    'Asia/Tokyo',
    vcalendar(sync(':20270111T190000Z', 'RDATE:20270113T190000Z')),
  ],
  [
    'a series from Fossify',
    'Asia/Tokyo',
    vcalendar(sync(':20270111T190000Z', `${WEEKLY};BYDAY=MO`)).replace('Tests', 'Fossify'),
  ],
  [
    'a whole day between local midnights',
    'America/New_York',
    vcalendar(
      vevent(
        'UID:day',
        'DTSTART:20270110T230000Z',
        'DTEND:20270111T230000Z',
        'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      ),
    ),
  ],
  [
    'a zone that is known only by its offsets',
    'Europe/Paris',
    vcalendar(
      vtimezone('Custom', ['+0100', 10, '-1SU', '03'], ['+0200', 3, '-1SU', '02']),
      sync(';TZID=Custom:20270111T090000', WEEKLY),
    ),
  ],
])('%s stays as it is in %s', (_, zone, file) => {
  test.each(['remembered', 'forgotten'])('when the first import is %s', async (memory) => {
    await importText(file);
    const before = await storedEvents();
    if (memory === 'forgotten') await storeRows(before);
    device.zone = zone;
    expect(await importText(file)).toMatchObject({ counts: { unchanged: 1 }, conflicts: [] });
    expect(await storedEvents()).toEqual(before);
  });
});

test.each([
  ['with no zone', ':20270111T100000', '2027-01-11T04:00:00-05:00'],
  ['with a zone', ';TZID=America/New_York:20270111T090000', '2027-01-11T09:00:00-05:00'],
])('a new time %s still arrives', async (_, start, shown) => {
  await importText(vcalendar(sync(':20270111T090000')));
  device.zone = 'America/New_York';
  await importText(vcalendar(sync(start)));
  expect(await starts()).toEqual([shown]);
});

test('an event that was deleted comes back in the zone that the device has now', async () => {
  const file = vcalendar(sync(':20270111T090000'));
  await importText(file);
  await remove((await storedEvents()).events[0].id, '2027-01-11', 'all');
  device.zone = 'America/New_York';
  await importText(file, { restores: true });
  expect(await starts()).toEqual(['2027-01-11T09:00:00-05:00']);
});
