import { eventRow, noteRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { system } from '../../../test/fakes/notifeeNative';
import {
  alerts,
  at,
  doses,
  onAndroid,
  open,
  pending,
  storeAndOpen,
  waitUntil,
  writeNote,
} from '../../../test/reminding';
import { settle } from '../../../test/store';
import { write } from '../db/connection';
import { noteTable } from '../db/notes';
import { listenToReminders } from '.';

beforeAll(listenToReminders);
afterEach(settle);

const SCORECARD = '- [ ] Send the scorecard due:2027-01-07';

test('a day has one alert at 09:00, which names its open actions', async () => {
  await writeNote('Interview', `${SCORECARD}\n- [x] Book a room due:2027-01-07\n- [ ] Some day`);
  await writeNote('Review', '- [ ] Call **Priya** due:2027-01-07\n- [ ] Pay due:2027-01-09');
  system.isForeground = false;
  await waitUntil('12:00', '2027-01-12');
  expect(system.timesAsked).toBe(1);
  expect(system.alerts).toMatchObject([
    {
      title: '2 actions due',
      body: 'Send the scorecard · Call Priya',
      at: at('09:00', '2027-01-07'),
    },
    { title: '1 action due', body: 'Pay', at: at('09:00', '2027-01-09') },
  ]);
});

test('it names five actions, each in brief, and counts the rest', async () => {
  const words = ['x'.repeat(5000), ...'bcdefg'];
  await writeNote('List', words.map((each) => `- [ ] ${each} due:2027-01-07`).join('\n'));
  expect(pending()[0].notification.body).toBe(`${'x'.repeat(79)}… · b · c · d · e · and 2 more`);
});

test.each([
  ['a tick', () => writeNote('Interview', SCORECARD.replace('[ ]', '[x]')), []],
  ['a delete', () => write((db) => noteTable.remove(db, 'Interview')), []],
  ['a new day', () => writeNote('Interview', SCORECARD.replace('-07', '-08')), ['2027-01-08']],
])('the alarm follows %s', async (_, change, days) => {
  await writeNote('Interview', SCORECARD);
  await change();
  await waitUntil('12:00', '2027-01-12');
  expect(alerts()).toEqual(days.map((day) => ['1 action due', at('09:00', day)]));
});

test('neither another action for that day nor travel west repeats the alert', async () => {
  await writeNote('Interview', SCORECARD);
  await waitUntil('09:30', '2027-01-07');
  device.zone = 'America/New_York';
  await writeNote('Review', '- [ ] Call Priya due:2027-01-07');
  await waitUntil('12:00', '2027-01-09');
  expect(system.alerts).toHaveLength(1);
});

test('it is one of the 60, and one that is far off gets the hand-over', async () => {
  await storeAndOpen(doses(), 0, { notes: [noteRow('Interview', { body: SCORECARD })] });
  await settle();
  const titles = pending().map(({ notification }) => notification.title);
  expect([titles.length, titles.includes('1 action due')]).toEqual([61, true]);

  const notes = [noteRow('Car', { body: '- [ ] Renew the insurance due:2027-06-01' })];
  await storeAndOpen([eventRow('Fair', '2027-07-01')], 0, { notes });
  await settle();
  expect(pending().map(({ notification }) => notification.body)).toEqual([
    'Renew the insurance. Open Calendar Notes to keep reminders coming',
  ]);
});

onAndroid(
  'one that the system failed to deliver is shown on its day, and counted after it',
  async () => {
    await writeNote('Interview', `${SCORECARD}\n- [ ] Pay due:2027-01-08`);
    system.forceStop();
    await waitUntil('15:00', '2027-01-08');
    await open();
    expect(system.alerts).toMatchObject([
      { title: '1 reminder was missed', body: '1 action due' },
      { title: '1 action due', body: 'Pay' },
    ]);
  },
);
