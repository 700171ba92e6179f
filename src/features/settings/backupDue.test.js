import { act, screen } from '@testing-library/react-native';
import { backupZip } from '../../../test/data/backupZip';
import { device } from '../../../test/fakes/device';
import { folderPicker } from '../../../test/fakes/fileSystem';
import {
  addEventAt,
  answer,
  eventually,
  find,
  findText,
  launch,
  pickFile,
  pickFromMenu,
  press,
  quit,
} from '../../../test/launch';
import { settle, storedRows } from '../../../test/store';
import { queryClient } from '../../hooks/queries/client';
import { DAY_MS } from '../../utils/days';

const LINE = /A month of changes has no backup/;

async function isAskedAfter(days) {
  await quit();
  device.now += days * DAY_MS;
  launch('/');
  await find('New event');
  await eventually(() => expect(queryClient.isFetching()).toBe(0));
  await act(settle);
  return screen.queryByText(LINE) !== null;
}

async function makeChange() {
  await addEventAt(900, 'Dentist');
  await eventually(async () => expect((await storedRows()).events).toHaveLength(1));
}

test('with no change, nothing asks for a backup', async () => {
  launch('/settings');
  await findText(/only on this device.*No backup on record/);
  expect(screen.queryByLabelText('New event')).toBeNull();
  expect([await isAskedAfter(0), await isAskedAfter(90)]).toEqual([false, false]);
});

test('a change asks after 30 days, and can be put off for 30 more', async () => {
  await makeChange();
  expect([await isAskedAfter(29), await isAskedAfter(1)]).toEqual([false, true]);
  await press('Remind me in a month');
  await eventually(() => expect(screen.queryByText(LINE)).toBeNull());
  expect([await isAskedAfter(29), await isAskedAfter(1)]).toEqual([false, true]);
});

test('the line starts a backup, and only one that was made ends it', async () => {
  await makeChange();
  await isAskedAfter(30);
  const { answer: folder } = folderPicker;
  folderPicker.answer = null;
  await press(LINE);
  await pickFromMenu('Save to folder');
  expect(await isAskedAfter(0)).toBe(true);

  folderPicker.answer = folder;
  await press(LINE);
  await pickFromMenu('Save to folder');
  await findText('Backup saved');
  expect(await isAskedAfter(60)).toBe(false);
  await press('Settings', 'tab');
  await findText(/Last exported Fri 5 Feb 2027/);
});

test('restored data has its backup', async () => {
  await makeChange();
  await quit();
  launch('/settings');
  await pickFile('Import backup', await backupZip({}));
  await answer('Replace all data');
  await findText('Backup restored');
  await findText(/Last exported/);
  expect(await isAskedAfter(60)).toBe(false);
});
