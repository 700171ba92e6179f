import { BUSY_MONTH } from '../../test/data/busyMonth';

export default async function tour({ page, app, stop }) {
  await app.seed(BUSY_MONTH, '/settings');
  await stop('settings', app.text(/Scheduled through/));
  await app.press('Event categories');
  await stop('categories', app.button('Clients'));
  await app.press('Clients');
  await stop('category', app.field('Name'));
  await stop('default-reminder', app.chip('None'), '/settings/default-reminder');
  await stop('first-day', app.chip('Monday'), '/settings/first-day');
  await stop('about', app.text('Yours alone'), '/settings/about');
  await page.goto('/');
  await app.createEvent({ title: 'Dentist' });
  await app.button(/^Dentist, /).waitFor();
  await app.tab('Settings');
  await app.text(/Last exported/).waitFor();
  await page.clock.setSystemTime(new Date('2027-02-15T10:41:00+01:00'));
  await stop('backup-due', app.button(/Back up now/), '/');
}
