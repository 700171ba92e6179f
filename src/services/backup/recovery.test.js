import { readFileSync } from 'node:fs';
import { DAMAGES } from '../../../test/damage';
import { faults } from '../../../test/fakes/faults';
import { disk, putFile } from '../../../test/fakes/fileSystem';
import { databasePath } from '../../../test/fakes/sqlite';
import { takeLoggedErrors } from '../../../test/loggedErrors';
import { PHOTO, good, restore, storeOldData } from '../../../test/pickBackup';
import { reinstall, restartProcess, storedRows } from '../../../test/store';
import { readFile } from '../device/files';
import { photoPath, sweepPhotos, withPhotoSet } from '../photos/store';
import { replaceWithEmpty } from '.';

const OLD_PHOTO = '/documents/photos/first/a.jpg';

describe.each(Object.keys(DAMAGES))('a database with damage: %s', (kind) => {
  beforeEach(async () => {
    await storeOldData();
    await DAMAGES[kind]();
  });

  test('is reported, and no photo is swept against it', async () => {
    putFile('/documents/photos/first/rowless.jpg', 'x');
    await expect(storedRows()).rejects.toThrow('Your data is damaged');
    await sweepPhotos();
    takeLoggedErrors();
    expect([disk.has(OLD_PHOTO), disk.has('/documents/photos/first/rowless.jpg')]).toEqual([
      true,
      true,
    ]);
  });

  test('gives way to a backup, and is kept as it was, with its photos', async () => {
    await storedRows().catch(() => {});
    const damaged = readFileSync(databasePath());
    await restore(await good());
    await restartProcess();
    await sweepPhotos();

    expect((await storedRows()).notes).toHaveLength(5);
    const photo = await withPhotoSet((set) => readFile(photoPath(set, 'a.jpg')));
    expect(Buffer.from(photo)).toEqual(PHOTO);
    expect(readFileSync(databasePath()).equals(damaged)).toBe(true);
    expect(disk.has(OLD_PHOTO)).toBe(true);
  });

  test('gives way to an empty one, which sweeps none of its photos', async () => {
    await replaceWithEmpty();
    await restartProcess();
    await sweepPhotos();
    expect([(await storedRows()).notes, disk.has(OLD_PHOTO)]).toEqual([[], true]);
  });
});

test('a restore that fails leaves the damaged database in use, and can be tried again', async () => {
  await storeOldData();
  await DAMAGES.events();
  faults.failWhen((name) => name.startsWith('write /documents'));
  await expect(restore(await good())).rejects.toThrow('Your data is unchanged');
  await restartProcess();
  await expect(storedRows()).rejects.toThrow('Your data is damaged');
  await restore(await good());
  expect((await storedRows()).notes).toHaveLength(5);
});

test('a restore that is killed at any step leaves the damaged database, never an empty one', async () => {
  const backup = await good();
  for (let last = 1; ; last += 1) {
    await reinstall();
    await storeOldData();
    await DAMAGES.events();
    faults.failWhen((_, step) => step >= last);
    const failure = await restore(backup).catch((error) => error);
    await restartProcess();
    takeLoggedErrors();
    if (!failure) return expect(last).toBeGreaterThan(30);
    await expect(storedRows()).rejects.toThrow('Your data is damaged');
  }
});

test('a first launch that is killed at any step is not taken for damage', async () => {
  for (let last = 1; ; last += 1) {
    faults.failWhen((_, step) => step >= last);
    const failure = await storedRows().then(
      () => null,
      (error) => error,
    );
    await restartProcess();
    if (!failure) return expect(last).toBeGreaterThan(10);
    expect(failure.message).toContain('Injected failure');
  }
});
