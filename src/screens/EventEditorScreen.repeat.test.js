import { screen } from '@testing-library/react-native';
import { edit, minuteOf, remove, shown } from '../../test/edit';
import { choose, pick, setRepeat } from '../../test/editor';
import { answer, find, findText, launch, press, type } from '../../test/launch';
import { storedRows } from '../../test/store';
import { storeSeries } from '../../test/weeklySync';
import { saveSettings } from '../services/settings';
import { briefDate, shortDate } from '../services/wording';

const storedDays = async (from = '2027-01-01') =>
  (await shown(from, '2029-12-31')).map((line) => line.slice(0, 10));

async function startOn(day, ...choices) {
  launch(`/event-editor?day=${day}`);
  await type('Title', 'Meeting');
  await setRepeat(...choices);
}

/** The form names these days, and Save stores them as the first ones. */
async function expectFirstDays(days) {
  const word = (day) => (days.at(-1) < '2028' ? briefDate(day) : shortDate(day));
  await findText(`Next: ${days.map(word).join(', ')}`);
  await press('Save');
  await find('New event');
  expect((await storedDays()).slice(0, 3)).toEqual(days);
}

test.each([
  ['Every weekday', ['Weekly', 'Monday to Friday'], '2027-01-11 2027-01-12 2027-01-13'],
  ['Every Saturday', ['Weekly', 'Saturday'], '2027-01-09 2027-01-16 2027-01-23'],
  ['Every Tuesday', ['Weekly', 'Tuesday'], '2027-01-12 2027-01-19 2027-01-26'],
  [
    'Every Tuesday, Wednesday, Thursday and Friday',
    ['Weekly', 'Monday to Friday', 'Monday'],
    '2027-01-12 2027-01-13 2027-01-14',
  ],
  ['Every month on the 1st and the 9th', ['Monthly', '1', '9'], '2027-01-09 2027-02-01 2027-02-09'],
  ['Every month on the last day', ['Monthly', 'Last day'], '2027-01-31 2027-02-28 2027-03-31'],
  [
    'Every month on the last Friday',
    ['Monthly', 'By weekday', 'Last', 'Friday'],
    '2027-01-29 2027-02-26 2027-03-26',
  ],
  [
    'Every year on the fourth Thursday in November',
    ['Yearly', 'By weekday', 'Fourth', 'Thursday', 'November'],
    '2027-11-25 2028-11-23 2029-11-22',
  ],
])('from a Saturday, "%s" stores the dates that it shows', async (words, choices, days) => {
  await startOn('2027-01-09', ...choices);
  await findText(words);
  await expectFirstDays(days.split(' '));
});

test('the manual’s steps for the bins give one day of every second week', async () => {
  await startOn('2027-01-09', 'Weekly');
  await press('Less often');
  await choose('Tuesday');
  await findText('Every 2 weeks on Tuesday');
  await expectFirstDays(['2027-01-12', '2027-01-26', '2027-02-09']);
});

test.each([
  [0, ['2027-01-10', '2027-01-11', '2027-01-24']],
  [1, ['2027-01-10', '2027-01-18', '2027-01-24']],
])('every second week counts weeks from the chosen first day, %i', async (weekStart, days) => {
  await saveSettings({ weekStart });
  await startOn('2027-01-10', 'Weekly', 'Sunday', 'Monday');
  await press('Less often');
  await expectFirstDays(days);
});

test('a new start takes the rule along, and the form says what is skipped', async () => {
  await startOn('2027-01-09', 'Monthly');
  await pick('Start date', '2027-01-31T12:00');
  await findText('Months without a day 31 are skipped.');
  await expectFirstDays(['2027-01-31', '2027-03-31', '2027-05-31']);
});

test('an end date is inclusive, and cannot come before the start', async () => {
  await startOn('2027-01-09', 'Weekly', 'On a date');
  await pick('Repeat end date', '2027-01-16T12:00');
  await pick('Start date', '2027-01-23T12:00');
  await findText('The repeat cannot end before the event starts');
  await press('Save');
  await find('Repeat end date, Sat 16 Jan 2027');
  await pick('Start date', '2027-01-09T12:00');
  await expectFirstDays(['2027-01-09', '2027-01-16']);
});

test('an interval that is no number in range holds the form open', async () => {
  await startOn('2027-01-09', 'Daily');
  for (const typed of ['', '0', '1.5', 'x', '1000']) {
    await type('Repeat every', typed);
    await press('Save');
    await findText('Repeat every 1 to 999');
  }
  await type('Repeat every', '٣');
  await expectFirstDays(['2027-01-09', '2027-01-12', '2027-01-15']);
});

