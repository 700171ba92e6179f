import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Share } from 'react-native';
import { TEAM_SYNC } from '../../test/data/teamSync';
import { media } from '../../test/fakes/media';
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
import { settle, storeRows, storedRows } from '../../test/store';

const RULE = '──────────';
const THIRD =
  'Team sync\nTue 5 Jan 2027, 09:00 – 10:00\n\nStatus\nOn track\n\nDecisions\n1. Hire a tester\n\nActions\n☐ Post the job due Fri 15 Jan';

let share;
beforeEach(() => {
  share = jest.spyOn(Share, 'share').mockReset().mockResolvedValue({});
  return storeRows(TEAM_SYNC);
});

const sharedText = () => eventually(() => share.mock.lastCall[0].message);
const printedText = () =>
  eventually(() => media.printed[0].html.split('<body>')[1].replace(/<[^>]+>/g, ''));
const shownDates = () => screen.getAllByText(/day \d+ \w+ 202/).map(({ props }) => props.children);
const bodyOf = async (id) => (await storedRows()).notes.find((note) => note.id === id).body;

describe('sending minutes while earlier dates have open actions', () => {
  test.each([
    ['This note alone', THIRD],
    [
      'With “Still open”',
      `${THIRD}\n\nStill open\n${RULE}\n☐ Draft the plan (from Mon 21 Dec 2026)\n☐ Call Bob due Mon 4 Jan (from Mon 14 Dec 2026)`,
    ],
  ])('"%s" sends just that', async (choice, text) => {
    launch('/notes/third');
    await press('Share note');
    expect(await answer(choice)).toContain('2 open actions');
    expect(await sharedText()).toBe(text);

    await press('More actions');
    await pickFromMenu('Export PDF');
    await answer(choice);
    const ofOtherNotes = /Draft the plan|Call Bob|Book the room|Hiring|Tell Sam/g;
    expect((await printedText()).match(ofOtherNotes)).toEqual(text.match(ofOtherNotes));
  });

  test('Cancel sends nothing', async () => {
    launch('/notes/third');
    await press('Share note');
    await answer('Cancel');
    await quit();
    expect(share).not.toHaveBeenCalled();
  });

  test("the first date's note goes in one tap", async () => {
    launch('/notes/first');
    await press('Share note');
    expect(await sharedText()).toMatch(/☑ Book the room$/);
  });
});

test('a double tap on Share opens one sheet', async () => {
  share.mockReturnValue(new Promise(() => {}));
  launch('/notes/first');
  await press('Share note');
  await eventually(() => expect(share).toHaveBeenCalled());
  await press('Share note');
  await act(settle);
  expect(share).toHaveBeenCalledTimes(1);
});

test.each([
  ['an event', '/events/mondays?day=2026-12-07', press],
  ['a note', '/notes/third', (name) => press('More actions').then(() => pickFromMenu(name))],
])('from %s, All minutes shows every part, newest first', async (_, path, choose) => {
  launch(path);
  await choose('All minutes');
  await findText('Hiring is slow');
  expect(shownDates().slice(-3)).toEqual([
    'Tuesday 5 January 2027',
    'Monday 21 December 2026',
    'Monday 14 December 2026',
  ]);
  expect(screen.queryByText('No offer')).toBeNull();
});

test('an action is ticked and given a day there, and a tap opens its note', async () => {
  launch('/events/tuesdays/minutes');
  await press('Call Bob', 'checkbox');
  await eventually(() => expect(screen.getByRole('checkbox', { name: 'Call Bob' })).toBeChecked());
  expect(await bodyOf('first')).toContain('- [x] Call Bob');

  await press('Set a due day for Draft the plan');
  await press(/^Tomorrow/);
  await findText('due Thu 7 Jan');
  fireEvent.press(await findText('Draft the plan'));
  expect((await findField('Note text')).props.value).toMatch(/Draft the plan due:2027-01-07$/);
});

test('a range can end today, the day that its picker opens on', async () => {
  const today = { timestamp: Date.parse('2027-01-06T12:00Z'), utcOffset: 0 };
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', ...today });
  launch('/events/tuesdays/minutes');
  await press('Dates, All dates');
  await press(/^Until/);
  if (Platform.OS === 'ios') await press('Set Wed 6 Jan');
  await findText('Wed 6 Jan 2027');
  await press('Done');
  await find('Dates, Until Wed 6 Jan 2027');
});

test('what a word and a range leave is what is shared', async () => {
  launch('/events/tuesdays/minutes');
  await findText('On track');
  await type('Search minutes', ' Decision');
  await eventually(() => expect(screen.queryAllByText('On track').length).toBe(0));
  await press('Export PDF');
  expect(await printedText()).toMatch(/Hire a tester.*pay waits.*Ship in March•Beta first$/);
  expect(await printedText()).not.toMatch(/On track|Call Bob|No offer/);
  await eventually(() =>
    expect(media.shared).toMatchObject([{ name: 'Minutes of Team sync.pdf' }]),
  );

  await press('Dates, All dates');
  await press('Last month', 'radio');
  await eventually(() => expect(shownDates()).toHaveLength(2));
  await press('Share as text');
  expect((await sharedText()).split('\n\n')).toEqual([
    'Minutes of Team sync\nTue 1 Dec 2026 – Thu 31 Dec 2026\nOnly lines about “Decision”',
    `Monday 21 December 2026\n${RULE}\nThe decision on pay waits`,
    `Monday 14 December 2026\n${RULE}\nDecisions\n• Ship in March\n  • Beta first`,
  ]);
});

test('a word that no line has leaves nothing to share', async () => {
  launch('/events/tuesdays/minutes');
  await type('Search minutes', 'sync');
  await findText('No line has these words');
  expect(screen.queryByLabelText('Export PDF')).toBeNull();
});

test('the minutes of a deleted event say so', async () => {
  launch('/events/gone/minutes');
  expect(await findText(/no longer exists/)).toBeTruthy();
});

test("an event's main action opens its date's note, once it has one", async () => {
  launch('/events/tuesdays?day=2027-01-12');
  await find('New linked note');
  expect(screen.queryByText('Open note')).toBeNull();
  await quit();
  launch('/events/tuesdays?day=2027-01-05');
  await press('Open note');
  expect(await findText('On track')).toBeTruthy();
});
