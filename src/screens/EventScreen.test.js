import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';
import { edit, minuteOf, remove } from '../../test/edit';
import { pick } from '../../test/editor';
import { device } from '../../test/fakes/device';
import { answer, eventually, find, findField, findText, launch, press } from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import { january, storeSeries } from '../../test/weeklySync';
import EventScreen from './EventScreen';

const storePitch = (fields) =>
  storeRows({
    events: [eventRow('Pitch', '2027-01-07T09:00', { categoryId: 'clients', ...fields })],
    categories: [{ id: 'clients', name: 'Clients', color: '#039BE5', scope: 'event' }],
    tags: [{ id: 'launch', name: 'Launch' }],
    eventTags: [{ eventId: 'Pitch', tagId: 'launch' }],
    reminders: [{ id: 'early', eventId: 'Pitch', offsetMinutes: 30 }],
    notes: [noteRow('Slides')],
    noteEventLinks: [linkRow('Slides', 'Pitch')],
  });

const expectNoEventScreen = () =>
  eventually(() => expect(screen.UNSAFE_queryAllByType(EventScreen).length).toBe(0));

test('previous and next cross a split, skip a deleted date, and add no screens', async () => {
  await storeSeries();
  await remove('sync', '2027-01-11', 'one');
  await edit('sync', '2027-01-18', 'following', { startMinute: minuteOf('14:00') });
  launch('/events/sync?day=2027-01-04');
  expect(await find('Previous date')).toBeDisabled();
  await press('Next date');
  await findText('Mon 18 Jan 2027, 14:00 – 15:00');
  await press('Previous date');
  await findText('Mon 4 Jan 2027, 09:00 – 10:00');
  await press('Back');
  await expectNoEventScreen();
});

describe.each(['This event only', 'This and following', 'All events'])('"%s"', (scope) => {
  test('shows the moved date, and Undo shows it as it was', async () => {
    await storeSeries();
    const before = await january();
    launch('/events/sync?day=2027-01-18');
    await press('Edit');
    await pick('Start date', '2027-01-19T12:00');
    await findText('Next: Tue 19 Jan, Mon 25 Jan, Mon 1 Feb');
    await findText(/That is with “This event only”/);
    await press('Save');
    await answer(scope);
    await findText('Tue 19 Jan 2027, 09:00 – 10:00');
    await press('Undo');
    await findText('Mon 18 Jan 2027, 09:00 – 10:00');
    expect(await january()).toEqual(before);
    await press('Back');
    await expectNoEventScreen();
  });

  test('deletes, returns to the calendar, and can be undone there', async () => {
    await storeSeries();
    launch('/events/sync?day=2027-01-18');
    await press('Delete');
    await answer(scope);
    await find('Monday 18 January 2027, 0 events');
    await expectNoEventScreen();
    await press('Undo');
    await find('Monday 18 January 2027, 1 event');
  });
});

test('Delete in the editor closes the event too, and a new form ends the offer of Undo', async () => {
  await storePitch();
  launch('/events/Pitch');
  await press('Edit');
  await findField('Title');
  await press('Delete');
  await answer('Delete');
  await expectNoEventScreen();
  await find('Undo');
  await press('New event');
  await findField('Title');
  expect(screen.queryByText('Undo')).toBeNull();
});

test.each(['Clients', 'Launch'])(
  'a tap on %s searches for it, and a delete from there closes the screen below too',
  async (name) => {
    await storePitch();
    launch('/events/Pitch');
    await press(`${name}, search events`);
    expect(await findField('Search events')).toHaveDisplayValue(name);
    await press(/^Pitch, 09:00/);
    await press('Delete');
    await answer('Delete');
    await expectNoEventScreen();
    await press('Back');
    await find('New event');
  },
);

test('an address of an event that is gone says so', async () => {
  launch('/events/nothing');
  expect(await findText('This event no longer exists')).toBeTruthy();
});

test('Duplicate copies every field, and leaves the notes with the first event', async () => {
  const fields = { location: 'Room 9', description: 'Bring samples', timeZone: 'Europe/London' };
  await storePitch(fields);
  launch('/events/Pitch');
  await press('Duplicate');
  await pick('Start date', '2027-02-11T12:00');
  await press('Save');
  await find('Thursday 11 February 2027, 1 event');
  const { events, eventTags, reminders, noteEventLinks } = await storedRows();
  const copied = { ...fields, title: 'Pitch', categoryId: 'clients' };
  expect(events).toMatchObject([copied, copied]);
  expect(eventTags).toHaveLength(2);
  expect(reminders).toMatchObject([{ offsetMinutes: 30 }, { offsetMinutes: 30 }]);
  expect(noteEventLinks).toMatchObject([{ eventId: 'Pitch' }]);
});

test('an all-day event’s reminders say their time, on the phone’s clock', async () => {
  device.is24Hour = false;
  await storeRows({
    events: [eventRow('Bins', '2027-01-12')],
    reminders: [{ id: 'eve', eventId: 'Bins', offsetMinutes: 14 * 60 }],
  });
  launch('/events/Bins');
  await findText('14 hours before (7:00 PM)');
  await press('Edit');
  await press('Reminders, 14 hours before');
  expect(await findText('All-day reminders count back from 9:00 AM.')).toBeTruthy();
});

test('a new end time keeps the end date of an event of several days', async () => {
  await storePitch({ end: '2027-01-09T17:00:00+01:00' });
  launch('/events/Pitch');
  await press('Edit');
  await pick('End time', '2000-01-01T12:00');
  await press('Save');
  expect(await findText('Thu 7 Jan 2027, 09:00 – Sat 9 Jan 2027, 12:00')).toBeTruthy();
});

test('web links, phone numbers and mail addresses open, and no other scheme does', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await storePitch({
    location: 'https://meet.example.com/pitch',
    description: 'Ring +49 30 1234567 or mail desk@example.com, not ftp://example.com/slides',
  });
  launch('/events/Pitch');
  for (const name of [/^https/, /^\+49/, /^desk/]) await press(name, 'link');
  expect(screen.getAllByRole('link')).toHaveLength(3);
  expect(openURL.mock.calls.flat()).toEqual([
    'https://meet.example.com/pitch',
    'tel:+49301234567',
    'mailto:desk@example.com',
  ]);
});

test('a series says whose Monday it means, and one date in another zone shows that zone', async () => {
  await storeSeries({ timeZone: 'America/New_York' });
  await edit('sync', '2027-01-18', 'one', { timeZone: 'Asia/Tokyo' });
  launch('/events/sync?day=2027-01-18');
  await findText('Every Monday in New York');
  expect(await findText('09:00 – 10:00 in Tokyo')).toBeTruthy();
});