describe('a stored series', () => {
  test('lists its next dates without the deleted one, and with the moved one', async () => {
    await storeSeries();
    await remove('sync', '2027-01-18', 'one');
    await edit('sync', '2027-01-25', 'one', { startDay: '2027-01-27' });
    launch('/event-editor?id=sync&day=2027-01-11');
    expect(await findText('Next: Mon 11 Jan, Wed 27 Jan, Mon 1 Feb')).toBeTruthy();
  });

  test('names the answer that gives its dates, where the answers differ', async () => {
    await storeSeries();
    launch('/event-editor?id=sync&day=2027-01-18');
    await setRepeat('After');
    await type('Number of times', '2');
    await findText('Next: Mon 18 Jan, Mon 25 Jan');
    await findText(/That is with “This and following”/);
    await press('Save');
    await answer('This and following');
    await find('Edit');
    expect(await storedDays('2027-01-18')).toEqual(['2027-01-18', '2027-01-25']);
  });

  test('is unchanged by a look at the other kinds', async () => {
    await storeSeries({ recurrenceRule: { interval: 2, byDay: ['MO', 'TH'], weekStart: 'SU' } });
    const { events } = await storedRows();
    launch('/event-editor?id=sync&day=2027-01-18');
    await setRepeat('Monthly', 'None', 'Weekly', 'Friday', 'Friday');
    await press('Save');
    await find('New event');
    expect((await storedRows()).events).toEqual(events);
  });

  test('keeps a rule that the editor cannot build, and shows it in words', async () => {
    const recurrenceRule = { byDay: ['MO', 'TU', 'WE', 'TH', 'FR'], bySetPos: [-1] };
    await storeSeries({ recurrence: 'monthly', recurrenceRule }, '2027-01-29T09:00');
    launch('/event-editor?id=sync&day=2027-01-29');
    await press('Repeat, As imported');
    await findText('Next: Fri 29 Jan, Fri 26 Feb, Wed 31 Mar');
    expect(screen.queryByLabelText('Repeat every')).toBeNull();
    await choose('Monthly');
    await findText('Every month on the 29th');
    await choose('As imported', 'After');
    await findText('Every month on the last weekday, 10 times');
    await press('Save');
    await answer('All events');
    await find('Edit');
    expect((await storedRows()).events[0].recurrenceRule).toEqual({ ...recurrenceRule, count: 10 });
  });
});

describe('the question', () => {
  test('from a moved date, says what time the other dates would get', async () => {
    await storeSeries();
    await edit('sync', '2027-01-18', 'one', { startMinute: minuteOf('14:00') });
    launch('/event-editor?id=sync&day=2027-01-18');
    await pick('Start time', '2000-01-01T12:00');
    await press('Save');
    expect(await answer('Cancel')).toContain('Every Monday, 12:00 – 13:00\nFrom Mon 4 Jan 2027');
  });

  test('says that a new rule takes a note off its date, and Cancel stores nothing', async () => {
    await storeSeries();
    const before = await storedRows();
    launch('/event-editor?id=sync&day=2027-01-18');
    await setRepeat('Yearly');
    await press('Save');
    await find('All events');
    expect(screen.queryByText('This event only')).toBeNull();
    expect(await answer('Cancel')).toMatch(/From Mon 18 Jan 2027.*\n1 note loses its date/);
    expect(await storedRows()).toEqual(before);
  });

  test('says that ending the repeat gives past minutes another date', async () => {
    await storeSeries();
    launch('/event-editor?id=sync&day=2027-01-18');
    await setRepeat('None');
    await press('Save');
    expect(await answer('Cancel')).toMatch(
      /1 note loses its date, and links to the one that stays.$/,
    );
  });

  test('gives the dates of a rule in another zone on that clock', async () => {
    await storeSeries({ timeZone: 'America/New_York' }, '2027-01-04T20:00');
    launch('/event-editor?id=sync&day=2027-01-18');
    await choose('30 min');
    await press('Save');
    expect(await answer('Cancel')).toContain('20:00 – 20:30 in New York\nFrom Mon 4 Jan 2027');
  });

  test('shows a later birth date as the first one', async () => {
    await storeSeries({ recurrence: 'yearly' }, '1990-01-11T09:00');
    launch('/event-editor?id=sync&day=2027-01-11');
    await pick('Start date', '2020-01-11T12:00');
    await press('Save');
    expect(await answer('All events')).toMatch(/From Sat 11 Jan 2020, with no end$/);
    await findText('Every year on 11 January, since 2020');
  });
});
