import { screen } from '@testing-library/react-native';
import { faults } from '../test/fakes/faults';
import { system } from '../test/fakes/notifeeNative';
import { eventually, press, quit } from '../test/launch';
import { takeLoggedErrors } from '../test/loggedErrors';
import { settle, storeRows, storedPhotos, storedRows } from '../test/store';
import { ACTIONS, random, starterRows } from '../test/walkActions';
import { read } from './services/db/connection';
import { sweepPhotos } from './services/photos/store';

const ROUNDS = Number(process.env.WALK_ROUNDS ?? 4);
const WRITE = /^(sql (BEGIN|COMMIT|INSERT|UPDATE|DELETE)|write |mkdir |delete )/;

const showsFailure = () => screen.queryAllByText(/could not|^Not saved/i).length > 0;

const contentOf = ({ scheduledAlarms: _, ...tables }) =>
  Object.values(tables)
    .flat()
    .map((row) => JSON.stringify(row))
    .sort()
    .join();

/** Takes the last press, often with one write failing. It must take effect, or the user be told. */
async function commitUnderFault(label, { commit, isDone }) {
  let writesLeft = random.chance(0.5) ? random.int(1, 6) : Infinity;
  faults.failWhen((name) => WRITE.test(name) && (writesLeft -= 1) === 0);
  await commit();
  const outcome = await eventually(async () => {
    if (await isDone(await storedRows())) return 'done';
    expect([label, showsFailure()]).toEqual([label, true]);
    return 'reported';
  });
  await settle();
  faults.reset();
  return outcome;
}

/** Each round takes every action once, in a new order. */
function* planWalk() {
  for (let round = 0; round < ROUNDS; round += 1) {
    for (const left = Object.keys(ACTIONS); left.length > 0;) {
      yield* left.splice(random.int(0, left.length - 1), 1);
    }
  }
}

test('a random walk with failing writes and undos reports each loss and leaves sound data', async () => {
  system.permission = 'granted';
  await storeRows(starterRows('first'));
  const counts = { done: 0, reported: 0, undone: 0 };

  for (const [step, planned] of [...planWalk()].entries()) {
    const rows = await storedRows();
    const [event, note] = [random.pick(rows.events), random.pick(rows.notes)];
    const action = event && note ? planned : 'importBackup';
    const lastPress = await ACTIONS[action]({ name: `step${step}`, rows, event, note });
    await settle();
    const before = contentOf(await storedRows());
    counts[await commitUnderFault(`${step} ${action}`, lastPress)] += 1;

    if (screen.queryByText('Undo') && random.chance(0.7)) {
      const outcome = await commitUnderFault(`${step} undo of ${action}`, {
        commit: () => press('Undo'),
        isDone: (after) => contentOf(after) === before,
      });
      counts[outcome === 'done' ? 'undone' : outcome] += 1;
    }
    await quit();
    expect(takeLoggedErrors().filter((line) => !line.includes('Injected failure'))).toEqual([]);
  }

  // What a failed delete left behind goes at the next launch.
  await sweepPhotos();
  const { attachments } = await storedRows();
  expect(Object.keys(storedPhotos()).sort()).toEqual(attachments.map((row) => row.fileName).sort());
  expect(await read((db) => db.all('PRAGMA integrity_check'))).toEqual([{ integrity_check: 'ok' }]);
  expect(await read((db) => db.all('PRAGMA foreign_key_check'))).toEqual([]);
  expect(counts.done).toBeGreaterThan(counts.reported);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(ROUNDS / 2);
});
