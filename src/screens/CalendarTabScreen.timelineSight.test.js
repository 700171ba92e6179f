import { screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import {
  currentPage,
  geometryOf,
  hours,
  scrolledTo,
  scrollHoursTo,
  swipe,
} from '../../test/calendar';
import { MEETING_WEEK } from '../../test/data/meetingWeek';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import { eventually, findField as find, launch, press } from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import { NO_CATEGORY_COLOR } from '../constants/colors';
import * as layout from '../features/calendar/timeline/utils/layoutBlocks';
import { minuteOf, yOf } from '../features/calendar/timeline/utils/timelineGeometry';
import { saveHiddenCategories } from '../services/calendarFilter';
import { listDays } from '../utils/days';

const [WEEK, DAY] = [geometryOf(7), geometryOf(1)];
const HIDDEN = { includeHiddenElements: true };
const topMinute = (geometry = WEEK) => Math.round(minuteOf(scrolledTo(), geometry));
const styleOf = ({ props }) => StyleSheet.flatten(props.style);

async function open(events, view = 'week', tables) {
  await storeRows({ events, ...tables });
  launch(`/calendar/${view}/2027-01-12`);
  return find(new RegExp(`^${events[0].title}, `));
}

describe('opening', () => {
  beforeAll(() => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, height: 844 } });
  });

  test("today's week opens at now and the next event, though the evenings hold more", async () => {
    device.now = Date.parse('2027-01-12T13:40+01:00');
    const evenings = ['13', '14', '15'].flatMap((date) =>
      ['16:00', '19:00', '22:00'].map((time) => eventRow(date + time, `2027-01-${date}T${time}`)),
    );
    await open([eventRow('Sync', '2027-01-12T14:00'), ...evenings]);
    expect(topMinute()).toBe(13 * 60 + 20);
  });

  test('another week opens at its meetings, and Today goes to now', async () => {
    device.now = Date.parse('2027-01-12T23:00+01:00');
    await storeRows(MEETING_WEEK);
    launch('/calendar/week/2027-01-06');
    await eventually(() => screen.getAllByLabelText(/^Team standup/));
    expect(topMinute()).toBe(8 * 60 + 40);
    await press('Today');
    expect(topMinute()).toBeGreaterThan(10 * 60);
  });

  test('an address with a minute opens there', async () => {
    await storeRows({ events: [eventRow('Sync', '2027-01-12T09:00')] });
    launch('/calendar/day/2027-01-12?minute=240');
    await find(/^Sync/);
    expect(topMinute(DAY)).toBeLessThan(240);
  });
});

describe('the edges', () => {
  const earlyAndLate = [
    eventRow('Run', '2027-01-12T05:00'),
    eventRow('Swim', '2027-01-13T05:00'),
    ...['22:00', '23:00'].map((time) => eventRow(time, `2027-01-14T${time}`)),
  ];

  test('events out of sight are counted, and a tap goes to them', async () => {
    await open(earlyAndLate);
    await press('2 later events');
    scrollHoursTo(scrolledTo());
    expect(screen.queryByLabelText(/later event/)).toBeNull();
    expect(await find('2 earlier events')).toBeTruthy();
  });

  test("a count stays in sight, and covers no hour's label", async () => {
    await open(earlyAndLate);
    const hourHeight = 60 * WEEK.minuteHeight;
    for (let y = yOf(6 * 60, WEEK); y < yOf(7 * 60, WEEK); y += 7) {
      scrollHoursTo(y);
      const { top, height } = styleOf(screen.getByLabelText('2 earlier events'));
      const countTop = top + height / 2 - 10;
      expect([countTop > y, countTop < y + hourHeight + 10]).toEqual([true, true]);
      const intoHour = (countTop - yOf(0, WEEK)) % hourHeight;
      expect([intoHour >= 14 * WEEK.scale, intoHour + 20 <= hourHeight]).toEqual([true, true]);
    }
  });

  test('a title stays at the top while part of its block is in view', async () => {
    await open([eventRow('Workshop', '2027-01-12T09:00', { minutes: 240 })], 'day');
    const pinnedAt = (minute) => {
      scrollHoursTo(yOf(minute, DAY));
      return within(currentPage()).queryByTestId('pinned-title', HIDDEN);
    };
    expect(pinnedAt(8 * 60)).toBeNull();
    expect(pinnedAt(12 * 60)).toHaveTextContent('Workshop 09:00 – 13:00');
    expect(pinnedAt(13 * 60)).toBeNull();
    // Past 16, ReactScrollViewHelper.kt throttles, and drops the event that ends a fling.
    expect(hours().props.scrollEventThrottle).toBeLessThan(17);
  });
});

