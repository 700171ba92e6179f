import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import * as calendar from '../../test/calendar';
import { eventRow, reminderRow } from '../../test/data/rows';
import { shown } from '../../test/edit';
import { system } from '../../test/fakes/notifeeNative';
import { answer, eventually, findField, findText, launch, press, quit } from '../../test/launch';
import { onAndroid } from '../../test/reminding';
import { settle, storeRows } from '../../test/store';
import { gridHeight, yOf } from '../features/calendar/timeline/utils/timelineGeometry';

const { begin, geometryOf, gesturesAround, hold, hours, pointAt, scrolledTo } = calendar;
// Each poll by role walks the whole screen, and on a busy machine leaves the app no time to work.
const find = findField;
const WEEK = geometryOf(7);
const DAY = geometryOf(1);
const sync = eventRow('Sync', '2027-01-12T09:00');
const down = (minutes) => ({ translationY: minutes * WEEK.minuteHeight });

async function open(events, view = 'week') {
  await storeRows({ events });
  launch(`/calendar/${view}/2027-01-12`);
  return find(new RegExp(`^${events[0].title}, `));
}

describe('dragging', () => {
  test('a held event moves across days in 15-minute steps, and its reminder follows', async () => {
    system.permission = 'granted';
    await storeRows({
      events: [{ ...sync, recurrence: 'weekly' }],
      reminders: [reminderRow('Sync', 0)],
    });
    launch('/calendar/week/2027-01-12');
    await find('Sync, 09:00 to 10:00');
    const finger = hold(pointAt(1, '09:20', WEEK)).move({
      translationX: WEEK.dayWidth,
      ...down(92),
    });
    expect(screen.getByText('Wed 13 Jan, 10:30 – 11:30')).toBeTruthy();
    finger.release();
    await answer('This event only');

    await find('Sync, 10:30 to 11:30');
    expect(await shown('2027-01-11', '2027-01-20')).toEqual([
      '2027-01-13 10:30 – 11:30 Sync',
      '2027-01-19 09:00 – 10:00 Sync',
    ]);
    const firstAlarm = () =>
      Math.min(...[...system.triggers.values()].map((row) => row.trigger.timestamp));
    await eventually(() => expect(firstAlarm()).toBe(Date.parse('2027-01-13T10:30+01:00')));
  });

  test('a drag into the hour that the clocks skip names the time that it saves', async () => {
    await storeRows({ events: [eventRow('Shift', '2027-03-28T06:00')] });
    launch('/calendar/day/2027-03-28');
    await find('Shift, 06:00 to 07:00');
    const finger = hold(pointAt(0, '06:20', DAY)).move(down(-210));
    expect(screen.getByText('Sun 28 Mar, 03:30 – 04:30')).toBeTruthy();
    finger.release();
    expect(await find('Shift, 03:30 to 04:30')).toBeTruthy();
  });

  test('a move can be undone', async () => {
    await open([sync]);
    hold(pointAt(1, '09:20', WEEK))
      .move(down(60))
      .release();
    await find('Sync, 10:00 to 11:00');
    await press('Undo');
    expect(await find('Sync, 09:00 to 10:00')).toBeTruthy();
  });

  test.each([
    ['a slip of a few pixels', { translationY: 11 }, State.END],
    ['a drag that the system takes away', down(60), State.CANCELLED],
  ])('%s moves nothing', async (_, movement, ending) => {
    await open([sync]);
    hold(pointAt(1, '09:20', WEEK))
      .move(movement)
      .release(ending);
    await settle();
    expect(await shown('2027-01-12', '2027-01-12')).toEqual(['2027-01-12 09:00 – 10:00 Sync']);
  });

  test('at the top edge the hours scroll, and the event goes with them', async () => {
    await open([sync]);
    const timers = jest.spyOn(global, 'setInterval').mockImplementationOnce(() => {});
    const finger = hold(pointAt(1, '09:20', WEEK)).move(down(-40));
    const [tick] = timers.mock.lastCall;
    timers.mockRestore();
    act(() => Array.from({ length: 60 }, tick));
    expect(screen.getByText('Tue 12 Jan, 00:00 – 01:00')).toBeTruthy();
    expect(scrolledTo()).toBe(0);
    finger.release();
    expect(await find('Sync, 00:00 to 01:00')).toBeTruthy();
  });

  test('a hold at the end of a block resizes it, down to a quarter of an hour', async () => {
    await open([sync]);
    const finger = hold(pointAt(1, '09:57', WEEK)).move(down(30));
    expect(screen.getByText('Tue 12 Jan, 09:00 – 10:30')).toBeTruthy();
    finger.move(down(-70)).release();
    expect(await find('Sync, 09:00 to 09:15')).toBeTruthy();
  });

  test('a block that is held and let go has a handle, until a tap elsewhere', async () => {
    await open([sync]);
    const findHandle = () => eventually(() => screen.getByTestId('resize-handle'));
    hold(pointAt(1, '09:20', WEEK)).release();
    begin(gesturesAround(await findHandle())[0])
      .move(down(45))
      .release();
    await find('Sync, 09:00 to 10:45');

    hold(pointAt(1, '09:20', WEEK)).release();
    await findHandle();
    await press('Add an event on Friday 15 January 2027');
    expect([screen.queryByTestId('resize-handle'), screen.queryByLabelText('Title')]).toEqual([
      null,
      null,
    ]);
  });

  test('an all-day bar moves by days', async () => {
    const bar = await open([eventRow('Fair', '2027-01-12', { end: '2027-01-13' })]);
    const finger = begin(gesturesAround(bar)[0], { x: pointAt(2, '00:00', WEEK).x, y: 10 });
    finger.move({ translationX: 2 * WEEK.dayWidth, translationY: 80 });
    expect(screen.getByText('Thu 14 Jan')).toBeTruthy();
    finger.release();
    expect(await find('Fair, all day, Thu 14 Jan to Fri 15 Jan')).toBeTruthy();
  });
});

