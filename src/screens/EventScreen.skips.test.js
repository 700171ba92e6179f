import { screen } from '@testing-library/react-native';
import { FAMILY_CLUBS } from '../../test/data/familyClubs';
import { remove, shown } from '../../test/edit';
import { faults } from '../../test/fakes/faults';
import { eventually, find, findText, launch, press } from '../../test/launch';
import { takeLoggedErrors } from '../../test/loggedErrors';
import { storeRows } from '../../test/store';
import { addDays } from '../utils/days';

const SKIP = 'Skip repeating events';
const titlesOn = async (day) => (await shown(day, day)).map((line) => line.split(' ').at(-1));

beforeEach(() => storeRows(FAMILY_CLUBS));

async function tickSwimming() {
  launch('/events/holiday');
  await press(SKIP);
  await press(/Swimming/, 'checkbox');
}

test('the sheet starts unticked, names the note at stake, and skips with one Undo', async () => {
  launch('/events/holiday');
  await press(SKIP);
  expect(await find('Skip dates')).toBeDisabled();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
  await findText('14 dates, Sat 13 Feb to Fri 26 Feb');
  await findText('The note “Gala kit” is kept, and loses its link.');
  for (const name of [/Swimming/, /Tablets/, /Choir/, /Tablets/]) await press(name, 'checkbox');
  await press('Skip 4 dates');
  await findText('4 dates skipped');
  expect(await titlesOn('2027-02-23')).toEqual(['holiday', 'Tablets']);
  await press('Undo');
  await eventually(async () => expect(await titlesOn('2027-02-23')).toContain('Swimming'));
  expect(await titlesOn('2027-02-25')).toContain('Choir');
});

test('a failed skip says so in the sheet, which keeps its ticks for another try', async () => {
  await tickSwimming();
  faults.failWhen((name) => name.startsWith('sql COMMIT'));
  await press('Skip 2 dates');
  await findText(/could not/i);
  expect(takeLoggedErrors().join()).toContain('Injected failure');
  faults.reset();
  await press('Skip 2 dates');
  await findText('2 dates skipped');
});

test('a holiday with no series in it says so', async () => {
  await storeRows({ events: FAMILY_CLUBS.events.slice(0, 1) });
  launch('/events/holiday');
  await press(SKIP);
  expect(await findText('No repeating event has a date in these days')).toBeTruthy();
});

test('a short event offers no skip', async () => {
  launch('/events/Dentist');
  await find('Duplicate');
  expect(screen.queryByText(SKIP)).toBeNull();
});

test('a series’ page brings a skipped date back, also one of a long list', async () => {
  for (let days = 0; days < 15; days += 1) {
    await remove('Tablets', addDays('2027-02-01', days), 'one');
  }
  launch('/events/Tablets');
  await press('Later skipped dates');
  await press('Bring back Mon 15 Feb');
  await findText('Mon 15 Feb is back');
  await eventually(() => expect(screen.getAllByText('Bring back')).toHaveLength(14));
  expect(await titlesOn('2027-02-15')).toContain('Tablets');
});
