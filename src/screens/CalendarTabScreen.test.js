import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pages, swipe, touch } from '../../test/calendar';
import { MEETING_WEEK } from '../../test/data/meetingWeek';
import { eventRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import { eventually, find, findText, launch, press } from '../../test/launch';
import { settle, storeRows } from '../../test/store';
import { queryClient } from '../hooks/queries/client';
import { read } from '../services/db/connection';
import { tickClock } from '../store/clockStore';

const walk = eventRow('Walk', '2020-01-01T09:00', { recurrence: 'daily' });
const drawnCount = () => pages().filter(({ children }) => children.length > 0).length;
const findHeading = (name) => find(name, 'heading');

describe('paging', () => {
  // The month is paged past the end of the pager's run of pages, where it starts a new one.
  test.each([
    ['month', 13, /, 1 event$/, /^February 2028/],
    ['week', 4, /^Walk, /, /^February 2027/],
    ['day', 4, /^Walk, /, /^January 2027/],
  ])('a swipe in the %s view never shows a blank page', async (view, swipes, content, title) => {
    await storeRows({ events: [walk] });
    launch(`/calendar/${view}/2027-01-06`);
    await eventually(() => screen.getAllByLabelText(content));
    for (let count = 0; count < swipes; count += 1) {
      await act(settle);
      expect(swipe(1)).toContainEqual(expect.stringMatching(content));
    }
    expect(await find(title)).toBeTruthy();
  });

  test('a swipe that does not wait for the one before finds its week filled', async () => {
    await storeRows({ events: [walk] });
    launch('/calendar/day/2027-01-04');
    await find('Walk, 09:00 to 10:00');
    for (const step of [1, 1, 1]) expect(swipe(step)).toContain('Walk, 09:00 to 10:00');
  });

  test('the week needs no read after the month, and draws no other page', async () => {
    await storeRows({ events: [walk] });
    launch('/calendar/month/2027-01-06');
    await find('Wednesday 6 January 2027, 1 event');
    let endStall;
    read(() => new Promise((resolve) => (endStall = resolve)));
    fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
    const first = [drawnCount(), screen.getAllByLabelText('Walk, 09:00 to 10:00').length];
    await eventually(() => endStall());
    expect(first).toEqual([1, 7]);
  });

  test.each([
    ['Next month', 'Wednesday 31 March'],
    ['Previous month', 'Sunday 31 January'],
  ])('from 31 January through February, "%s" selects %s', async (button, selected) => {
    launch('/calendar/month/2027-01-31');
    await press('Next month');
    await findHeading('Sunday 28 February');
    await press(button);
    expect(await findHeading(selected)).toBeTruthy();
  });

  test('only the months nearby stay in memory', async () => {
    launch('/calendar/month/2027-01-06');
    await findHeading('Wednesday 6 January');
    for (let count = 0; count < 5; count += 1) swipe(1);
    await findHeading('Sunday 6 June');
    expect(queryClient.getQueriesData({ queryKey: ['events', 'month'] })).toHaveLength(5);
  });

  test('the week over New Year names both years', async () => {
    launch('/calendar/week/2026-12-30');
    expect(await findText('Dec 2026 – Jan 2027')).toBeTruthy();
  });

  test.each([
    ['2027-01-06', 'Thursday 7 January 2027'],
    ['2027-01-20', 'Wednesday 20 January 2027'],
  ])('left on %s overnight, the calendar and its + are on %s', async (day, shown) => {
    launch(`/calendar/day/${day}`);
    await find(/^Add an event on/);
    device.now = Date.parse('2027-01-07T07:00+01:00');
    act(tickClock);
    await find(`Add an event on ${shown}`);
    await press('New event');
    expect(await find(new RegExp(`^Start date, .* ${shown.split(' ')[1]} Jan`))).toBeTruthy();
  });
});

describe('the place', () => {
  test('is what the + reads, straight after a page turn', async () => {
    launch('/calendar/month/2027-01-20');
    fireEvent.press(await find('Next month'));
    fireEvent.press(screen.getByLabelText('New event'));
    expect(await find(/^Start date, Sat 20 Feb/)).toBeTruthy();
  });

  test('follows the same address a second time', async () => {
    Linking.addEventListener.mockClear();
    launch('/calendar/day/2027-03-15');
    await press('Next day');
    await find('Add an event on Tuesday 16 March 2027');
    const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
    const url = 'calendarnotes://calendar/day/2027-03-15';
    act(() => listeners.forEach((listener) => listener({ url })));
    expect(await find('Add an event on Monday 15 March 2027')).toBeTruthy();
  });

  test.each(['/calendar', '/calendar/year/2027-02-30'])('is this month at %s', async (path) => {
    launch(path);
    expect(await findHeading('Wednesday 6 January')).toBeTruthy();
  });
});

describe('a cell', () => {
  const findCell = () => {
    launch('/calendar/month/2027-01-06');
    return find('Tuesday 12 January 2027, 0 events');
  };
  const findDayView = () => find('Add an event on Tuesday 12 January 2027');

  test('dims under a finger, and opens its day when that lifts', async () => {
    const cell = await findCell();
    const finger = touch(cell);
    expect(cell).toHaveStyle({ opacity: 0.7 });
    finger.lift();
    expect(await findDayView()).toBeTruthy();
  });

  test('lets go of a finger that slides away', async () => {
    const cell = await findCell();
    const finger = touch(cell, { timestamp: 5000 });
    finger.slideTo(340);
    expect(cell).not.toHaveStyle({ opacity: 0.7 });
    finger.lift();
    expect(screen.queryByLabelText(/^Add an event/)).toBeNull();
  });

  test('tapped twice does not press what the first tap uncovered', async () => {
    touch(await findCell(), { timestamp: 10_000 }).lift();
    const slots = await findDayView();
    touch(slots, { timestamp: 10_200, locationY: 700 }).lift();
    expect(screen.queryByLabelText('Title')).toBeNull();
    touch(slots, { timestamp: 11_000, locationY: 700 }).lift();
    expect(await find(/^Start time/)).toBeTruthy();
  });

  test.each(['click', 'accessibilityTap'])('answers the %s of a screen reader', async (name) => {
    fireEvent(await findCell(), name, { nativeEvent: {}, stopPropagation() {} });
    expect(await findDayView()).toBeTruthy();
  });
});

describe('true times', () => {
  test.each([
    [24, 'Tue 08:00 – Wed 08:00'],
    [50, 'Tue 08:00 – Thu 10:00'],
  ])('a shift of %d hours reads "%s" on each of its days', async (length, times) => {
    await storeRows({ events: [eventRow('Shift', '2027-01-05T08:00', { minutes: length * 60 })] });
    launch('/calendar/day/2027-01-05');
    expect(await find(/^Shift, 08:00/)).toHaveTextContent(`Shift ${times}`);
    await press('Next day');
    expect(await find(/^Shift, 08:00/)).toHaveTextContent(`Shift ${times}`);
    expect(screen.queryByText('All day', { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ['month', '2:00 PM 2:30 PM1:1 with Marcus'],
    ['day', '1:1 with Marcus 2:00 PM – 2:30 PM'],
  ])('the %s view follows a change to the 12-hour clock', async (view, text) => {
    await storeRows({ ...MEETING_WEEK, events: MEETING_WEEK.events.slice(12, 18) });
    launch(`/calendar/${view}/2027-01-06`);
    await find('1:1 with Marcus, 14:00 to 14:30');
    device.is24Hour = false;
    act(tickClock);
    expect(await find('1:1 with Marcus, 2:00 PM to 2:30 PM')).toHaveTextContent(text);
    expect(screen.queryByText(/14:00/, { includeHiddenElements: true })).toBeNull();
  });
});

test("the day view's week strip has the dots of its days", async () => {
  await storeRows({ events: [eventRow('Dentist', '2027-01-08T09:00')] });
  launch('/calendar/day/2027-01-06');
  const [, dot] = (await find('Friday 8 January 2027, 1 event')).children;
  expect(dot.props.style).toContainEqual({ backgroundColor: '#9CA3AF' });
});