describe('slots', () => {
  test('a tap or a hold on one starts an event at that time', async () => {
    await open([sync], 'day');
    const slots = await find('Add an event on Tuesday 12 January 2027');
    fireEvent.press(slots, { nativeEvent: { locationY: (14 * 60 + 40) * DAY.minuteHeight } });
    await find('Start time, 14:30');
    await press('Close');
    await find(/^Sync/);
    hold(pointAt(0, '12:10', DAY))
      .move(down(15))
      .release();
    expect(await find('Start time, 12:15')).toBeTruthy();
  });

  test('an hour label is none, and neither is a day past 2100', async () => {
    launch('/calendar/week/2100-12-31');
    await find('Add an event on Friday 31 December 2100');
    expect(screen.queryAllByLabelText(/2101$/)).toEqual([]);
    for (const point of [{ x: 10, y: 700 }, pointAt(5, '09:00', WEEK)]) hold(point).release();
    await settle();
    expect(screen.queryByLabelText('Title')).toBeNull();

    hold(pointAt(4, '09:00', WEEK)).move({ translationX: 2 * WEEK.dayWidth });
    expect(screen.getByText('Fri 31 Dec, 09:00 – 10:00')).toBeTruthy();
  });
});

describe('a pinch', () => {
  const tall = geometryOf(7, 120);

  test('changes the height of an hour around the fingers, and the next launch has it', async () => {
    const heightIn = ({ minuteHeight }) => ({ height: 60 * minuteHeight - 1 });
    expect(await open([sync])).toHaveStyle(heightIn(WEEK));
    const screenY = yOf(600, WEEK) - scrolledTo();

    const fingers = calendar.pinch(yOf(600, WEEK)).move({ scale: 2 });
    expect(await find(/^Sync/)).toHaveStyle(heightIn(tall));
    expect(yOf(600, tall) - scrolledTo()).toBeCloseTo(screenY);
    fingers.release();

    await quit();
    launch('/calendar/day/2027-01-12');
    await eventually(() => expect(screen.getByLabelText(/^Sync/)).toHaveStyle(heightIn(tall)));
  });

  test.each([State.END, State.CANCELLED])('stops the scrolling until it ends (%d)', async (end) => {
    await open([sync]);
    const fingers = calendar.pinch(yOf(600, WEEK)).move({ scale: 1.2 });
    expect(hours().props.scrollEnabled).toBe(false);
    fingers.release(end);
    expect(hours().props.scrollEnabled).toBe(true);
  });

  onAndroid('is not cancelled by the scroll that its first finger began', async () => {
    await open([sync]);
    const [scroll] = gesturesAround(hours());
    const [, pinch] = gesturesAround(await find(/^Sync/));
    expect(scroll.handlerName).toBe('NativeViewGestureHandler');
    expect(scroll.config.simultaneousWith).toEqual([pinch.handlerTag]);
  });

  test("near the day's end has room before it scrolls, and ignores a late report", async () => {
    await open([eventRow('Film', '2027-01-12T22:00')]);
    const before = scrolledTo();
    const fingers = calendar.pinch(yOf(1380, WEEK));
    const room = hours().props.contentContainerStyle.minHeight;
    fingers.move({ scale: 1.5 });
    calendar.scrollHoursTo(before);
    fingers.move({ scale: 2 });
    expect(yOf(1380, tall) - scrolledTo()).toBeCloseTo(yOf(1380, WEEK) - before);
    expect(room).toBeGreaterThan(gridHeight(tall));
  });
});

test('folded all-day events count under their own day, and the day view shows more', async () => {
  const on = (day, titles) => [...titles].map((title) => eventRow(title, day));
  await open([
    ...on('2027-01-12', 'ABCD'),
    ...on('2027-01-14', 'EFGHI'),
    ...on('2027-01-15', 'JKL'),
  ]);
  const bars = () =>
    screen.getAllByLabelText(/, all day$/).map(({ props }) => props['aria-label'][0]);
  expect(bars().join('')).toBe('ABEFJKL');
  await find('+3 all-day events on Thursday 14 January 2027');
  await press('+2 all-day events on Tuesday 12 January 2027');
  expect(bars()).toHaveLength(12);
  await press('Show fewer all-day events');
  await press('Thursday 14 January 2027');
  await eventually(() => expect(bars().join('')).toBe('EFGHI'));
});

test('events with no room of their own are one tap away', async () => {
  await open([...'ABCDE'].map((title) => eventRow(title, '2027-01-12T09:00')));
  await press('4 more events');
  await press('E, 09:00 to 10:00');
  expect(await findText('Edit')).toBeTruthy();
});
