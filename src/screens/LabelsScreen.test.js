import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { answer, quit, find, findField, launch, press, type } from '../../test/launch';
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

test('a sheet focuses its field only once its window is shown', async () => {
  const { focus } = TextInput.prototype;
  focus.mockClear();
  await press('New category');
  expect([(await findField('Name')).props.autoFocus, focus.mock.calls.length]).toEqual([false, 0]);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(focus).toHaveBeenCalledTimes(1);
});

test('of 5,000 tags, only those near the screen are drawn', async () => {
  await quit();
  await storeRows({
    tags: Array.from({ length: 5000 }, (_, at) => ({ id: `${at}`, name: `Tag ${at}` })),
  });
  launch('/settings/labels/tag');
  await find('Tag 0');
  expect(screen.getAllByText(/^Tag \d/).length).toBeLessThan(50);
});
