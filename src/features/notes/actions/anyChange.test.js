import { backupZip } from '../../../../test/data/backupZip';
import { createRandom } from '../../../../test/data/random';
import { device } from '../../../../test/fakes/device';
import { system } from '../../../../test/fakes/notifeeNative';
import { restore } from '../../../../test/pickBackup';
import { at, pending } from '../../../../test/reminding';
import { settle, storedRows } from '../../../../test/store';
import { enterNote } from '../../../../test/typing';
import { loadDueActions } from '../../../services/actions';
import { loadOverview } from '../../../services/actions/overview';
import { loadToday } from '../../../services/actions/today';
import { readClock } from '../../../services/clock';
import { deleteNote } from '../../../services/notes';
import { loadVersion, loadVersionRows } from '../../../services/notes/versions';
import { listenToReminders, restartReminders } from '../../../services/reminders';
import { addDays } from '../../../utils/days';
import { setActionDay, tickAction } from './changeAction';

const STEPS = 200;
const IDS = ['a', 'b', 'c', 'd'];
const MARKS = ['- [ ] ', '- [ ] ', '* [ ] ', '  - [ ] ', '[ ] ', '- [x] ', '- [X] ', '- ', ''];
const random = createRandom(process.env.SEED ?? 'actions');
const someDay = () => addDays(readClock().today, random.int(-3, 6));
const bodyOf = (session) => session.draft.getState().body;

let lineCount = 0;
function someLine() {
  const due = random.pick(['', ` due:${someDay()}`, ` due:${someDay()}`, ` Due: ${someDay()}`]);
  return `${random.pick(MARKS)}task${(lineCount += 1)}z${due}`;
}

function edited(body) {
  const lines = body.split('\n');
  const added = Array.from({ length: random.int(1, 3) }, someLine);
  lines.splice(random.int(0, lines.length), random.int(0, 2), ...added);
  return lines.join(random.chance(0.1) ? '\r\n' : '\n');
}

/** The open actions as the stored text has them, read without the app's own reader. */
const readText = async () =>
  (await storedRows()).notes.flatMap(({ id, body }) =>
    Array.from(body.matchAll(/\[ \] (task\d+z)(?: due: ?(\S+))?/gi), ([, words, due = null]) => ({
      noteId: id,
      words,
      due,
    })),
  );

const named = (actions) => actions.map(({ noteId, words, due }) => `${noteId} ${words} ${due}`);
const listAll = async () =>
  (await loadOverview({ query: '', toggledIds: IDS }, readClock())).actions;

async function expectListsAndAlarms(label) {
  const clock = readClock();
  const { today } = clock;
  const open = await readText();
  const expectList = (list, isIn) =>
    expect([label, named(list).sort()]).toEqual([label, named(open.filter(isIn)).sort()]);
  expectList(await listAll(), () => true);
  const days = await loadDueActions(today, addDays(today, 2), clock);
  expectList(days.actions, ({ due }) => due >= today && due <= addDays(today, 2));

  const card = await loadToday(clock);
  const dueByNow = named(open.filter(({ due }) => due && due <= today));
  expect([card.count, card.actions.length]).toEqual([
    dueByNow.length,
    Math.min(10, dueByNow.length),
  ]);
  expect(dueByNow).toEqual(expect.arrayContaining(named(card.actions)));

  const coming = [...new Set(open.map(({ due }) => due))]
    .filter((day) => day && at('09:00', day) > device.now)
    .sort();
  const alarms = pending().sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);
  expect([label, alarms.map(({ trigger }) => trigger.timestamp)]).toEqual([
    label,
    coming.map((day) => at('09:00', day)),
  ]);
  for (const [place, { notification }] of alarms.entries()) {
    const words = open.filter(({ due }) => due === coming[place]).map((action) => action.words);
    const spoken = notification.body.match(/task\d+z/g);
    expect([label, parseInt(notification.title, 10)]).toEqual([label, words.length]);
    expect(spoken).toHaveLength(Math.min(5, words.length));
    expect(words).toEqual(expect.arrayContaining(spoken));
  }
  return alarms.length;
}

/** Changes a listed action, often while its note is open with words that are not saved yet. */
async function changeFromList(change, lineAfter) {
  const action = random.pick(await listAll());
  if (!action) return false;
  const storedBody = async () =>
    (await storedRows()).notes.find(({ id }) => id === action.noteId).body;
  const session = random.chance(0.5) && (await enterNote(action.noteId));
  if (session) session.draft.edit({ body: `${someLine()}\n${bodyOf(session)}` });
  const before = session ? bodyOf(session) : await storedBody();
  await change(action);
  const line = new RegExp(String.raw`\[ \] (${action.words})(?: (due: ?)\S+)?`, 'i');
  expect(await storedBody()).toBe(before.replace(line, lineAfter));
  if (session) await session.leave();
  return true;
}

function createSteps() {
  let deletion = null;
  let backup = null;
  const someNote = async () => random.pick((await storedRows()).notes);
  async function edit() {
    const session = await enterNote(random.pick(IDS), {});
    session.draft.edit({ body: edited(bodyOf(session)) });
    await session.leave();
    return true;
  }
  return {
    edit,
    editMore: edit,
    tick: () =>
      changeFromList(
        (action) => tickAction(action, true),
        (line) => line.replace('[ ]', '[x]'),
      ),
    setDay() {
      const day = random.chance(0.8) ? someDay() : null;
      return changeFromList(
        (action) => setActionDay(action, day),
        (_, words, mark = 'due:') => `[ ] ${words}${day ? ` ${mark}${day}` : ''}`,
      );
    },
    async delete() {
      const note = await someNote();
      if (note) deletion = await deleteNote(note.id);
      return Boolean(note);
    },
    async undo() {
      const canUndo = await deletion?.canUndo();
      if (canUndo) await deletion.undo();
      deletion = null;
      return canUndo;
    },
    async bringBack() {
      const note = await someNote();
      const version = note && random.pick(await loadVersionRows(note.id));
      if (!version) return false;
      const session = await enterNote(note.id);
      await session.bringBack(await loadVersion(version.id));
      await session.leave();
      return true;
    },
    async restore() {
      const older = backup;
      backup = await backupZip({ notes: (await storedRows()).notes });
      deletion = null;
      if (older) await restore(older).then(() => restartReminders({ hasReminders: false }));
      return Boolean(older);
    },
    async wait() {
      await system.advanceTo(device.now + random.int(1, 12) * 3_600_000, settle);
      return true;
    },
  };
}

test("whatever changes the notes, the lists and the alarms say what the notes' text says", async () => {
  listenToReminders();
  const steps = createSteps();
  const counts = Object.fromEntries(Object.keys(steps).map((name) => [name, 0]));
  let alarmCount = 0;
  for (let step = 0; step < STEPS; step += 1) {
    const name = random.pick(Object.keys(steps));
    if (await steps[name]()) counts[name] += 1;
    await settle();
    alarmCount += await expectListsAndAlarms(`${step} ${name}`);
  }
  expect(Object.entries(counts).filter(([, count]) => count < 3)).toEqual([]);
  expect(alarmCount).toBeGreaterThan(STEPS / 2);
});
