import { act, fireEvent, screen } from '@testing-library/react-native';
import { eventRow, noteRow, notesByAge, reminderRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import { faults } from '../../test/fakes/faults';
import { filesUnder, putFile } from '../../test/fakes/fileSystem';
import { media } from '../../test/fakes/media';
import { system } from '../../test/fakes/notifeeNative';
import { speech } from '../../test/fakes/speech';
import {
  addFromGallery,
  answer,
  eventually,
  find,
  findField,
  findText,
  launch,
  listedNotes,
  pickFromMenu,
  press,
  quit,
  type,
} from '../../test/launch';
import { settle, storeRows, storedRows } from '../../test/store';
import { sweepPhotos } from '../services/photos/store';
import { withdrawUndo } from '../store/undoStore';

const bodies = async () => (await storedRows()).notes.map(({ body }) => body);

async function openNote(fields) {
  await storeRows({ notes: [noteRow('n', fields)] });
  launch('/notes/n');
  await findField('Note text');
}

test('going back before the autosave keeps every letter', async () => {
  launch('/notes');
  await press('New note');
  await type('Note text', 'Every letter');
  await press('Back');
  await find('Every letter');
  expect(await bodies()).toEqual(['Every letter']);
});

test('opening a note leaves the order alone, and an edit brings it to the top', async () => {
  await storeRows({ notes: notesByAge(['a', 'b', 'c']) });
  const before = await storedRows();
  launch('/notes');
  await press(/^Note 0/);
  await findField('Note text');
  await press('Back');
  await settle();
  expect([listedNotes(), await storedRows()]).toEqual([['Note 2', 'Note 1', 'Note 0'], before]);

  await press(/^Note 0/);
  await type('Note text', 'edited');
  await press('Back');
  await eventually(() => expect(listedNotes()).toEqual(['Note 0', 'Note 2', 'Note 1']));
});

test('words that cannot be stored on leaving come back, until the user gives them up', async () => {
  launch('/notes');
  await press('New note');
  await type('Note text', 'Precious');
  faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
  await press('Back');
  await answer('Keep editing');
  expect((await findField('Note text')).props.value).toBe('Precious');
  await findText(/^Not saved/);
  faults.reset();
  await press('Try again');
  await eventually(async () => expect(await bodies()).toEqual(['Precious']));

  await type('Note text', 'Precious, and more');
  faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
  await press('Back');
  await answer('Leave without saving');
  await press('Precious');
  expect((await findField('Note text')).props.value).toBe('Precious');
});

test('a double tap on "Take notes" opens one note, and an empty one is dropped', async () => {
  await storeRows({ events: [eventRow('Sync', '2027-01-06T14:00')] });
  launch('/notes');
  const takeNotes = await find('Take notes for Sync');
  fireEvent.press(takeNotes);
  fireEvent.press(takeNotes);
  await findField('Note text');
  await press('Back');
  await findText('No notes yet');
  expect(await bodies()).toEqual([]);
});

test('an empty note that was linked takes its mark with it', async () => {
  await storeRows({ events: [eventRow('Sync', '2027-01-06T14:00')] });
  launch('/notes');
  await press('New note');
  await press(/^Linked event/);
  await press(/^Sync, /);
  await find(/^Linked event, Sync/);
  await press('Back');
  expect(await find('Sync, 14:00 to 15:00')).toBeTruthy();
});

test('a tapped reminder closes the open picker, and the typed words are kept', async () => {
  system.permission = 'granted';
  const events = [eventRow('Call', '2027-01-06T12:05')];
  await storeRows({ events, reminders: [reminderRow('Call', 0)], notes: [noteRow('n')] });
  launch('/notes/n');
  await type('Note text', 'Half a thought');
  await press(/^Linked event/);
  await findText('Link to an event');
  await act(() => system.advanceTo(device.now + 5 * 60_000));
  await act(() => system.press(system.alerts[0]));
  await findText('Wed 6 Jan 2027, 12:05 – 13:05');
  expect(screen.queryAllByText('Link to an event', { includeHiddenElements: true }).length).toBe(0);
  await eventually(async () => expect(await bodies()).toEqual(['Half a thought']));
});

describe('photos', () => {
  test('past 20 it says how many were left out, and all 20 are shared', async () => {
    await openNote();
    await addFromGallery(
      Array.from({ length: 22 }, (_, label) => ({ width: 3000, height: 4000, label })),
    );
    await findText(/^2 photos were left out/);
    await find('Photo 20 of 20');
    await press('More actions');
    await pickFromMenu('Share');
    await eventually(() => expect(media.shared).toMatchObject([{ name: 'n.pdf' }]));
    expect(media.printedImages()).toMatchObject(
      Array.from({ length: 20 }, (_, label) => ({ label })),
    );
  });

  test('Undo brings back one that was removed, and its files go only when the offer ends', async () => {
    async function remove() {
      await press('Photo 1 of 1');
      await press('Remove photo');
      await answer('Remove');
      await findText('Photo removed');
      await eventually(() => expect(screen.queryAllByLabelText('Photo 1 of 1').length).toBe(0));
    }
    await openNote();
    await addFromGallery([{ width: 10, height: 10 }]);
    await remove();
    await sweepPhotos();
    await press('Undo');
    await find('Photo 1 of 1');
    expect(filesUnder('/documents/photos')).toHaveLength(1);

    await remove();
    act(withdrawUndo);
    await eventually(() => expect(filesUnder('/documents')).toEqual([]));
    expect((await storedRows()).attachments).toEqual([]);
  });

  test('one taken as the system ended the app reaches its note on the next launch', async () => {
    await openNote();
    await press('Add photo');
    await pickFromMenu('Camera');
    await quit();
    const uri = putFile('/cache/ImagePicker/late.jpg', JSON.stringify({ width: 10, height: 10 }));
    media.unclaimed = { assets: [{ uri }] };
    launch('/calendar');
    expect(await find('Photo 1 of 1')).toBeTruthy();
  });
});

describe('dictation', () => {
  test('words join the note at the cursor, on the device only', async () => {
    await openNote({ body: 'Buy today' });
    const selection = { start: 3, end: 3 };
    fireEvent(await findField('Note text'), 'selectionChange', { nativeEvent: { selection } });
    await press('Dictate');
    await find('Stop dictating');
    act(() => speech.hear('milk'));
    await press('Stop dictating');
    await press('Back');
    await eventually(async () => expect(await bodies()).toEqual(['Buy milk today']));
    expect(speech).toMatchObject({
      started: [{ lang: 'en-GB', requiresOnDeviceRecognition: true }],
      isAudioActive: false,
    });
  });

  test("it takes another region's model of the same language", async () => {
    speech.installedLocales = ['de-DE', 'en-IN', 'en-US'];
    await openNote();
    await press('Dictate');
    await find('Stop dictating');
    expect(speech.started).toMatchObject([{ lang: 'en-US' }]);
  });

  test.each([
    ['it is denied', { isAllowed: false }],
    ['it cannot stay on the device', { isOnDevice: false }],
    ['the language has no model', { installedLocales: ['de-DE'] }],
  ])('when %s, the app says so and typing still works', async (_, state) => {
    Object.assign(speech, state);
    await openNote();
    await press('Dictate');
    await findText('Voice input unavailable');
    await type('Note text', 'Typed');
    await quit();
    expect([speech.started, await bodies()]).toEqual([[], ['Typed']]);
  });

  test('a failure to start ends the listening', async () => {
    await openNote();
    await press('Dictate');
    await find('Stop dictating');
    act(() => speech.fail('language-not-supported'));
    await findText('Voice input unavailable');
    expect(await find('Dictate')).toBeTruthy();
  });
});
