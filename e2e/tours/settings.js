import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/settings');
  await stop('settings', app.text(/Scheduled through/));
  await app.press('Event categories');
  await stop('categories', app.button('Clients'));
  await app.press('Clients');
  await stop('category', app.field('Name'));
  await stop('default-reminder', app.chip('None'), '/settings/default-reminder');
  await stop('first-day', app.chip('Monday'), '/settings/first-day');
  await stop('about', app.text('Yours alone'), '/settings/about');
}
