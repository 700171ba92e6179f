import { screen } from '@testing-library/react-native';
import { backupZip } from '../test/data/backupZip';
import { createRandom } from '../test/data/random';
import { eventRow, noteRow, photoRow } from '../test/data/rows';
import { faults } from '../test/fakes/faults';
import { disk, filesUnder } from '../test/fakes/fileSystem';
import { media } from '../test/fakes/media';
import { system } from '../test/fakes/notifeeNative';
import {
  answer,
  eventually,
  isAsking,
  launch,
  pickFile,
  pickFromMenu,
  press,
  quit,
  type,
} from '../test/launch';
import { takeLoggedErrors } from '../test/loggedErrors';
import { settle, storeRows, storedPhotos, storedRows } from '../test/store';
import { read } from './services/db/connection';
import { sweepPhotos } from './services/photos/store';

const STEPS = Number(process.env.WALK_STEPS ?? 40);
const random = createRandom(process.env.SEED ?? 'walk');
const IMAGE = { width: 30, height: 20 };
const WRITE = /^(sql (BEGIN|COMMIT|INSERT|UPDATE|DELETE)|write |mkdir |delete )/;

const starterRows = (name) => ({
  events: [eventRow(name, '2027-01-04T09:00', { recurrence: 'daily' })],
  notes: [noteRow(name)],
});

async function openNoteMenu({ id }) {
  launch(`/notes/${id}`);
  await press('More actions');
}

// Each action goes through the screens up to its last press. It gives that press as `commit`, and
// `isDone(rows)` to tell whether it took effect. `name` is new for each step.
const ACTIONS = {
  async addEvent({ name }) {
    launch('/event-editor?day=2027-01-08');
    await type('Title', name);
    await press(random.pick(['None', 'Daily']), 'radio');
    return {
      commit: () => press('Save'),
      isDone: ({ events }) => events.some(({ title }) => title === name),
    };
  },
  async renameEvent({ name, event }) {
    launch(`/event-editor?id=${event.id}`);
    await type('Title', name);
    const isDone = (rows) =>
      JSON.stringify([rows.events, rows.eventExceptions]).includes(`"${name}"`);
    if (event.recurrence === 'none') return { commit: () => press('Save'), isDone };
    await press('Save');
    return { commit: () => answer(random.pick(['This event only', 'All events'])), isDone };
  },
  async deleteEvent({ event, rows: before }) {
    launch(`/events/${event.id}`);
    await press('Delete');
    const choice =
      event.recurrence === 'none' ? 'Delete' : random.pick(['This event only', 'All events']);
    const calendarOf = (rows) => JSON.stringify([rows.events, rows.eventExceptions]);
    return {
      commit: () => answer(choice),
      isDone: (rows) => calendarOf(rows) !== calendarOf(before),
    };
  },
  async writeLinkedNote({ name, event }) {
    launch(`/events/${event.id}`);
    await press('New linked note');
    await type('Note text', name);
    // Waits for the autosave.
    return { commit: () => {}, isDone: ({ notes }) => notes.some(({ body }) => body === name) };
  },
  async pinNote({ note }) {
    await openNoteMenu(note);
    return {
      commit: () => pickFromMenu(note.pinned ? 'Unpin' : 'Pin'),
      isDone: ({ notes }) => notes.find(({ id }) => id === note.id).pinned !== note.pinned,
    };
  },
  async deleteNote({ note }) {
    await openNoteMenu(note);
    await pickFromMenu('Delete');
    return {
      commit: () => answer('Delete'),
      isDone: ({ notes }) => !notes.some(({ id }) => id === note.id),
    };
  },
  async addPhotos({ note, rows }) {
    launch(`/notes/${note.id}`);
    media.picked = [IMAGE, IMAGE];
    await press('Add photo');
    return {
      commit: () => pickFromMenu('Gallery'),
      isDone: ({ attachments }) => attachments.length === rows.attachments.length + 2,
    };
  },
  async addCategory({ name }) {
    launch(`/settings/labels/${random.pick(['event', 'note'])}`);
    await press('New category');
    await type('Name', name);
    return {
      commit: () => press('Add'),
      isDone: ({ categories }) => categories.some((row) => row.name === name),
    };
  },
  async exportBackup() {
    launch('/settings');
    filesUnder('/picked').forEach((path) => disk.delete(path));
    await press('Export backup');
    return {
      commit: () => pickFromMenu('Save to folder'),
      isDone: () => screen.queryByText('Backup saved') && filesUnder('/picked').length === 1,
    };
  },
  async importBackup({ name }) {
    launch('/settings');
    const backup = await backupZip(
      { ...starterRows(name), attachments: [photoRow(name, 'a.jpg')] },
      { photos: { 'a.jpg': JSON.stringify(IMAGE) } },
    );
    await pickFile('Import backup', backup);
    await eventually(() => expect(isAsking()).toBe(true));
    return {
      commit: () => answer('Replace all data'),
      isDone: ({ notes }) => notes[0]?.id === name,
    };
  },
};

const showsFailure = () => screen.queryAllByText(/could not|^Not saved/i).length > 0;

test('a random walk with failing writes reports each loss and leaves sound data', async () => {
  system.permission = 'granted';
  await storeRows(starterRows('first'));
  const outcomes = { done: 0, reported: 0 };

  for (let step = 0; step < STEPS; step += 1) {
    const rows = await storedRows();
    const [event, note] = [random.pick(rows.events), random.pick(rows.notes)];
    const action = event && note ? random.pick(Object.values(ACTIONS)) : ACTIONS.importBackup;
    const { commit, isDone } = await action({ name: `step${step}`, rows, event, note });
    await settle();

    let writesLeft = random.chance(0.6) ? random.int(1, 6) : Infinity;
    faults.failWhen((name) => WRITE.test(name) && (writesLeft -= 1) === 0);
    await commit();
    const outcome = await eventually(async () => {
      if (isDone(await storedRows())) return 'done';
      expect([step, action.name, showsFailure()]).toEqual([step, action.name, true]);
      return 'reported';
    });
    outcomes[outcome] += 1;
    await settle();
    faults.reset();
    await quit();
    expect(takeLoggedErrors().filter((line) => !line.includes('Injected failure'))).toEqual([]);
  }

  // What a failed delete left behind goes at the next launch.
  await sweepPhotos();
  const { attachments } = await storedRows();
  expect(Object.keys(storedPhotos()).sort()).toEqual(attachments.map((row) => row.fileName).sort());
  expect(await read((db) => db.all('PRAGMA integrity_check'))).toEqual([{ integrity_check: 'ok' }]);
  expect(await read((db) => db.all('PRAGMA foreign_key_check'))).toEqual([]);
  expect(Math.min(outcomes.done, outcomes.reported)).toBeGreaterThan(STEPS / 10);
});
