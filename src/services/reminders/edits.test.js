import { eventRow } from '../../../test/data/rows';
import { edit, minuteOf, remove, settled } from '../../../test/edit';
import { system } from '../../../test/fakes/notifeeNative';
import {
  at,
  onAndroid,
  save,
  snoozeLatest,
  storeAndOpen,
  waitUntil,
} from '../../../test/reminding';
import { settle } from '../../../test/store';
import { listenToReminders } from '.';

beforeAll(listenToReminders);
afterEach(settle);

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
const SCOPES = ['one', 'following', 'all'];

const heard = () => system.alerts.map(({ at: time, body, subtitle }) => [time, body, subtitle]);
const alert = (time, start = '12:20', date) => [at(time), `Starts at ${start}`, date];

/** Wednesdays at 12:20, so that today's alert comes at 12:05. */
const createSync = async (fields) =>
  (await save('2026-12-23T12:20', { rule: 'weekly', ...fields })).eventId;

async function snoozeSync() {
  const id = await createSync();
  await waitUntil('12:06');
  await snoozeLatest();
  return id;
}

const CHANGES = {
  'a delete': (id, scope) => remove(id, TODAY, scope),
  'a new title': (id, scope) => edit(id, TODAY, scope, { title: 'Review' }),
  'a new time': (id, scope) => edit(id, TODAY, scope, { startMinute: minuteOf('16:00') }),
  'a new day': (id, scope) => edit(id, TODAY, scope, { startDay: TOMORROW }),
  'other reminders': (id, scope) => edit(id, TODAY, scope, { reminderOffsets: [0] }),
};

describe.each(SCOPES)('in the scope "%s"', (scope) => {
  describe.each(Object.entries(CHANGES))('%s that is undone', (_, change) => {
    test.each([
      ['the alert falls due', '12:04:57', '12:05:03'],
      ['nothing falls due', '12:09:57', '12:10:03'],
      ['the snooze falls due', '12:15:57', '12:16:03'],
    ])('loses and repeats nothing when %s in between', async (__, changedAt, undoneAt) => {
      const isSnoozedFirst = changedAt > '12:06';
      const id = await (isSnoozedFirst ? snoozeSync() : createSync());
      await waitUntil(changedAt);
      const { undo } = await change(id, scope);
      await waitUntil(undoneAt);
      system.tray.clear();
      await settled(undo());
      if (!isSnoozedFirst) await waitUntil('12:06').then(snoozeLatest);
      await waitUntil('20:00', TOMORROW);
      const minutes = heard().map(([time]) => time - (time % 60_000));
      expect(minutes).toEqual([at('12:05'), at('12:16')]);
    });
  });

  test.each(['before', 'after'])('a snooze pressed %s a move follows its date', async (when) => {
    const id = await createSync();
    await waitUntil('12:06');
    if (when === 'before') await snoozeLatest();
    await edit(id, TODAY, scope, { startDay: TOMORROW });
    if (when === 'after') await snoozeLatest();
    await waitUntil('20:00');
    expect(heard()).toEqual([alert('12:05'), alert('12:16', '12:20', 'Thu 7 Jan')]);
  });

  test('a snooze follows a date that is brought forward', async () => {
    const id = await createSync({ reminderOffsets: [7 * 1440] });
    await waitUntil('12:21');
    await snoozeLatest();
    await edit(id, '2027-01-13', scope, { startDay: '2027-01-12' });
    await waitUntil('20:00');
    expect(heard().slice(1)).toEqual([alert('12:31', '12:20', 'Tue 12 Jan')]);
  });

  test.each(['before', 'after'])('a snooze pressed %s a delete ends in silence', async (when) => {
    const id = await createSync();
    await waitUntil('12:06');
    if (when === 'before') await snoozeLatest();
    await remove(id, TODAY, scope);
    if (when === 'after') await snoozeLatest();
    await waitUntil('20:00');
    expect(heard()).toEqual([alert('12:05')]);
  });

  test('a snooze pressed between an edit and its undo stops neither', async () => {
    const id = await createSync();
    await waitUntil('12:06');
    const { undo } = await edit(id, TODAY, scope, { startDay: TOMORROW });
    await snoozeLatest();
    await settled(undo());
    await waitUntil('20:00');
    expect(heard()).toEqual([alert('12:05'), alert('12:16')]);
  });

  test('a reminder added seconds after an alert does not repeat that alert', async () => {
    const id = await createSync();
    await waitUntil('12:05:10');
    system.tray.clear();
    await edit(id, TODAY, scope, { reminderOffsets: [5, 15] });
    await waitUntil('20:00');
    expect(heard()).toEqual([alert('12:05'), alert('12:15')]);
  });

  onAndroid('an inexact alarm that is running late outlives a delete and its undo', async () => {
    system.allowsExact = false;
    const id = await createSync();
    await waitUntil('12:07');
    await settled((await remove(id, TODAY, scope)).undo());
    await waitUntil('20:00');
    expect(heard()).toEqual([alert('12:07')]);
  });
});

describe('two parts of a meeting on one day', () => {
  const later = '15:00';
  beforeEach(async () => {
    // As a calendar file with two rules for one event gives them.
    const fields = { recurrence: 'daily', meetingId: 'sync' };
    await storeAndOpen(
      ['12:20', later].map((time) => eventRow(time, `2027-01-04T${time}`, fields)),
      15,
    );
    await waitUntil('14:46');
    await snoozeLatest();
  });
  const both = [alert('12:05'), alert('14:45', '15:00')];

  test('each remind, and a snooze keeps to its own through another split', async () => {
    await edit(later, TODAY, 'following', { title: 'Review' });
    await waitUntil('20:00');
    expect(heard()).toEqual([...both, alert('14:56', '15:00')]);
  });

  test.each(['one', 'following'])(
    'a delete of "%s" leaves no snooze to the other',
    async (scope) => {
      await remove(later, TODAY, scope);
      await waitUntil('20:00');
      expect(heard()).toEqual(both);
    },
  );
});
