import { screen } from '@testing-library/react-native';
import { eventRow, noteRow } from '../../test/data/rows';
import { system } from '../../test/fakes/notifeeNative';
import {
  answer,
  eventually,
  find,
  findText,
  launch,
  listedNotes,
  press,
  type,
} from '../../test/launch';
import { storeRows, storedRows } from '../../test/store';
import { Platform } from 'react-native';

const openSetting = async (name) => {
  await press('Settings', 'tab');
  await press(new RegExp(`^${name}`));
};

test('a filter applies to a search, and deleting its category keeps the notes and resets it', async () => {
  await storeRows({
    categories: [{ id: 'work', name: 'Work', color: '#039BE5', scope: 'note' }],
    notes: [noteRow('Work plan', { categoryId: 'work' }), noteRow('Trip plan')],
  });
  launch('/notes');
  await press('Work', 'radio');
  await type('Search notes', 'trip');
  await findText('No matches');
  await type('Search notes', 'plan');
  await eventually(() => expect(listedNotes()).toEqual(['Work plan']));

  await openSetting('Note categories');
  await press('Work');
  await press('Delete category');
  expect(await answer('Delete')).toContain('1 note uses it, and is kept.');
  await press('Back');
  await press('Notes', 'tab');
  await eventually(() => expect(listedNotes()).toEqual(['Work plan', 'Trip plan']));
});

test('a tag is unique ignoring case, can be renamed, and goes without its events', async () => {
  await storeRows({
    events: [eventRow('Sync', '2027-01-07T09:00')],
    tags: [{ id: 'q1', name: 'Q1' }],
    eventTags: [{ eventId: 'Sync', tagId: 'q1' }],
  });
  launch('/settings/labels/tag');
  await press('New tag');
  await type('Name', ' q1 ');
  await press('Add');
  await findText('“Q1” already exists');
  await press('Close');

  await press('Q1');
  await type('Name', 'Launch');
  await press('Save');
  await press('Launch');
  await press('Delete tag');
  await answer('Delete');
  await findText(/^No tags yet/);
  expect(await storedRows()).toMatchObject({ events: [{ id: 'Sync' }], tags: [], eventTags: [] });
});

test('the default reminder fills a new event, and the first day starts the week', async () => {
  launch('/settings');
  await openSetting('Default reminder');
  await press('1 hour before', 'radio');
  await press('Back');
  await openSetting('First day of the week');
  await press('Sunday', 'radio');
  await press('Back');

  await press('Calendar', 'tab');
  await press('Week', 'tab');
  await find('Sunday 3 January 2027');
  expect(screen.queryByLabelText('Sunday 10 January 2027')).toBeNull();
  await press('New event');
  await find('Reminders, 1 hour before');
});

if (Platform.OS === 'android') {
  test('with exact alarms off, a warning opens their system page', async () => {
    Object.assign(system, { permission: 'granted', allowsExact: false });
    launch('/settings');
    await press(/exact alarms/i);
    await eventually(() => expect(system.openedPages).toEqual(['alarms']));
  });
}
