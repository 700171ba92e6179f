import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/calendar/month/2027-01-13');
  await stop('month', app.button(/^Team lunch/));
  await app.press(/choose month and year/);
  await stop('jump', app.button('March 2027'));
}
