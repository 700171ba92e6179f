import { backupZip } from '../../../test/data/backupZip';
import { noteRow } from '../../../test/data/rows';
import { faults } from '../../../test/fakes/faults';
import { disk, filesUnder, pathOf, putFile } from '../../../test/fakes/fileSystem';
import { media } from '../../../test/fakes/media';
import { restore } from '../../../test/pickBackup';
import { restartProcess, storeRows, storedRows } from '../../../test/store';
import { pickImages } from '../device/images';
import { deleteNote } from '../notes';
import { addPhotos, deleteUnusedPhotoFiles, loadPhotoUri, loadThumbnailUri } from '.';
import { sweepPhotos } from './store';

const image = (width, height) => ({ width, height, gps: '52.5,13.4' });
const contentOf = (uri) => JSON.parse(disk.get(pathOf(uri)));

async function add(images) {
  media.picked = images;
  return addPhotos('n', await pickImages('gallery', 20));
}

beforeEach(() => storeRows({ notes: [noteRow('n')] }));

test('photos are encoded again, at most 2048 long and never enlarged', async () => {
  await add([image(3000, 4000), image(640, 480)]);
  const { attachments } = await storedRows();
  const jpeg = { format: 'jpeg', compress: 0.8 };
  expect(contentOf(await loadPhotoUri(attachments[0].fileName))).toEqual({
    width: 1536,
    height: 2048,
    ...jpeg,
  });
  expect(contentOf(await loadPhotoUri(attachments[1].fileName))).toEqual({
    width: 640,
    height: 480,
    ...jpeg,
  });
  expect(contentOf(await loadThumbnailUri(attachments[0].fileName))).toMatchObject({
    width: 240,
    height: 320,
  });
  expect([filesUnder('/cache'), media.heldImages]).toEqual([[], 0]);
});

test('it counts what is unreadable and what is past 20', async () => {
  expect(await add([{}, ...Array(23).fill(image(10, 10))])).toEqual({ unreadable: 1, leftOut: 3 });
  expect([filesUnder('/documents').length, filesUnder('/cache')]).toEqual([20, []]);
});

test.each(['write /documents', 'sql INSERT INTO attachments', 'sql COMMIT'])(
  'a failure at "%s" leaves no row or file',
  async (step) => {
    faults.failWhen((name) => name.startsWith(step));
    await expect(add([image(10, 10), image(10, 10)])).rejects.toThrow('free space');
    expect([(await storedRows()).attachments, filesUnder('')]).toEqual([[], []]);
  },
);

test('a refused camera says so', async () => {
  media.isCameraAllowed = false;
  await expect(pickImages('camera', 20)).rejects.toThrow('The camera is not allowed');
});

test('deleting a note removes its files, thumbnails too', async () => {
  await add([image(10, 10)]);
  await loadThumbnailUri((await storedRows()).attachments[0].fileName);
  expect(filesUnder('/documents')).toHaveLength(2);
  await deleteUnusedPhotoFiles((await deleteNote('n')).fileNames);
  expect(filesUnder('/documents')).toEqual([]);
});

test("a deleted note's files outlast this launch's sweep, and go with the next", async () => {
  await add([image(10, 10)]);
  await deleteNote('n');
  await sweepPhotos();
  expect(filesUnder('/documents')).toHaveLength(1);
  await restartProcess();
  await sweepPhotos();
  expect(filesUnder('/documents')).toEqual([]);
});

test('the end of an Undo offer leaves a file whose name a restore has brought back', async () => {
  await add([image(10, 10)]);
  const rows = await storedRows();
  const { fileNames } = await deleteNote('n');
  await storeRows(rows);
  await deleteUnusedPhotoFiles(fileNames);
  expect(filesUnder('/documents')).toHaveLength(1);
});

test('a photo for a note that is gone says that, not that the disk is full', async () => {
  await deleteNote('n');
  await expect(add([image(10, 10)])).rejects.toThrow('This note no longer exists');
  expect(filesUnder('')).toEqual([]);
});

test('the sweep takes only files with no row', async () => {
  await add([image(10, 10)]);
  const kept = filesUnder('/documents');
  putFile('/documents/photos/first/stray.jpg', 'x');
  putFile('/documents/photos/staged/other.jpg', 'x');
  await sweepPhotos();
  expect(filesUnder('/documents')).toEqual(kept);
});

test('a restored photo gets a thumbnail of its own, under an old name too', async () => {
  await add([image(640, 480)]);
  const { notes, attachments } = await storedRows();
  const [{ fileName }] = attachments;
  await loadThumbnailUri(fileName);
  const photos = { [fileName]: Buffer.from(JSON.stringify(image(480, 640))) };
  await restore(await backupZip({ notes, attachments }, { photos }));
  expect(contentOf(await loadThumbnailUri(fileName))).toMatchObject({ width: 240, height: 320 });
});
