import { screen } from '@testing-library/react-native';
import { eventRow, reminderRow } from '../../test/data/rows';
import { minuteOf } from '../../test/edit';
import { choose, pick, setRepeat, switchAllDay } from '../../test/editor';
import { faults } from '../../test/fakes/faults';
import { eventually, find, findField, findText, launch, press, type } from '../../test/launch';
import { takeLoggedErrors } from '../../test/loggedErrors';
import { settle, storeRows, storedRows } from '../../test/store';

// It is noon on Wednesday 6 January 2027.

const openAt = (day, time) => launch(`/event-editor?day=${day}&minute=${minuteOf(time)}`);
const offers = () =>
  screen
    .queryAllByRole('button', { name: /^(Use |Like last time)/ })
    .map(({ props }) => props.accessibilityLabel);
const expectOffers = (names) => eventually(() => expect(offers()).toEqual(names));

async function saveNew() {
  const before = (await storedRows()).events.map(({ id }) => id);
  await press('Save');
  await find('New event');
  const rows = await storedRows();
  const event = rows.events.find(({ id }) => !before.includes(id));
  const own = (table) => rows[table].filter(({ eventId }) => eventId === event.id);
  return {
    ...event,
    tagIds: own('eventTags').map(({ tagId }) => tagId),
    reminderOffsets: own('reminders').map(({ offsetMinutes }) => offsetMinutes),
  };
}

describe('a sentence', () => {
  test('fills the form at a tap, and leaves the other fields as they are', async () => {
    openAt('2027-01-20', '09:00');
    await type('Title', 'Swimming Mia every Tuesday 4:30');
    await type('Description', 'Towel');
    await expectOffers([
      'Use Swimming Mia, Tue 26 Jan, 16:30 – 17:30, Every Tuesday',
      'Use Swimming Mia, Tue 26 Jan, 04:30 – 05:30, Every Tuesday',
    ]);
    await press(/^Use .*16:30/);
    expect(await saveNew()).toMatchObject({
      title: 'Swimming Mia',
      description: 'Towel',
      start: '2027-01-26T16:30:00+01:00',
      recurrence: 'weekly',
    });
  });

  test('is stored as typed, with the times of the form, if its offer is not tapped', async () => {
    openAt('2027-01-20', '09:00');
    await type('Title', 'Dentist tomorrow 3pm');
    await find(/^Use /);
    expect(await saveNew()).toMatchObject({
      title: 'Dentist tomorrow 3pm',
      start: '2027-01-20T09:00:00+01:00',
    });
  });

  test('follows the form, and the title that it leaves is not read again', async () => {
    openAt('2027-01-20', '09:00');
    await type('Title', 'Sunday roast tomorrow');
    await choose('90 min');
    await press('Use Sunday roast, Thu 7 Jan, 09:00 – 10:30');
    expect(await findField('Title')).toHaveDisplayValue('Sunday roast');
    expect(offers()).toEqual([]);
  });

  test('of several days keeps its last day when the end time is changed', async () => {
    openAt('2027-01-20', '09:00');
    await type('Title', 'Retreat Friday 6pm to Sunday 2pm');
    await press(/^Use /);
    await pick('End time', '2027-01-10T19:00');
    expect(await saveNew()).toMatchObject({ end: '2027-01-10T19:00:00+01:00' });
  });

  test('gives no offer in a stored event', async () => {
    await storeRows({ events: [eventRow('Lunch', '2027-01-07T12:00')] });
    launch('/event-editor?id=Lunch');
    await type('Title', 'Lunch Friday');
    await settle();
    expect(offers()).toEqual([]);
  });
});

