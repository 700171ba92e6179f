import { screen } from '@testing-library/react-native';
import { backupZip } from '../../test/data/backupZip';
import { vcalendar, vevent } from '../../test/data/calendarText';
import { eventRow } from '../../test/data/rows';
import { answer, eventually, find, launch, pickFile, press, type } from '../../test/launch';

async function add() {
  await press('Add an event');
  await type('Title', 'Flight');
  await press('Save');
}

async function importCalendar() {
  const flight = vevent('UID:flight', 'SUMMARY:Flight', 'DTSTART:20270106');
  await pickFile('Import a calendar', vcalendar(flight));
  await press('Import');
}

async function restore() {
  const events = [eventRow('Flight', '2027-01-06')];
  await pickFile('Restore a backup', await backupZip({ events }));
  await answer('Replace all data');
}

test.each([
  ['add an event', add],
  ['import a calendar', importCalendar],
  ['restore a backup', restore],
])('an empty calendar offers to %s, until it has events', async (_, fill) => {
  launch('/calendar');
  await find('Add an event');
  expect(screen.queryByText(/^No events/)).toBeNull();
  await fill();
  await find('Wednesday 6 January 2027, 1 event');
  await eventually(() => screen.getByText('Nothing else in the year that follows.'));
  expect(screen.queryByText('Import a calendar')).toBeNull();
});
