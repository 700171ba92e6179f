import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await stop('notes-empty', app.text('No notes yet'), '/notes');
  await app.seed(BUSY_MONTH, '/notes');
  await stop('notes', app.button(/^Packing list/));
}
