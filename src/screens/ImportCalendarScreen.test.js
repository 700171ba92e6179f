import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { vcalendar, vevent } from '../../test/data/calendarText';
import { filesUnder, provideFile, putFile } from '../../test/fakes/fileSystem';
import { eventually, find, findText, launch, pickFile, press } from '../../test/launch';
import { storedRows } from '../../test/store';

const flight = (day) => vcalendar(vevent('UID:flight', 'SUMMARY:Flight', `DTSTART:202702${day}`));
const copies = () => [...filesUnder('/cache'), ...filesUnder('/documents/Inbox')];

// iOS puts a copy in the app's Inbox. Android gives the address of the mail app's own file.
function attach(text) {
  const original = provideFile('flight.ics', text);
  return Platform.OS === 'ios' ? putFile('/documents/Inbox/My flight.ics', text) : original;
}

const listeners = new Set();
beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
const handOver = (url) => act(() => listeners.forEach((listener) => listener({ url })));

test('an attachment that starts the app opens its preview, and only the copy is deleted', async () => {
  launch(attach(flight('01')));
  await findText('Mon 1 Feb 2027');
  await press('Import');
  await findText('1 event imported');
  await find(/^Wednesday 6 January 2027/);
  expect((await storedRows()).events).toMatchObject([{ title: 'Flight' }]);
  expect([filesUnder('/provider'), copies()]).toEqual([['/provider/flight.ics'], []]);
});

test('an attachment opens over the running app, and a second one takes its place', async () => {
  launch('/notes');
  await findText('No notes yet');
  handOver(attach(flight('01')));
  await findText('Mon 1 Feb 2027');
  handOver(putFile('/picked/Inbox/flight.ics', flight('02')));
  await findText('Tue 2 Feb 2027');
  await press('Close');
  await findText('No notes yet');
  expect((await storedRows()).events).toEqual([]);
  expect([...filesUnder('/provider'), ...filesUnder('/picked')]).toHaveLength(2);
  expect(copies()).toEqual([]);
});

test('a picked file that is no calendar is refused where the user is, and leaves no copy', async () => {
  launch('/settings');
  await pickFile('Import calendar', 'Milk, eggs');
  await findText('File is not a valid calendar');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  await eventually(() => expect(copies()).toEqual([]));
});
