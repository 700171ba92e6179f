import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { backupZip } from '../../test/data/backupZip';
import { FAMILY_FEBRUARY } from '../../test/data/familyFebruary';
import { reminderRow } from '../../test/data/rows';
import { system } from '../../test/fakes/notifeeNative';
import {
  answer,
  eventually,
  find,
  findText,
  launch,
  pickFile,
  press,
  quit,
  type,
} from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import LongBar from '../features/calendar/month/LongBar';
import { removeLabel } from '../hooks/queries/labels';
import { saveHiddenCategories } from '../services/calendarFilter';

const FEBRUARY = '/calendar/month/2027-02-02';
const findTuesday = (count) => find(`Tuesday 2 February 2027, ${count}`);

const categoryOf = (dot) =>
  FAMILY_FEBRUARY.categories.find(
    ({ color }) => color === StyleSheet.flatten(dot.props.style).backgroundColor,
  ).name;
const dotsOf = (cell) => cell.children.slice(1).map(categoryOf);

async function choose(name, role) {
  await press('Filter by category');
  await press(name, role);
}

async function hide(name) {
  await choose(name, 'checkbox');
  await press('Close');
}

async function relaunch(path) {
  await quit();
  launch(path);
}

beforeEach(async () => {
  await storeRows({ ...FAMILY_FEBRUARY, reminders: [reminderRow('Evening dose', 0)] });
  launch(FEBRUARY);
  await findTuesday('5 events');
});

test('long events are bars with their names, the shortest on top, and the others are dots', async () => {
  const bars = screen
    .UNSAFE_getAllByType(LongBar)
    .map(({ props: { bar }, children: [text] }) =>
      [text.props.children, bar.lane, bar.first, bar.last].join(' '),
    );
  expect(bars).toEqual([
    'Spring term 0 0 6',
    'Holiday in Spain 0 2 6',
    'Spring term 1 0 6',
    'Holiday in Spain 0 0 6',
    'Spring term 1 0 6',
    'Holiday in Spain 0 0 1',
    'Spring term 1 0 6',
  ]);
  expect(dotsOf(await findTuesday('5 events'))).toEqual(['Medication', 'Mia']);
});

test('a hidden category leaves all three views and the list, and the calendar says so', async () => {
  await hide('Medication');
  expect(dotsOf(await findTuesday('2 events'))).toEqual(['Mia']);
  for (const view of ['Week', 'Day', 'Month']) {
    await press(view, 'tab');
    await eventually(() => screen.getAllByLabelText(/^Swimming, /));
    expect(screen.queryAllByLabelText(/dose, /)).toHaveLength(0);
    await find('Medication hidden');
  }
  await press('Show all');
  await findTuesday('5 events');
  expect(screen.queryByText('Medication hidden')).toBeNull();
});

test('one category alone takes two taps, and is kept over a restart', async () => {
  await choose('Show only Mia');
  await relaunch(FEBRUARY);
  await find('Only Mia');
  await findTuesday('1 event');
  expect(await find('Wednesday 3 February 2027, 0 events')).toBeTruthy();
});

test('the list ends, though hidden events go on for ever', async () => {
  await choose('Show only Uncategorised');
  expect(await findText('Nothing else in the year that follows.')).toBeTruthy();
});

test('a hidden category still reminds, and is on the Today card and in search', async () => {
  system.permission = 'granted';
  await hide('Medication');
  await relaunch('/notes');
  await find(/^Evening dose, /);
  await relaunch('/event-search?query=evening');
  await eventually(() => screen.getAllByLabelText(/^Evening dose, /));
  await eventually(async () => expect((await storedRows()).scheduledAlarms).toHaveLength(30));
});

test('saving an event of a hidden category shows that category, and no other', async () => {
  await choose('Show only Mia');
  await press('New event');
  await type('Title', 'Haircut');
  await press('Save');
  await findTuesday('2 events');
  expect(await find('4 categories hidden')).toBeTruthy();
});

test.each([
  ['hidden', () => hide('Mia')],
  ['the only one shown', () => choose('Show only Mia')],
])('deleting a category that is %s ends the filter', async (_, filter) => {
  await filter();
  await find('Show all');
  await removeLabel('event', 'Mia');
  await findTuesday('5 events');
  await eventually(() => expect(screen.queryAllByText('Show all')).toHaveLength(0));
});

test('a hidden category that an undone import took away is no filter', async () => {
  await saveHiddenCategories(['Gone']);
  await relaunch(FEBRUARY);
  await findTuesday('5 events');
  expect(screen.queryByText('Show all')).toBeNull();
});

test('a restore ends the filter, though it brings the same categories', async () => {
  await hide('Medication');
  await relaunch('/settings');
  await pickFile('Import backup', await backupZip(FAMILY_FEBRUARY));
  await answer('Replace all data');
  await findText('Backup restored');
  await relaunch(FEBRUARY);
  expect(await findTuesday('5 events')).toBeTruthy();
});
