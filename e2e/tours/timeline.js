import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/calendar/week/2027-01-13');
  await stop('week', app.button(/^Client pitch/));
  await stop('day', app.button(/^Team lunch/), '/calendar/day/2027-01-13');
}
