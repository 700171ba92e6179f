import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/notes/today');
  await stop('note', app.field('Note text'));
  await app.press('More actions');
  await stop('note-menu', app.button('Export PDF'));
  await app.press('Cancel');
  await app.addPhotos(['test/fixtures/portrait-with-gps.jpg', 'assets/icon.png']);
  await stop('photos', app.button('Photo 2 of 2').locator('img'));
  await app.press('Photo 1 of 2');
  await stop('photo', app.button('Remove photo'));
}
