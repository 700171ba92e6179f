import { act, fireEvent, screen } from '@testing-library/react-native';
import { backupZip } from '../test/data/backupZip';
import { eventRow, noteRow, notesByAge, reminderRow } from '../test/data/rows';
import { device } from '../test/fakes/device';
import { disk, filesUnder } from '../test/fakes/fileSystem';
import { media } from '../test/fakes/media';
import { system } from '../test/fakes/notifeeNative';
import {
  addEventAt,
  addFromGallery,
  answer,
  eventually,
  find,
  findText,
  launch,
  listedNotes,
  pickFile,
  pickFromMenu,
  press,
  quit,
  type,
} from '../test/launch';
import { reinstall, storeRows, storedPhotos, storedRows } from '../test/store';

test('acceptance 1: a fresh install has no notes and nothing today', async () => {
  launch('/notes');
  expect(await findText('No notes yet')).toBeTruthy();
  expect(await findText('Nothing scheduled today')).toBeTruthy();
});

test('acceptance 2: a new event shows in every view and on the Today card', async () => {
  await addEventAt(14 * 60, 'Review');
  await find('Wednesday 6 January 2027, 1 event');
  for (const tab of ['Week', 'Day', 'Notes']) {
    await press(tab, 'tab');
    expect(await find('Review, 14:00 to 15:00')).toBeTruthy();
  }
});

test('acceptance 3: the reminder comes a minute later, and its tap opens the event', async () => {
  await addEventAt(12 * 60 + 16, 'Call');
  await eventually(() => expect(system.triggers.size).toBe(1));
  await act(() => system.advanceTo(device.now + 60_000));
  expect(system.alerts).toMatchObject([{ title: 'Call', body: 'Starts at 12:16' }]);
  await act(() => system.press(system.alerts[0]));
  await findText('Wed 6 Jan 2027, 12:16 – 13:16');
});

test('acceptance 4: after a restart the reminder comes with the app closed', async () => {
  await addEventAt(12 * 60 + 16, 'Call');
  await eventually(() => expect(system.triggers.size).toBe(1));
  await quit();
  system.powerOff();
  system.powerOn();
  await system.advanceTo(device.now + 60_000);
  expect(system.alerts).toMatchObject([{ title: 'Call', at: device.now }]);
});

test('acceptance 5: a monthly event on the 31st skips February', async () => {
  await storeRows({ events: [eventRow('Rent', '2027-01-31T10:00', { recurrence: 'monthly' })] });
  launch('/calendar/month/2027-02-01');
  await find('Sunday 28 February 2027, 0 events');
  expect(screen.queryAllByLabelText(/February 2027, [1-9]/)).toEqual([]);
  await press('Next month');
  await find('Wednesday 31 March 2027, 1 event');
});

test('acceptance 6: deleting one Wednesday leaves the other days', async () => {
  await storeRows({ events: [eventRow('walk', '2027-01-04T08:00', { recurrence: 'daily' })] });
  launch('/events/walk?day=2027-01-06');
  await press('Delete');
  await answer('This event only');
  await find('Wednesday 6 January 2027, 0 events');
  expect(await find('Thursday 7 January 2027, 1 event')).toBeTruthy();
  expect(await find('Tuesday 5 January 2027, 1 event')).toBeTruthy();
});

test('acceptance 7: changing a link leaves it on the second event only', async () => {
  const events = [eventRow('First', '2027-01-07T09:00'), eventRow('Second', '2027-01-08T09:00')];
  await storeRows({ events, notes: [noteRow('n')] });
  launch('/notes/n');
  await press(/^Linked event/);
  await press(/^First, /);
  await press(/^Linked event/);
  await press('Change event');
  await press(/^Second, /);
  await find(/^Linked event, Second/);
  expect((await storedRows()).noteEventLinks).toMatchObject([{ eventId: 'Second' }]);
});

test('acceptance 8: the pinned note is first, and search ignores case', async () => {
  await storeRows({ notes: notesByAge(['budget', 'roof', 'trip']) });
  launch('/notes');
  fireEvent(await find(/^Note 0/), 'longPress');
  await pickFromMenu('Pin');
  await eventually(() => expect(listedNotes()).toEqual(['Note 0', 'Note 2', 'Note 1']));
  await type('Search notes', 'BUDGET');
  await eventually(() => expect(listedNotes()).toEqual(['Note 0']));
});

const TWO_IMAGES = ['front', 'back'].map((label) => ({ width: 4000, height: 3000, label }));

test('acceptance 9: the PDF is A4, with the text just typed and both images', async () => {
  await storeRows({ notes: [noteRow('Visit')] });
  launch('/notes/Visit');
  await addFromGallery(TWO_IMAGES);
  await find('Photo 2 of 2');
  await type('Note text', 'The roof leaks');
  await press('More actions');
  await pickFromMenu('Export PDF');
  await eventually(() => expect(media.shared).toMatchObject([{ name: 'Visit.pdf' }]));
  expect(media.printed).toMatchObject([
    { width: 595, height: 842, html: expect.stringContaining('The roof leaks') },
  ]);
  expect(media.printedImages()).toMatchObject([{ label: 'front' }, { label: 'back' }]);
});

test('acceptance 10: a backup brings everything back to a new install', async () => {
  await storeRows({
    events: [eventRow('Fair', '2027-01-20')],
    reminders: [reminderRow('Fair', 0)],
  });
  launch('/events/Fair');
  await press('New linked note');
  await type('Title', 'Stand');
  await addFromGallery(TWO_IMAGES);
  await find('Photo 2 of 2');
  await quit();
  launch('/settings');
  await press('Export backup');
  await pickFromMenu('Save to folder');
  await findText('Backup saved');
  await quit();
  const { scheduledAlarms, ...rows } = await storedRows();
  const photos = storedPhotos();
  const backup = disk.get(filesUnder('/picked')[0]);

  await reinstall();
  system.reset();
  launch('/settings');
  await pickFile('Import backup', backup);
  expect(await answer('Replace all data')).toContain('1 event, 1 note and 2 photos');
  await findText('Scheduled through Wed 20 Jan 2027');
  expect(await storedRows()).toMatchObject({ ...rows, noteEventLinks: [{ eventId: 'Fair' }] });
  expect([storedPhotos(), system.triggers.size]).toEqual([photos, 1]);
});

test('acceptance 11: a text file is refused, and a backup restores', async () => {
  await storeRows({ notes: [noteRow('old')] });
  launch('/settings');
  await pickFile('Import backup', 'Dear diary');
  await findText('File is not a valid backup');
  expect((await storedRows()).notes).toMatchObject([{ id: 'old' }]);

  await pickFile('Import backup', await backupZip({ notes: [noteRow('new')] }));
  await answer('Replace all data');
  await findText('Backup restored');
  expect((await storedRows()).notes).toMatchObject([{ id: 'new' }]);
});

test('acceptance 12: with permission denied the event saves and the banner shows', async () => {
  system.answer = 'denied';
  await addEventAt(14 * 60, 'Review');
  await findText('Reminders are off — enable notifications in Settings');
  expect((await storedRows()).events).toMatchObject([{ title: 'Review' }]);
});
