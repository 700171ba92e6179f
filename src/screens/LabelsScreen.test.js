import { answer, find, findField, launch, press, type } from '../../test/launch';
import { storeRows } from '../../test/store';

beforeEach(async () => {
  await storeRows({ categories: [{ id: 'w', name: 'Work', color: '#039BE5', scope: 'event' }] });
  launch('/settings/labels/event');
  await find('Work');
});

test('a new category starts in a colour that no other has', async () => {
  await press('New category');
  expect(await find('Lavender', 'radio')).toBeChecked();
});

test('cancelling a delete keeps the typed name', async () => {
  await press('Work');
  await type('Name', 'Office');
  await press('Delete category');
  await answer('Cancel');
  expect((await findField('Name')).props.value).toBe('Office');
});
