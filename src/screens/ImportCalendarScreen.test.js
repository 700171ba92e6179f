import { act, fireEvent, screen } from '@testing-library/react-native';
import JSZip from 'jszip';
import { Linking, Platform, Share } from 'react-native';
import { importText } from '../../test/calendarFile';
import { vcalendar, vevent } from '../../test/data/calendarText';
import { edit } from '../../test/edit';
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

const club = (...events) => vcalendar('X-WR-CALNAME:Club', ...events);
const match = (name, date, ...lines) =>
  vevent(`UID:${name}`, `SUMMARY:${name}`, `DTSTART:202702${date}T100000`, ...lines);
const stored = async (field) => (await storedRows()).events.map((event) => event[field]);
const turn = async (name, isOn) =>
  fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);

test('the preview names a conflict and a cancellation, and follows the answers', async () => {
  await importText(club(match('Cup', '01'), match('Final', '02')));
  await edit((await stored('id'))[0], '2027-02-01', 'all', { location: 'My pitch' });
  launch('/settings');
  await pickFile(
    'Import calendar',
    club(
      match('Cup', '01', 'LOCATION:Stadium'),
      match('Final', '02', 'STATUS:CANCELLED'),
      match('Party', '03'),
    ),
  );
  for (const text of [
    '1 new, 1 changed, 1 with dates to remove',
    'Mine: My pitch',
    'The file’s: Stadium',
    'Cup',
    'Location on Mon 1 Feb 2027',
    'Final',
    'Tue 2 Feb 2027',
  ])
    await findText(text);
  fireEvent.press(screen.getByRole('radio', { name: 'Take the file’s' }));
  await turn('Remove these', false);
  await press('Import');
  await findText('2 events imported');
  expect([await stored('title'), await stored('location')]).toEqual([
    ['Cup', 'Final', 'Party'],
    ['Stadium', '', ''],
  ]);
});

test("a zip's calendars can be left out, and the others become categories", async () => {
  const zip = new JSZip()
    .file('a.ics', club(match('Cup', '01')))
    .file('Work.ics', vcalendar(match('Review', '02')));
  launch('/settings');
  await pickFile('Import calendar', await zip.generateAsync({ type: 'nodebuffer' }));
  await findText('2 new');
  await turn('Work', false);
  await findText('1 new');
  await press('Import');
  await findText('1 event imported');
  const { events, categories } = await storedRows();
  expect(categories).toMatchObject([{ name: 'Club' }]);
  expect(events).toMatchObject([{ title: 'Cup', categoryId: categories[0].id }]);
});

test('an event can be sent as a few lines of text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await importText(
    club(match('Cup', '01', 'DURATION:PT2H', 'LOCATION:Stadium', 'DESCRIPTION:Bring boots')),
  );
  launch(`/events/${(await stored('id'))[0]}`);
  await press('Share');
  await press(/^As text/);
  await eventually(() =>
    expect(share).toHaveBeenCalledWith({
      message: 'Cup\nMon 1 Feb 2027, 10:00 – 12:00\nStadium\nBring boots',
    }),
  );
});
