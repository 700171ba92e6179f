import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/events/one-to-one?day=2027-01-13');
  await stop('event', app.text('Standing agenda'));
  await app.press('Delete');
  await stop('question', app.button('This event only'));
  await app.press('Cancel');
}
