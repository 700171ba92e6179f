import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { eventRow, noteRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import { addEventAt, eventually, find, findText, launch, press } from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import { tickClock } from '../store/clockStore';

const list = () => screen.UNSAFE_getByType(FlatList);
const nameOf = ({ kind, day, occurrence, action }) =>
  occurrence?.title ?? action?.words ?? (kind === 'heading' ? day.slice(5) : kind);
const listed = () => list().props.data.map(nameOf);
const expectListed = (rows) => eventually(() => expect(listed()).toEqual(rows));

const meetingsAt = (...hours) =>
  hours.map((hour) => eventRow(`At ${hour}`, `2027-01-06T${hour}:00`));

function setClock(time) {
  device.now = Date.parse(`2027-01-06T${time}+01:00`);
  act(tickClock);
}

const scrollTo = (y) => fireEvent.scroll(list(), { nativeEvent: { contentOffset: { y } } });

describe('finished events', () => {
  beforeEach(() => storeRows({ events: meetingsAt('09', '11', '14', '16') }));

  test('fold by the clock, and not by the time of an event that was saved', async () => {
    setClock('07:00');
    await addEventAt(19 * 60, 'Dinner');
    await expectListed(['01-06', 'At 09', 'At 11', 'At 14', 'At 16', 'Dinner']);
    setClock('14:10');
    await find('At 14, 14:00 to 15:00, Now');
    expect(listed()).toEqual(['01-06', 'At 14', 'At 16', 'Dinner']);
    setClock('20:00');
    await press('5 earlier events');
    expect(listed()).toHaveLength(6);
  });

  test('leave out one that was saved after its end', async () => {
    setClock('13:00');
    await addEventAt(8 * 60, 'Run');
    await expectListed(['01-06', 'Run', 'At 14', 'At 16']);
    expect(await find('2 earlier events')).toBeTruthy();
  });
});

test('an event saved at the end of a full day is scrolled into view', async () => {
  const events = Array.from({ length: 30 }, (_, index) => eventRow(`${index}`, '2027-01-06T15:00'));
  await storeRows({ events });
  await addEventAt(19 * 60, 'Dinner');
  await eventually(() => expect(listed().at(-1)).toBe('Dinner'));
  const { scrollTo } = list().instance.getNativeScrollRef();
  await eventually(() => expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(500));
});

test('a return to the app within the minute draws no row again', async () => {
  await storeRows({ events: meetingsAt('14') });
  launch('/calendar/month/2027-01-06');
  await findText('Nothing else in the year that follows.');
  const { renderItem } = list().props;
  setClock('12:00:40');
  expect(list().props.renderItem).toBe(renderItem);
  setClock('12:01:00');
  expect(list().props.renderItem).not.toBe(renderItem);
});

test('each day of a trip has its row, and the list runs on over empty months to its end', async () => {
  const events = [
    eventRow('Trip', '2027-01-30', { end: '2027-02-01' }),
    eventRow('Wedding', '2027-09-04T14:00'),
  ];
  await storeRows({ events });
  launch('/calendar/month/2027-01-08');
  await findText('Nothing else in the year that follows.');
  expect(listed().join(' ')).toBe('01-08 empty 01-30 Trip 01-31 Trip 02-01 Trip 09-04 Wedding');
  expect(screen.queryByText('Import a calendar')).toBeNull();
});

test('a term comes last on the selected day, and is otherwise listed where it starts and ends', async () => {
  const events = [
    eventRow('Spring', '2027-01-04', { end: '2027-03-26' }),
    eventRow('Summer', '2027-04-12', { end: '2027-07-16' }),
    eventRow('Lease', '2020-01-01', { end: '2099-12-31' }),
    eventRow('Swim', '2027-01-08T16:00', { recurrence: 'weekly', recurrenceUntil: '2027-01-15' }),
  ];
  await storeRows({ events });
  launch('/calendar/month/2027-01-08');
  await findText('Nothing else in the year that follows.');
  expect(listed().join(' ')).toBe(
    '01-08 Swim Lease Spring 01-15 Swim 03-26 Spring 04-12 Summer 07-16 Summer',
  );
});

test('the list ends with the year 2100', async () => {
  await storeRows({ events: [eventRow('Walk', '2027-01-01T09:00', { recurrence: 'daily' })] });
  launch('/calendar/month/2100-12-31');
  await findText('Nothing else in the year that follows.');
  expect(listed()).toEqual(['12-31', 'Walk']);
});

test('scrolling adds the following months, under headings that stay', async () => {
  await storeRows({ events: [eventRow('Walk', '2027-01-01T18:00', { recurrence: 'daily' })] });
  launch('/calendar/month/2027-01-06');
  await find('Thursday 7 January', 'heading');
  expect(listed()).not.toContain('01-31');
  scrollTo(3000);
  await eventually(() => expect(listed()).toContain('03-10'));
  const { data, stickyHeaderIndices } = list().props;
  expect(stickyHeaderIndices.map((index) => data[index - 1])).toEqual(
    data.filter(({ kind }) => kind === 'heading'),
  );
});

test.each([
  [
    '/calendar/month/2027-01-04',
    [
      'from 22:00ShiftUntil Wed 6 Jan, 06:00',
      'All dayShiftMon 4 Jan – Wed 6 Jan',
      'until 06:00ShiftSince Mon 4 Jan, 22:00',
    ],
  ],
  ['/notes', ['until 06:00ShiftSince Mon 4 Jan, 22:00']],
])("a row at %s gives its own day's part of a shift", async (path, texts) => {
  await storeRows({ events: [eventRow('Shift', '2027-01-04T22:00', { minutes: 32 * 60 })] });
  launch(path);
  const rows = await eventually(() =>
    screen.getAllByLabelText('Shift, 22:00 to 06:00, Mon 4 Jan to Wed 6 Jan'),
  );
  expect(rows).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(rows[index]).toHaveTextContent(text));
});

test('a due action is listed on its day, ticks in its note, and counts as no event', async () => {
  const body =
    '- [ ] Send the scorecard due:2027-01-08\n- [ ] Renew due:2027-04-01\n- [ ] Some day';
  await storeRows({ events: meetingsAt('16'), notes: [noteRow('Interview', { body })] });
  launch('/calendar/month/2027-01-06');
  await expectListed(['01-06', 'At 16', '01-08', 'Send the scorecard', '04-01', 'Renew']);
  expect((await find('Friday 8 January 2027, 0 events')).children).toHaveLength(1);
  await press('Send the scorecard', 'checkbox');
  await eventually(() =>
    screen.getByRole('checkbox', { name: 'Send the scorecard', checked: true }),
  );
  expect((await storedRows()).notes[0].body).toBe(body.replace('[ ]', '[x]'));
});
