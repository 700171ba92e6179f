import { eventRow, linkRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { storeRows, storedRows } from '../../../test/store';
import { enterNote, writeNote } from '../../../test/typing';
import { readClock } from '../clock';
import { countRestore } from '../restoreCount';
import { deleteNote } from '.';
import { loadNote } from './load';
import { changeBody } from './session';
import { loadVersionRows } from './versions';

const storedNote = async () => (await storedRows()).notes[0];
const storedBody = async () => (await storedNote()).body;

describe('autosave', () => {
  let session;
  const type = (body) => session.draft.type('body', body);

  beforeEach(async () => {
    await storeRows({ notes: [noteRow('n')] });
    session = await enterNote('n');
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
    return session.leave();
  });

  test('it saves one second after the last edit', async () => {
    type('a');
    jest.advanceTimersByTime(999);
    expect([await storedBody(), session.hasUnsaved()]).toEqual(['', true]);
    jest.advanceTimersByTime(1);
    expect([await storedBody(), session.hasUnsaved()]).toEqual(['a', false]);
    expect((await storedNote()).updatedAt).toBe(new Date(device.now).toISOString());
  });

  test('a kill at any moment of nonstop typing loses at most the last 3 seconds', async () => {
    for (let letters = 1; letters <= 100; letters += 1) {
      type('x'.repeat(letters));
      jest.advanceTimersByTime(100);
      expect(letters - (await storedBody()).length).toBeLessThan(30);
    }
  });

  test('what is typed during a save is stored by the next', async () => {
    type('a');
    const saving = session.save();
    type('ab');
    await saving;
    expect(session.hasUnsaved()).toBe(true);
    jest.advanceTimersByTime(1000);
    expect(await storedBody()).toBe('ab');
  });

  test('a failed save is reported and tried again', async () => {
    faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
    type('a');
    await session.save();
    expect(session.draft.getState().error.message).toMatch(/^Not saved/);
    faults.reset();
    jest.advanceTimersByTime(5000);
    expect([await storedBody(), session.draft.getState().error]).toEqual(['a', null]);
  });

  test('discarding cancels a pending save', async () => {
    type('a');
    await session.discard();
    jest.advanceTimersByTime(10_000);
    expect(await storedBody()).toBe('');
  });

  test('a save that waits behind the deletion does not bring the note back', async () => {
    type('a');
    await Promise.all([deleteNote('n').then(session.discard), session.save()]);
    expect(await storedNote()).toBeUndefined();
  });

  test('a save from before a restore writes nothing after it', async () => {
    type('old');
    const late = session.save();
    countRestore();
    await late;
    expect(await storedBody()).toBe('');
  });
});

describe('a change from another screen', () => {
  const addDay = () => changeBody('n', (body) => `${body} due:2027-01-15`);
  const NOTE = noteRow('n', { body: '- [ ] Pay' });
  beforeEach(() => storeRows({ notes: [NOTE] }));

  test.each([false, true])('is no edit, and makes no version (open: %s)', async (isOpen) => {
    const session = isOpen ? await enterNote('n') : null;
    await addDay();
    expect(await storedNote()).toEqual({ ...NOTE, body: '- [ ] Pay due:2027-01-15' });
    await session?.leave();
    expect(await loadVersionRows('n')).toEqual([]);
  });

  test('keeps newer words, also of an editor that is just closing', async () => {
    const session = await enterNote('n');
    session.draft.type('body', '- [ ] Pay Bob');
    await Promise.all([addDay(), session.leave()]);
    expect(await storedBody()).toBe('- [ ] Pay Bob due:2027-01-15');
    expect((await storedNote()).updatedAt).not.toBe(NOTE.updatedAt);
  });

  // A backup with a longer note could not be restored.
  test.each([false, true])('cannot take a note past its limit (open: %s)', async (isOpen) => {
    const body = NOTE.body.padEnd(1_000_000, '!');
    await storeRows({ notes: [{ ...NOTE, body }] });
    const session = isOpen ? await enterNote('n') : null;
    await expect(addDay()).rejects.toThrow('1,000,000');
    expect((await session?.leave()) ?? null).toBeNull();
    expect(await storedBody()).toHaveLength(body.length);
  });

  test('says so if the note is gone', async () => {
    await expect(changeBody('other', () => '')).rejects.toThrow('no longer exists');
  });
});

test('a field that is too long is refused, and the other is saved all the same', async () => {
  await expect(writeNote('n', { title: 'x'.repeat(201), body: 'kept' })).rejects.toThrow(
    'most 200',
  );
  const body = 'x'.repeat(1_000_001);
  await expect(writeNote('n', { title: 'Kept', body })).rejects.toThrow('1,000,000');
  expect(await storedNote()).toMatchObject({ title: 'Kept', body: 'kept' });
});

describe('a new note', () => {
  const WORK = { id: 'work', name: 'Work', color: '#D50000', scope: 'event' };
  const SYNC = eventRow('Sync', '2026-12-02T09:00', { recurrence: 'weekly', categoryId: 'work' });
  const TODAY = { eventId: 'Sync', day: '2027-01-06' };
  const noteCategories = async () =>
    (await storedRows()).categories.filter(({ scope }) => scope === 'note');

  test('keeps its words even if its event and category are gone', async () => {
    await writeNote('n', 'words', { eventId: 'gone', categoryId: 'gone' });
    expect(await storedNote()).toMatchObject({ body: 'words', categoryId: null });
  });

  test("takes the note category with the name of its event's, which is made once", async () => {
    await storeRows({ events: [SYNC], categories: [WORK] });
    for (const id of ['a', 'b']) await writeNote(id, 'words', TODAY);
    const made = await noteCategories();
    expect(made).toMatchObject([{ name: 'Work', color: WORK.color }]);
    const filed = { title: 'Sync', categoryId: made[0].id };
    expect((await storedRows()).notes).toMatchObject([filed, filed]);
  });

  test.each([
    ['one that was made for it goes', []],
    ["the user's own stays", [{ ...WORK, id: 'mine', name: 'WORK', scope: 'note' }]],
  ])('is dropped with only an empty box, and of categories %s', async (_, own) => {
    await storeRows({ events: [SYNC], categories: [WORK, ...own] });
    await writeNote('n', ['words', '\n- [ ] '], TODAY);
    expect([await storedNote(), await noteCategories()]).toEqual([undefined, own]);
  });

  test('is offered the headings of the last minutes before its date', async () => {
    const bodies = {
      '2026-12-16': '# Older',
      '2026-12-23': '# Present\r\nAll\r\n## **Status**\n# \n#5',
      '2026-12-30': 'Called off',
      '2027-01-13': '# Later',
    };
    await storeRows({
      events: [SYNC],
      categories: [WORK],
      notes: Object.entries(bodies).map(([day, body]) => noteRow(day, { body })),
      noteEventLinks: Object.keys(bodies).map((day) =>
        linkRow(day, 'Sync', `${day}T09:00:00+01:00`),
      ),
    });
    expect((await loadNote('n', TODAY, readClock())).outline).toEqual([
      { typed: '# Present', words: 'Present' },
      { typed: '## **Status**', words: 'Status' },
    ]);
  });
});
