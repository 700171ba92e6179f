import { act, screen } from '@testing-library/react-native';
import { copyFileSync } from 'node:fs';
import { Keyboard } from 'react-native';
import { DAMAGES } from '../../../test/damage';
import { backupZip } from '../../../test/data/backupZip';
import { eventRow, noteRow, photoRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { filesUnder } from '../../../test/fakes/fileSystem';
import { media } from '../../../test/fakes/media';
import { databasePath, holdStatements } from '../../../test/fakes/sqlite';
import {
  answer,
  eventually,
  find,
  findField,
  findText,
  launch,
  listedNotes,
  pickFromMenu,
  press,
  type,
} from '../../../test/launch';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import { PHOTO, storeOldData } from '../../../test/pickBackup';
import { settle, storeRows, storedPhotos } from '../../../test/store';
import { deleteUnusedPhotoFiles } from '../../services/photos';
import { offerUndo } from '../../store/undoStore';

const offerBackup = async () => {
  media.document = await backupZip(
    { notes: [noteRow('Restored')], attachments: [photoRow('Restored', 'a.jpg')] },
    { photos: { 'a.jpg': PHOTO } },
  );
};

async function expectRestored() {
  await answer('Replace all data');
  await findText('Backup restored');
  // The navigator is starting afresh, and no person is quicker than that.
  await act(settle);
  await press('Notes', 'tab');
  await eventually(() => expect(listedNotes()).toEqual(['Restored']));
}

// Reminders and the sweep meet the damage too, and log it.
const expectOnlyDamageLogged = async () => {
  await settle();
  expect(takeLoggedErrors().filter((line) => !line.includes('Your data is damaged'))).toEqual([]);
};

test('a database that cannot be opened offers a restore in place of the app', async () => {
  await storeOldData();
  await DAMAGES.header();
  await offerBackup();
  launch('/');
  await find('Your data is damaged', 'heading');
  await press('Import backup');
  await expectRestored();
});

test('an emptied database says so, and the user can start empty', async () => {
  await storeRows({});
  await DAMAGES.emptied();
  launch('/notes');
  await press('Start empty');
  await answer('Start empty');
  await findText('No notes yet');
});

test('damage that shows only later offers a restore over the app', async () => {
  await storeRows({ events: [eventRow('Sync', '2027-01-07T09:00')] });
  await DAMAGES.events();
  await offerBackup();
  launch('/');
  expect(await answer('Import backup')).toContain('Some of it cannot be read');
  await findText('Restore this backup?');
  await expectRestored();
  await expectOnlyDamageLogged();
});

test('the screen says so while the database is upgraded', async () => {
  copyFileSync(`${__dirname}/../../../test/fixtures/schema-1.db`, databasePath());
  const release = holdStatements(/^COMMIT/);
  launch('/');
  await findText('Updating your events and notes…').finally(release);
  await find('New event');
});

test('a restore ends the search and the offer to undo, whose end takes no restored photo', async () => {
  await storeOldData();
  await offerBackup();
  launch('/notes');
  await type('Search notes', 'old');
  await press('Settings', 'tab');
  await press('Import backup');
  await findText('Restore this backup?');
  offerUndo('Note deleted', { canUndo: async () => false }, () =>
    deleteUnusedPhotoFiles(['a.jpg']),
  );
  await expectRestored();
  expect((await findField('Search notes')).props.value).toBe('');
  expect(screen.queryByText('Note deleted')).toBeNull();
  await settle();
  expect(storedPhotos()).toEqual({ 'a.jpg': PHOTO.toString('hex') });
});

test('a refused file shows its cause under the message', async () => {
  media.document = Buffer.from('BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n');
  launch('/settings');
  await press('Import backup');
  await findText('File is not a valid backup');
  await findText(/Use “Import calendar”/);
});

test('sharing a backup claims nothing, and exports leave one copy at most', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  launch('/settings');
  for (const count of [1, 2]) {
    device.now += 1000;
    await press('Export backup');
    expect(dismiss).toHaveBeenCalledTimes(count);
    await pickFromMenu('Share');
    await eventually(() => expect(media.shared).toHaveLength(count));
  }
  await settle();
  expect(screen.queryByText(/saved|downloads/i)).toBeNull();
  expect(filesUnder('/cache')).toHaveLength(1);

  await press('Export backup');
  await pickFromMenu('Save to folder');
  await findText('Backup saved');
  expect([filesUnder('/cache'), filesUnder('/picked').length]).toEqual([[], 1]);
});
