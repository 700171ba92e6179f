import { fireEvent, screen, within } from '@testing-library/react-native';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import {
  answer,
  eventually,
  find,
  findField,
  findText,
  launch,
  pickFromMenu,
  press,
  quit,
  type,
} from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import { bodyInput, typeKeys } from '../../test/noteInput';

const SYNC = eventRow('Sync', '2026-12-02T09:00', { recurrence: 'weekly' });
const DECEMBER = {
  events: [SYNC],
  notes: [
    noteRow('Minutes', {
      body: '- [ ] Call Bob\n- [ ] Pay',
      createdAt: '2026-12-09T08:30:00.000Z',
    }),
  ],
  noteEventLinks: [linkRow('Minutes', 'Sync', '2026-12-09T09:00:00+01:00')],
};

const bodies = async () => (await storedRows()).notes.map(({ body }) => body);
const isTicked = (name) => screen.getByRole('checkbox', { name }).props.accessibilityState.checked;

async function restartAt(path) {
  await quit();
  launch(path);
}

async function splitSeries() {
  await press('Edit');
  await type('Title', 'Sync, new room');
  await press('Save');
  await answer(/^This and following/);
  await find('Undo');
}

test.each([
  ['a series', () => {}],
  ['a series after "This and following"', splitSeries],
])("in %s, last week's open actions tick at the next meeting", async (_, prepare) => {
  await storeRows({ events: [SYNC] });
  launch('/events/Sync?day=2027-01-06');
  await press('New linked note');
  await press('Action');
  await typeKeys(['Book', '\n', 'Call', '\n', 'Send', '\n', '\n']);
  await press('Done');
  await press('Book', 'checkbox');
  await restartAt('/events/Sync?day=2027-01-13');
  await prepare();

  await restartAt('/events/Sync?day=2027-01-13');
  await press('Call', 'checkbox');
  await eventually(() => expect(isTicked('Call')).toBe(true));
  expect(within(screen.getByLabelText('Open actions')).getAllByRole('checkbox')).toHaveLength(2);

  await restartAt('/notes');
  await press(/^Sync, .*Wed 6 Jan 2027, 2 of 3 done$/);
  await find('Send', 'checkbox');
  expect(['Book', 'Call', 'Send'].map(isTicked)).toEqual([true, true, false]);
  expect(await bodies()).toEqual(['- [x] Book\n- [x] Call\n- [ ] Send\n']);
});

test('a tick reaches a note that is open further down, and its next key keeps it', async () => {
  await storeRows({
    ...DECEMBER,
    notes: [...DECEMBER.notes, noteRow('Later')],
    noteEventLinks: [
      ...DECEMBER.noteEventLinks,
      linkRow('Later', 'Sync', '2026-12-16T09:00:00+01:00'),
    ],
  });
  launch('/notes/Minutes');
  await press(/^Linked event/);
  await press('Open event');
  await press(/^Later/);
  await press('Pay', 'checkbox');
  await eventually(() => expect(isTicked('Pay')).toBe(true));
  await press('Back');
  await find('New linked note');
  await press('Back');
  await typeKeys('!');
  await quit();
  expect(await bodies()).toContain('- [ ] Call Bob\n- [x] Pay!');
});

test('Back retraces a link, and one note on two screens keeps the words of both', async () => {
  await storeRows(DECEMBER);
  launch('/events/Sync?day=2027-01-06');
  await press(/^Minutes/);
  await press(/^Linked event/);
  await press('Open event');
  await findText('Notes for this date');
  await press(/^Minutes/);
  await typeKeys('1');
  await press('Back');
  await findText('Notes for this date');
  await press('Back');
  await typeKeys('2');
  await press('Back');
  await findText('Notes from other dates');
  await eventually(async () => expect(await bodies()).toEqual(['- [ ] Call Bob\n- [ ] Pay12']));
});

test('a wiped note comes back after a restart, and so does what replaced it', async () => {
  await storeRows({ notes: [noteRow('n', { body: 'Precious words' })] });
  launch('/notes/n');
  await type('Note text', 'x');
  await restartAt('/notes/n');
  for (const text of ['Precious words', 'x']) {
    await press('More actions');
    await pickFromMenu('Earlier versions');
    fireEvent.press(await findText(text));
    await press('Bring back');
    await eventually(async () => expect(await bodies()).toEqual([text]));
  }
  await press('Undo edit');
  expect((await bodyInput()).props.value).toBe('Precious words');
});

test('leaving the whole series in a later visit asks for the date', async () => {
  await storeRows(DECEMBER);
  launch('/notes/Minutes');
  await press(/^Linked event/);
  fireEvent(await findField('Link to the whole series'), 'valueChange', true);
  await find('Linked event, Sync, Every Wednesday');
  await restartAt('/notes/Minutes');
  await press(/^Linked event/);
  fireEvent(await findField('Link to the whole series'), 'valueChange', false);
  await press(/^Wed 9 Dec 2026/);
  await find(/^Linked event, Sync, Wed 9 Dec 2026/);
  expect((await storedRows()).noteEventLinks).toEqual(DECEMBER.noteEventLinks);
});

test("the Today card folds what is over, counts open actions, and opens the series' note", async () => {
  device.now = Date.parse('2027-01-06T15:20:00+01:00');
  await storeRows({
    events: [
      SYNC,
      ...['08', '11', '15', '17'].map((hour) => eventRow(`At ${hour}`, `2027-01-06T${hour}:00`)),
    ],
    notes: [...DECEMBER.notes, noteRow('Agenda', { body: 'Wins' })],
    noteEventLinks: [...DECEMBER.noteEventLinks, linkRow('Agenda', 'Sync')],
  });
  launch('/notes');
  await find(/^At 15/);
  expect(screen.queryByText('At 11')).toBeNull();
  await press('3 finished events');
  await find(/^Sync, .*2 open actions$/);
  await press('Take notes for Sync');
  expect((await bodyInput()).props.value).toBe('Wins');
});

test('with the keyboard down, the action button adds an action and leaves the last one', async () => {
  await storeRows(DECEMBER);
  launch('/notes/Minutes');
  await typeKeys('!');
  await press('Done');
  await press('Action');
  expect((await bodyInput()).props.value).toBe('- [ ] Call Bob\n- [ ] Pay!\n- [ ] ');
});

test('a correction that iOS makes as the keyboard closes does not bring the keyboard back', async () => {
  await storeRows({ notes: [noteRow('n')] });
  launch('/notes/n');
  await typeKeys('teh');
  await press('Done');
  await type('Note text', 'the');
  expect(screen.queryAllByLabelText('Done').length).toBe(0);
  await quit();
  expect(await bodies()).toEqual(['the']);
});