describe('blocks', () => {
  test('a long title ends in "…", and an event with no category has its colour of the month', async () => {
    const block = await open([
      eventRow('Team standup meeting', '2027-01-12T09:00', { minutes: 15 }),
    ]);
    expect(block).toHaveTextContent(/^Team\s?\w*…$/);
    expect(block).toHaveStyle({ borderLeftColor: NO_CATEGORY_COLOR });
  });

  test('the mark for notes lies above a later block that covers its foot', async () => {
    const events = [eventRow('Sync', '2027-01-12T09:00'), eventRow('Call', '2027-01-12T09:30')];
    const tables = { notes: [noteRow('Agenda')], noteEventLinks: [linkRow('Agenda', 'Sync')] };
    const block = await open(events, 'week', tables);
    const { top, height } = styleOf(block);
    const mark = within(block).getByTestId('notes-mark', { includeHiddenElements: true });
    const { bottom } = styleOf(mark);
    expect(top + height - bottom).toBeLessThanOrEqual(styleOf(await find(/^Call/)).top);
  });

  test.each(['week', 'day'])('a 25-hour shift shows both its times in the %s', async (view) => {
    const shift = eventRow('Hospital shift', '2027-01-12T07:00', { minutes: 25 * 60 });
    expect(await open([shift], view)).toHaveTextContent(/^Hospital shift.*07:00.*08:00$/);
  });

  test.each(['week', 'day'])('a hidden category is left out of the %s', async (view) => {
    const health = { id: 'health', name: 'Health', color: '#33B679', scope: 'event' };
    const hidden = ['2027-01-12T08:00', '2027-01-12'].map((at) =>
      eventRow(`Dose ${at}`, at, { categoryId: 'health' }),
    );
    await storeRows({
      categories: [health],
      events: [eventRow('Club', '2027-01-12T09:00'), ...hidden],
    });
    await saveHiddenCategories(['health']);
    launch(`/calendar/${view}/2027-01-12`);
    await find(/^Club/);
    expect(screen.queryAllByLabelText(/^Dose/)).toEqual([]);
  });
});

test('a swipe lays the coming week out once, and the week that it leaves not at all', async () => {
  await open([eventRow('Sync', '2027-01-12T09:00', { recurrence: 'weekly' })]);
  const layOut = jest.spyOn(layout, 'layoutBlocks');
  swipe(1);
  await find('Add an event on Monday 18 January 2027');
  expect(layOut.mock.calls.map(([, day]) => day)).toEqual(listDays('2027-01-18', 7));
});

test('the week counts due actions, and a count opens the day, where they tick', async () => {
  device.now = Date.parse('2027-01-12T08:00+01:00');
  const body = ['Pay due:2027-01-11', 'Call due:2027-01-14', 'Write due:2027-01-14', 'Some day']
    .map((words) => `- [ ] ${words}`)
    .join('\n');
  await storeRows({ notes: [noteRow('Review', { body })] });
  launch('/calendar/week/2027-01-12');
  await find('1 action overdue since Monday 11 January 2027');
  await press('2 actions due on Thursday 14 January 2027');
  await press('Call', 'checkbox');
  await eventually(() => expect(screen.getByRole('checkbox', { name: 'Call' })).toBeChecked());
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect((await storedRows()).notes[0].body).toBe(body.replace('[ ] Call', '[x] Call'));
  await press('Week', 'tab');
  expect(await find('1 action due on Thursday 14 January 2027')).toBeTruthy();
});
