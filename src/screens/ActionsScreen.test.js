import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Database } from 'node-sqlite3-wasm';
import { NativeModules, Platform, Share } from 'react-native';
import { dueActionTables } from '../../test/data/dueActions';
import { eventRow, noteRow } from '../../test/data/rows';
import { iosPicker } from '../../test/editor';
import { faults } from '../../test/fakes/faults';
import { system } from '../../test/fakes/notifeeNative';
import { databasePath } from '../../test/fakes/sqlite';
import { eventually, find, findText, launch, press, quit, type } from '../../test/launch';
import { takeLoggedErrors } from '../../test/loggedErrors';
import { bodyInput, select, typeKeys } from '../../test/noteInput';
import { alerts, at, pending, waitUntil } from '../../test/reminding';
import { restartProcess, settle, storeRows, storedRows } from '../../test/store';
import { addDays } from '../utils/days';

const labelsOf = (role, root = screen) =>
  root.queryAllByRole(role).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
const expectListed = (words) => eventually(() => expect(labelsOf('checkbox')).toEqual(words));
const expectTicked = (name, checked) =>
  eventually(() => screen.getByRole('checkbox', { name, checked }));
const expectBody = (body) =>
  eventually(async () => expect((await storedRows()).notes[0].body).toBe(body));

async function openWith(body, address = '/actions') {
  await storeRows({ notes: [noteRow('Plan', { body })] });
  launch(address);
}

test("a one-off meeting's action alerts on its morning, and is ticked from there", async () => {
  await storeRows({ events: [eventRow('Interview', '2027-01-06T11:00')] });
  launch('/events/Interview');
  await press('New linked note');
  await press('Action');
  await typeKeys(['Send the scorecard']);
  await press('Tomorrow', 'radio');
  await select((await bodyInput()).props.value.length);
  await typeKeys(['\n', 'Call referees']);
  await press('Tomorrow', 'radio');
  await quit();

  system.isForeground = false;
  await waitUntil('11:00', '2027-01-07');
  expect(alerts()).toEqual([['2 actions due', at('09:00', '2027-01-07')]]);
  system.launchWith(system.alerts[0]);
  launch('/');
  await act(() => waitUntil('11:00:02', '2027-01-07'));
  await find('Actions', 'heading');
  await press('Send the scorecard', 'checkbox');
  await expectTicked('Send the scorecard', true);
  await quit();

  await restartProcess();
  await waitUntil('10:00', '2027-01-08');
  launch('/notes');
  await expectListed(['Call referees']);
  await find('Overdue, due Thu 7 Jan. Change the day of Call referees');
  await press('Call referees. From Interview, Wed 6 Jan');
  await expectTicked(/^Send the scorecard/, true);
  expect(alerts()).toHaveLength(1);
});

test('actions stand under their days, the rest folded, and a search leaves what is shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await storeRows(dueActionTables());
  launch('/actions');
  await find('Overdue', 'heading');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    ...['Actions', 'Overdue', 'Today, Wed 6 Jan', 'Tomorrow, Thu 7 Jan'],
    ...['Fri 15 Jan', 'No due day'],
  ]);
  expect(labelsOf('checkbox')).toHaveLength(7);

  await type('Search actions', 'priya');
  await expectListed([
    'Priya: send the deck',
    'Priya: draft the plan',
    'Priya: find a venue by Friday',
  ]);
  await press('Share actions');
  await eventually(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    ...['Actions: priya', '', 'Overdue'],
    '☐ Priya: send the deck, due Tue 5 Jan (Team sync, Mon 4 Jan)',
    ...['', 'Fri 15 Jan'],
    '☐ Priya: draft the plan, due Fri 15 Jan (Team sync, Mon 4 Jan)',
    ...['', 'No due day'],
    '☐ Priya: find a venue by Friday (Team sync, Mon 4 Jan)',
  ]);
  await type('Search actions', 'nobody');
  await findText('No matches');
});

test("dozens of overdue actions give way to today's, and are still found and shared", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const late = Array.from(
    { length: 30 },
    (_, at) => `- [ ] Late ${at} due:${addDays('2027-01-05', -at)}`,
  );
  await openWith([...late, '- [ ] Pay due:2027-01-06', '- [ ] Some day'].join('\n'));
  await expectListed(['Late 0', 'Late 1', 'Late 2', 'Pay']);
  await press('Late 1', 'checkbox');
  await expectListed(['Late 0', 'Late 1', 'Late 2', 'Late 3', 'Pay']);
  await press('Share actions');
  await eventually(() => expect(share.mock.lastCall[0].message.match(/Late/g)).toHaveLength(29));
  await press('Plan, 1 open action');
  await expectListed(['Late 0', 'Late 1', 'Late 2', 'Late 3', 'Pay', 'Some day']);

  await type('Search actions', 'late 9');
  await expectListed(['Late 9', 'Late 19', 'Late 29']);
  await type('Search actions', '');
  await press('Show all 29');
  await find('Late 10', 'checkbox');
});

