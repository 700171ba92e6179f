import { createRandom } from '../../../test/data/random';
import { noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { faults } from '../../../test/fakes/faults';
import { storeRows, storedRows } from '../../../test/store';
import { enterNote, writeNote } from '../../../test/typing';
import { read } from '../db/connection';
import { noteTable } from '../db/notes';
import { deleteNote } from '.';
import { loadVersion, loadVersionRows } from './versions';

async function versions(noteId = 'n') {
  const rows = await loadVersionRows(noteId);
  return Promise.all(rows.map(async ({ id }) => (await loadVersion(id)).body));
}

const OLD =
  'Present: Ann, Bob and Priya. The budget is agreed, and the office moves in the spring.\n';
const PARAGRAPH = 'Ask Legal for the new contract';

/** Each text that is saved as Backspace takes `text` down to `length`, 7 letters at a time. */
const backspacing = (text, length = 0) =>
  text.length > length + 7
    ? [text, ...backspacing(text.slice(0, -7), length)]
    : [text, text.slice(0, length)];

test('a note keeps its text from before each of its last 30 visits that changed it', async () => {
  await writeNote('n', ['draft', 'v0']);
  for (let number = 1; number <= 32; number += 1) {
    await writeNote('n', `v${number - 1}`);
    await writeNote('n', ['half a thought', `v${number}`]);
  }
  expect(await versions()).toEqual(Array.from({ length: 30 }, (_, age) => `v${31 - age}`));
});

test.each([
  ['deleted at once', [OLD + PARAGRAPH, OLD]],
  ['typed over', [OLD + PARAGRAPH, `${OLD}x`]],
  ['pasted over', [OLD + PARAGRAPH, `${OLD}Something else, which is longer than it was`]],
  ['wiped by holding Backspace', backspacing(OLD + PARAGRAPH, OLD.length)],
  ['wiped slowly, then fast', [OLD + PARAGRAPH, OLD + PARAGRAPH.slice(0, -3), OLD]],
])('a new paragraph that is %s makes one version', async (_, texts) => {
  await storeRows({ notes: [noteRow('n', { body: OLD })] });
  await writeNote('n', texts);
  expect(await versions()).toEqual([OLD + PARAGRAPH, OLD]);
});

test('so does a title', async () => {
  await writeNote('n', [{ title: PARAGRAPH }, { title: 'x' }]);
  expect(await loadVersionRows('n')).toMatchObject([{ excerpt: PARAGRAPH }]);
});

test('each version is listed by what went after it', async () => {
  for (const body of [`${OLD}Roof\nDoor`, `${OLD}Door`, OLD, `${OLD}More`])
    await writeNote('n', body);
  const excerpts = (await loadVersionRows('n')).map(({ excerpt }) => excerpt);
  expect(excerpts).toEqual([OLD.trim(), 'Door', 'Roof']);
});

test('an emptied new note is dropped, unless a version holds 100 characters', async () => {
  await writeNote('n', backspacing(PARAGRAPH));
  expect((await storedRows()).notes).toEqual([]);
  await writeNote('n', backspacing(OLD + PARAGRAPH));
  expect(await versions()).toEqual([OLD + PARAGRAPH]);
});

test('ticks and mended typos make no version', async () => {
  const lines = Array.from({ length: 30 }, (_, count) => `- [ ] ${PARAGRAPH}\n`.repeat(count));
  await writeNote(
    'n',
    lines.flatMap((text) => [`${text}tpyo`, text]),
  );
  await writeNote('n', lines.at(-1).replace('[ ]', '[x]'));
  await writeNote('n', lines.at(-1));
  expect(await versions()).toEqual([]);
});

test('versions that differ by a typo push out no other, and no more are written than stay', async () => {
  await storeRows({ notes: [noteRow('n', { body: OLD })] });
  const lines = Array.from({ length: 40 }, (_, count) => `${PARAGRAPH}\n`.repeat(count));
  await writeNote('n', [...lines.flatMap((text) => [`${text}tpyo`, text]), 'x']);
  const writes = faults.steps.filter((step) => step.startsWith('sql INSERT INTO note_versions'));
  expect(writes).toHaveLength(1 + 30);
  const kept = await versions();
  expect([kept.length, kept[0].startsWith(lines.at(-1)), kept.at(-1)]).toEqual([30, true, OLD]);
});

test.each([
  ['at once', (text) => [text, '']],
  ['slowly', backspacing],
])(
  'at the limit, a corrected paragraph that is wiped %s is kept as it stood',
  async (_, wiping) => {
    for (let visit = 10; visit <= 41; visit += 1) await writeNote('n', `${OLD}Room ${visit}`);
    const corrected = `${OLD.replace('spring', 'autumn')}Room 41`;
    await writeNote('n', wiping(corrected));
    expect(await versions()).toContain(corrected);
  },
);

test('a save that fails still owes its version', async () => {
  await storeRows({ notes: [noteRow('n', { body: 'old' })] });
  const session = await enterNote('n');
  faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
  session.draft.edit({ body: 'new' });
  expect(await session.save()).toBeInstanceOf(Error);
  faults.reset();
  session.draft.edit({ body: 'newer' });
  await session.leave();
  expect(await versions()).toEqual(['old']);
});

test('deleting a note removes its versions, and Undo brings them back in order', async () => {
  for (const body of ['a', 'b', 'c']) await writeNote('n', body);
  const change = await deleteNote('n');
  expect(await versions()).toEqual([]);
  await change.undo();
  expect(await versions()).toEqual(['b', 'a']);
});

describe('typing, pasting and deleting at random speeds', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  /** Gives each text that was saved, the last one too, as `{ letter }` objects that tell twins apart. */
  async function typeAtRandom(id, { int, pick }) {
    const session = await enterNote(id, {});
    // Few letters, so that neighbours are often equal and a patch can be read in two ways.
    const fresh = (length) => Array.from({ length }, () => ({ letter: pick('abc \n') }));
    const saves = [];
    let letters = [];
    let cursor = 0;

    async function press(removed, inserted, pause) {
      const from = Math.max(0, cursor - removed);
      letters = [...letters.slice(0, from), ...fresh(inserted), ...letters.slice(cursor)];
      cursor = from + inserted;
      session.draft.type('body', textOf(letters));
      device.now += pause;
      jest.advanceTimersByTime(pause);
      const stored = await read((db) => noteTable.get(db, id));
      if (stored?.body === textOf(letters)) saves.push(letters);
    }

    session.draft.type('title', 'Kept');
    for (let burst = 0; burst < 12; burst += 1) {
      const pause = pick([30, 150, 400, 1100]);
      if (int(0, 2) === 0) cursor = int(0, letters.length);
      const keys = pick([
        Array(int(1, 40)).fill([0, 1]),
        Array(int(1, 30)).fill([1, 0]),
        [[0, int(20, 150)]],
        [[int(5, 60), 0]],
        [[int(30, 80), pick([1, 50])]],
      ]);
      for (const [removed, inserted] of keys) await press(removed, inserted, pause);
    }
    await session.leave();
    return [...saves, letters];
  }

  const textOf = (letters) => letters.map(({ letter }) => letter).join('');

  test('every removed run of 20 saved characters is in the note or a version', async () => {
    const random = createRandom(process.env.SEED ?? 19);
    let runCount = 0;
    for (let round = 0; round < 40; round += 1) {
      const saves = await typeAtRandom(`n${round}`, random);
      const kept = [textOf(saves.at(-1)), ...(await versions(`n${round}`))];
      if (kept.length > 30) continue;
      const left = new Set(saves.at(-1));
      saves.slice(0, -1).forEach((saved, number) => {
        const next = new Set(saves[number + 1]);
        for (let start = 0; start + 20 <= saved.length; start += 1) {
          const run = saved.slice(start, start + 20);
          // A run counts as it stood when its first letter went.
          if (run.some((each) => left.has(each)) || run.every((each) => next.has(each))) continue;
          expect([round, kept.some((text) => text.includes(textOf(run)))]).toEqual([round, true]);
          runCount += 1;
        }
      });
    }
    expect(runCount).toBeGreaterThan(1000);
  });
});
