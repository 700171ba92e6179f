import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { eventRow, linkRow, noteRow, photoRow } from '../../test/data/rows';
import { filesUnder, putFile } from '../../test/fakes/fileSystem';
import { media } from '../../test/fakes/media';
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
import { write } from '../services/db/connection';
import { storeText } from '../services/notes/save';
import { sweepPhotos } from '../services/photos/store';
import { countRestore } from '../services/restoreCount';
import { withdrawUndo } from '../store/undoStore';

const LINKED = {
  events: ['First', 'Second'].map((id) => eventRow(id, '2027-01-07T09:00')),
  notes: [noteRow('Plan', { body: 'words' })],
  noteEventLinks: [linkRow('Plan', 'First')],
};

async function storeWithPhoto(names = ['a.jpg']) {
  await storeRows({ ...LINKED, attachments: names.map((name) => photoRow('Plan', name)) });
  putFile('/documents/photos/first/a.jpg', JSON.stringify({ width: 800, height: 600 }));
}

async function deleteOpenNote() {
  await press('More actions');
  await pickFromMenu('Delete');
  await answer('Delete');
  await findText('Note deleted');
}

test('a photo that is picked after Back still gets its new note', async () => {
  let returnFromPicker;
  media.pickerDelay = new Promise((resolve) => (returnFromPicker = resolve));
  launch('/notes');
  await press('New note');
  await addFromGallery([{ width: 10, height: 10 }]);
  await eventually(async () => expect((await storedRows()).notes).toHaveLength(1));
  await press('Back');
  await settle();
  returnFromPicker();
  expect(await find('Untitled note, has photos')).toBeTruthy();
});

test('the next launch drops a new note that holds only a category or its given title', async () => {
  const categories = [{ id: 'c', name: 'Work', color: '#039BE5', scope: 'note' }];
  await storeRows({ ...LINKED, categories, notes: [noteRow('Plan', { title: '' })] });
  const seed = { eventId: 'First', title: 'First' };
  const saveAndDie = (id, title, from) =>
    write((db) =>
      storeText(db, { id, text: { title, body: '' }, savedAt: '2027', versions: [] }, from),
    );
  await saveAndDie('a', '', { category: categories[0] });
  await saveAndDie('b', 'First', { ...seed, category: { name: 'Made', color: '#039BE5' } });
  await saveAndDie('c', 'First thoughts', seed);
  launch('/notes');
  await eventually(() => expect(listedNotes()).toEqual(['First thoughts', '']));
  expect((await storedRows()).categories).toEqual(categories);
});

test('a note that is open during a restore does not overwrite it, on closing either', async () => {
  await storeRows(LINKED);
  launch('/notes/Plan');
  await type('Note text', 'typed before');
  await storeRows({ notes: [noteRow('Plan', { body: 'restored' })] });
  act(countRestore);
  await quit();
  launch('/notes/Plan');
  expect((await findField('Note text')).props.value).toBe('restored');
});

test('a missing photo is left out of the PDF, and the app says so', async () => {
  await storeWithPhoto(['a.jpg', 'lost.jpg']);
  launch('/notes/Plan');
  await press('Share note');
  await findText(/^1 photo was left out/);
  await eventually(() => expect(media.shared).toMatchObject([{ name: 'Plan.pdf' }]));
  expect(media.printedImages()).toHaveLength(1);
  expect(media.printed[0].html).toContain('1 photo was left out');
});

test('the first tap on a photo opens it, with the keyboard up too', async () => {
  await storeWithPhoto();
  launch('/notes/Plan');
  let strip = await find('Photo 1 of 1');
  while (strip.type !== ScrollView) strip = strip.parent;
  expect(strip.props.keyboardShouldPersistTaps).toBe('always');
});

test('Undo brings a deleted note back whole, and its files go only when the offer ends', async () => {
  await storeWithPhoto();
  const before = await storedRows();
  launch('/notes/Plan');
  await deleteOpenNote();
  await sweepPhotos();
  await press('Undo');
  await eventually(async () => expect(await storedRows()).toEqual(before));
  expect(filesUnder('/documents/photos')).toHaveLength(1);

  await press('Notes', 'tab');
  fireEvent(await find(/^Plan/), 'longPress');
  await pickFromMenu('Delete');
  await answer('Delete');
  await findText('Note deleted');
  act(withdrawUndo);
  await eventually(() => expect(filesUnder('/documents')).toEqual([]));
});

test.each([
  ['an old', '/notes/Plan'],
  ['a new', '/notes/made?fresh=1&eventId=Second'],
])('%s note that is open further down follows its deletion and the Undo', async (_, address) => {
  await storeRows(LINKED);
  launch(address);
  await type('Title', 'Agenda');
  await type('Note text', 'newer words');
  await press(/^Linked event/);
  await press('Open event');
  await press(/^Agenda/);
  await deleteOpenNote();
  await press('Back');
  await findText('This note no longer exists');
  await press('Undo');
  expect((await findField('Note text')).props.value).toBe('newer words');
});

test.each([
  ['cleared', '/notes/Plan', [/^Linked event/, 'Clear link']],
  ['changed', '/notes/Plan', [/^Linked event/, 'Change event', /^Second, /]],
  ['removed on the event', '/events/First', ['Unlink Plan']],
  ['moved from another event', '/events/Second', ['Link note', /^Plan/, 'Move it here']],
])('Undo puts back a link that was %s', async (_, path, presses) => {
  await storeRows(LINKED);
  const links = async () => (await storedRows()).noteEventLinks;
  launch(path);
  for (const name of presses) await press(name);
  await find('Undo');
  expect(await links()).not.toEqual(LINKED.noteEventLinks);
  await press('Undo');
  await eventually(async () => expect(await links()).toEqual(LINKED.noteEventLinks));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('the event picker stays open when its search brings up the keyboard', async () => {
  await storeRows(LINKED);
  launch('/notes/Plan');
  fireEvent(await findField('Note text'), 'focus');
  await press(/^Linked event/);
  await press('Change event');
  await find(/^Second, /);
  const header = screen.getByLabelText('Share note', { includeHiddenElements: true });
  fireEvent(header, 'layout', { nativeEvent: { layout: { height: 347 } } });
  await press(/^Second, /);
  expect(await find(/^Linked event, Second/)).toBeTruthy();
});
