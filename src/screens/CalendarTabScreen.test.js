import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import PagerView from 'react-native-pager-view';
import { eventRow, reminderRow } from '../../test/data/rows';
import { shown } from '../../test/edit';
import { system } from '../../test/fakes/notifeeNative';
import { answer, eventually, find, launch, press } from '../../test/launch';
import { storeRows } from '../../test/store';
import { measureTimeline } from '../features/calendar/utils/timelineGeometry';
import { MAX_APP_WIDTH } from '../constants/layout';
import { read } from '../services/db/connection';

const walk = eventRow('Walk', '2020-01-01T09:00', { recurrence: 'daily' });

const pager = () => screen.UNSAFE_getByType(PagerView);
const pages = () =>
  pager().findAll(
    ({ type, props }) => type === 'View' && 'aria-hidden' in props && props.collapsable === false,
  );

// The month is paged past the end of the pager's run of pages, where it starts a new one.
test.each([
  ['month', 62, /, 1 event$/],
  ['week', 4, /^Walk, /],
  ['day', 4, /^Walk, /],
])('a swipe in the %s view never shows a blank page', async (view, swipes, content) => {
  await storeRows({ events: [walk] });
  launch(`/calendar/${view}/2027-01-06`);
  const isFilled = (position) =>
    within(pages()[position]).queryAllByLabelText(content, { includeHiddenElements: true }).length >
    0;
  const current = () => pages().findIndex(({ props }) => !props['aria-hidden']);

  for (let swipe = 0; swipe < swipes; swipe += 1) {
    await eventually(() =>
      expect([-1, 1].map((step) => isFilled(current() + step))).toEqual([true, true]),
    );
    const { onPageSelected } = pager().props;
    act(() => onPageSelected({ nativeEvent: { position: current() + 1 } }));
    // With no wait: the page that arrives, and the one that a second quick swipe would show.
    expect(isFilled(current())).toBe(true);
    expect(pages()[current() + 1].children.length).toBeGreaterThan(0);
  }
  const last = { month: /March 2032/, week: /February 2027/, day: /January 2027/ }[view];
  expect(await find(new RegExp(`${last.source}.*choose month`))).toBeTruthy();
});

test('the neighbours wait for the first page to be read, unless a swipe starts', async () => {
  await storeRows({ events: [walk] });
  launch('/calendar/month/2027-01-06');
  await find('Wednesday 6 January 2027, 1 event');
  let endStall;
  read(() => new Promise((resolve) => (endStall = resolve)));
  await press('Week', 'tab');
  const drawnCount = () => pages().filter(({ children }) => children.length > 0).length;

  const beforeSwipe = drawnCount();
  await act(async () =>
    pager().props.onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'dragging' } }),
  );
  const duringSwipe = drawnCount();
  await act(async () => endStall());
  expect([beforeSwipe, duringSwipe]).toEqual([1, 5]);
});

test('a held event moves across days in 15-minute steps, and its reminder follows', async () => {
  system.permission = 'granted';
  await storeRows({
    events: [eventRow('Sync', '2027-01-12T09:00', { recurrence: 'weekly' })],
    reminders: [reminderRow('Sync', 0)],
  });
  launch('/calendar/week/2027-01-12');
  await find('Sync, 09:00 to 10:00');
  const page = pages().find(({ props }) => !props['aria-hidden']);
  const { gutter, dayWidth, minuteHeight } = measureTimeline(MAX_APP_WIDTH, 7, 2);
  const point = { x: gutter + 1.5 * dayWidth, y: 9.5 * 60 * minuteHeight };
  const moved = { ...point, translationX: dayWidth, translationY: 92 * minuteHeight };
  act(() =>
    fireGestureHandler(page.findByType(GestureDetector).props.gesture, [
      point,
      point,
      moved,
      moved,
    ]),
  );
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

test('a tap on an empty slot starts an event at that time', async () => {
  launch('/calendar/day/2027-01-12');
  const slots = await find('Add an event on Tuesday 12 January 2027');
  const { minuteHeight } = measureTimeline(MAX_APP_WIDTH, 1, 2);
  fireEvent(slots, 'pressIn', { nativeEvent: { locationY: (14 * 60 + 40) * minuteHeight } });
  fireEvent.press(slots);
  expect(await find('Start time, 14:30')).toBeTruthy();
});

test('the strip folds its third bar, and opens', async () => {
  await storeRows({ events: ['A', 'B', 'C'].map((title) => eventRow(title, '2027-01-12')) });
  launch('/calendar/week/2027-01-12');
  await find('B, all day');
  expect(screen.queryByLabelText('C, all day')).toBeNull();
  await press('+1 all-day event');
  expect(await find('C, all day')).toBeTruthy();
});
