import { act, screen } from '@testing-library/react-native';
import { backupZip } from '../test/data/backupZip';
import { eventRow, noteRow } from '../test/data/rows';
import { device } from '../test/fakes/device';
import { media } from '../test/fakes/media';
import { nativeNotifee, system } from '../test/fakes/notifeeNative';
import { speech } from '../test/fakes/speech';
import { answer, eventually, find, findField, findText, launch, press, type } from '../test/launch';
import { storeRows, storedRows } from '../test/store';

async function addEventAt(minute, title) {
  launch(`/event-editor?day=2027-01-06&minute=${minute}`);
  await type('Title', title);
  await press('Save');
}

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
  await press('Change event');
  await press(/^Second, /);
  await find(/^Linked event, Second/);
  expect((await storedRows()).noteEventLinks).toMatchObject([{ eventId: 'Second' }]);
});

test('acceptance 11: a text file is refused, and a backup restores', async () => {
  await storeRows({ notes: [noteRow('old')] });
  launch('/settings');
  media.document = 'Dear diary';
  await press('Import backup');
  await findText('File is not a valid backup');
  expect((await storedRows()).notes).toMatchObject([{ id: 'old' }]);

  media.document = await backupZip({ notes: [noteRow('new')] });
  await press('Import backup');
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

test('an empty title gets a message and keeps the form', async () => {
  await addEventAt(14 * 60, ' ');
  await findText('Enter a title');
  expect((await storedRows()).events).toEqual([]);
});

test('dictated words join the note, on the device only, and going back keeps them', async () => {
  await storeRows({ notes: [noteRow('n', { body: 'Buy' })] });
  launch('/notes/n');
  await press('Dictate');
  await find('Stop dictating');
  act(() => speech.hear('milk'));
  expect((await findField('Note text')).props.value).toBe('Buy milk');
  expect(speech.started).toMatchObject([{ requiresOnDeviceRecognition: true }]);
  await press('Back');
  await find('New event');
  expect((await storedRows()).notes).toMatchObject([{ body: 'Buy milk' }]);
});

test('Save does not wait for the rebuild', async () => {
  let finishRebuild;
  const stalled = new Promise((resolve) => (finishRebuild = resolve));
  jest.spyOn(nativeNotifee, 'getTriggerNotifications').mockReturnValueOnce(stalled);
  await addEventAt(14 * 60, 'Review');
  await find('Wednesday 6 January 2027, 1 event');
  expect(system.triggers.size).toBe(0);
  finishRebuild([]);
  await eventually(() => expect(system.triggers.size).toBe(1));
});