test("a row gives its action the day in its words, the meeting's next, any other or none", async () => {
  const { events, notes, noteEventLinks } = dueActionTables();
  const line = '- [ ] Find a venue by Friday';
  await storeRows({
    events,
    notes: [{ ...notes[0], categoryId: null, body: `Agreed\n${line}\nMore` }],
    noteEventLinks: noteEventLinks.slice(0, 1),
  });
  launch('/actions');
  await press('Team sync, Mon 4 Jan, 1 open action');
  await press(/^Set a due day/);
  await press('As written, Fri 8 Jan');
  await expectBody(`Agreed\n${line} due:2027-01-08\nMore`);

  await press(/^due Fri 8 Jan/);
  await find('Next meeting, Mon 11 Jan');
  expect(screen.queryByText('As written')).toBeNull();
  await press('Next meeting, Mon 11 Jan');
  await press(/^due Mon 11 Jan/);
  const picked = { timestamp: Date.parse('2027-01-20T12:00Z'), utcOffset: 0 };
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', ...picked });
  await press('Pick a date');
  if (Platform.OS === 'ios') {
    fireEvent(iosPicker(), 'change', { nativeEvent: picked });
    await press('Set Wed 20 Jan');
  }
  await expectBody(`Agreed\n${line} due:2027-01-20\nMore`);
  await eventually(() =>
    expect(pending().map(({ trigger }) => trigger.timestamp)).toEqual([at('09:00', '2027-01-20')]),
  );

  await press(/^due Wed 20 Jan/);
  await press('Clear due day');
  await expectBody(`Agreed\n${line}\nMore`);
  await eventually(() => expect(pending()).toEqual([]));
  expect((await storedRows()).notes[0].updatedAt).toBe(notes[0].updatedAt);
});

test('a ticked row stays until the user moves on, so a slip can be taken back', async () => {
  await openWith('- [ ] Pay due:2027-01-06\n- [ ] Call due:2027-01-06', '/notes');
  await press('Pay', 'checkbox');
  await expectTicked('Pay', true);
  await press('Call', 'checkbox');
  await expectTicked('Call', true);
  await press('Call', 'checkbox');
  await expectTicked('Call', false);
  await press(/Change the day of Call$/);
  await press(/^Tomorrow/);
  await expectListed(['Pay']);
  await press('Actions');
  await find('Tomorrow, Thu 7 Jan', 'heading');
  await expectListed(['Call']);
});

test('a tick that cannot be stored says so, and is never shown as done', async () => {
  await openWith('- [ ] Pay due:2027-01-06', '/notes');
  await find('Pay', 'checkbox');
  await act(settle);
  faults.failWhen((step) => step.startsWith('sql INSERT INTO notes'));
  await press('Pay', 'checkbox');
  await findText(/could not/i);
  faults.reset();
  takeLoggedErrors();
  await expectTicked('Pay', false);
  await press(/Change the day of Pay$/);
  await press(/^Tomorrow/);
  await expectListed([]);
});

test('with no open action, the screen says how to make one', async () => {
  await openWith('- [x] Done due:2027-01-06\n- [ ] ');
  await findText('No open actions');
  await findText(/tap the tick box/);
  expect(screen.queryByLabelText('Share actions')).toBeNull();
});

test('the notes that release 2.0 stored have their actions listed and set', async () => {
  copyFileSync(path.join(__dirname, '../../test/fixtures/schema-2.db'), databasePath());
  const db = new Database(databasePath());
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  const body = '- [ ] Wax the skis due:2027-01-08\n- [x] Book\n- [ ] Gloves';
  db.run("UPDATE notes SET body = ? WHERE id = 'packing'", [body]);
  db.close();
  system.permission = 'granted';
  launch('/actions');
  await press(/^Packing list, .*1 open action$/);
  await expectListed(['Wax the skis', 'Gloves']);
  await eventually(() =>
    expect(pending().map(({ notification }) => notification.body)).toContain('Wax the skis'),
  );
});

test("today's actions lead the Today card, which shows the rest on request", async () => {
  await storeRows(dueActionTables());
  launch('/notes');
  await find('Actions, 5 due');
  const card = () => within(screen.getByLabelText('Today'));
  expect(labelsOf('checkbox', card())[0]).toBe('Send the scorecard');
  expect(labelsOf('checkbox', card()).length).toBeLessThan(5);
  await press('Show all 18');
  expect(labelsOf('checkbox', card()).slice(-2)).toEqual([
    'Priya: send the deck',
    'Renew the domain',
  ]);
  expect(card().getAllByLabelText(/^Take notes for/)).toHaveLength(13);
});