describe('like last time', () => {
  const shift = (day, fields) =>
    eventRow(day, `${day}T22:00`, { title: 'Night shift', description: 'Keys', ...fields });

  test('brings the latest place, times, labels and reminders to the chosen day', async () => {
    await storeRows({
      categories: [{ id: 'work', name: 'Work', color: '#039BE5', scope: 'event' }],
      tags: [{ id: 'late', name: 'Late' }],
      events: [
        shift('2026-12-01', { location: 'Ward 2' }),
        shift('2026-12-28', {
          end: '2026-12-29T06:00:00+01:00',
          location: 'Ward 4',
          categoryId: 'work',
        }),
      ],
      eventTags: [{ eventId: '2026-12-28', tagId: 'late' }],
      reminders: [reminderRow('2026-12-28', 120)],
    });
    // The clocks go forward in that night.
    openAt('2027-03-27', '09:00');
    await type('Title', 'nig');
    await press('Like last time: Night shift, Ward 4, Sat 27 Mar, 22:00 – Sun 28 Mar, 06:00');
    await expectOffers([]);
    expect(await saveNew()).toMatchObject({
      title: 'Night shift',
      start: '2027-03-27T22:00:00+01:00',
      end: '2027-03-28T06:00:00+02:00',
      location: 'Ward 4',
      description: '',
      categoryId: 'work',
      tagIds: ['late'],
      reminderOffsets: [120],
    });
  });

  test('finds a title among many as letters come and go', async () => {
    const titles = ['Hairdresser', 'Half term', 'Handover', 'Harbour tour', 'Hat shop'];
    await storeRows({
      events: titles.map((title, index) => eventRow(title, `2026-12-0${index + 1}`)),
    });
    const like = (title) => `Like last time: ${title}, Wed 20 Jan, All day`;
    openAt('2027-01-20', '09:00');
    for (const text of ['H', 'Ha', 'Hai']) await type('Title', text);
    await expectOffers([like('Hairdresser')]);
    await type('Title', 'Hairy');
    await expectOffers([]);
    await type('Title', 'Ha');
    await expectOffers(['Hat shop', 'Harbour tour', 'Handover'].map(like));
  });
});

describe('clashes', () => {
  const expectNone = () =>
    eventually(() => expect(screen.queryAllByText(/Overlaps|clash/).length).toBe(0));

  beforeEach(() =>
    storeRows({
      events: [
        eventRow('Football', '2027-01-05T16:00', { recurrence: 'weekly' }),
        eventRow('Dentist', '2027-01-12T17:00'),
        eventRow('Call', '2027-03-09T17:00'),
        eventRow('Term', '2027-01-12'),
      ],
      eventExceptions: [
        {
          id: 'off',
          eventId: 'Football',
          originalStart: '2027-01-19T16:00:00+01:00',
          kind: 'cancelled',
          overrides: null,
        },
      ],
    }),
  );

  test('name the timed events that overlap, count a repeat’s, and never stop Save', async () => {
    openAt('2027-01-12', '16:00');
    await findText('Overlaps Football, 16:00 – 17:00');
    await choose('90 min');
    await findText('Overlaps 2 events: Football, Dentist');
    await switchAllDay(true);
    await expectNone();
    await switchAllDay(false);
    await setRepeat('Weekly');
    await findText('8 clashes in 8 weeks: Football, Dentist');
    await type('Title', 'Swimming');
    expect(await saveNew()).toMatchObject({ title: 'Swimming' });
  });

  test('follow a stored series to its new time, and leave out its own dates', async () => {
    launch('/event-editor?id=Football&day=2027-01-12');
    await pick('Start time', '2000-01-01T16:30');
    await findText('1 clash in 8 weeks: Dentist');
    await choose('15 min');
    await expectNone();
  });

  test('say so when they cannot be read', async () => {
    launch('/event-editor?id=Dentist');
    await findField('Title');
    faults.failWhen((name) => name.includes('SELECT'));
    await choose('30 min');
    await findText('Could not check for clashes');
    expect(takeLoggedErrors()).toContainEqual(expect.stringContaining('Injected failure'));
  });
});

test('of 5,000 tags a few are chips, and any is found by its name', async () => {
  const tags = Array.from({ length: 5000 }, (_, id) => ({ id: `${id}`, name: `Ticket ${id}` }));
  await storeRows({ tags });
  openAt('2027-01-20', '09:00');
  await type('Title', 'Triage');
  await press('Tags, None');
  await find('All 5000');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  await press('All 5000');
  await type('Search by name', '4321');
  await choose('Ticket 4321');
  await find('Tags, Ticket 4321');
  expect(await find('Ticket 4321', 'checkbox')).toBeChecked();
  expect((await saveNew()).tagIds).toEqual(['4321']);
});
