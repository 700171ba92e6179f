import { BUSY_MONTH } from '../../test/data/busyMonth';
import { FAMILY_FEBRUARY } from '../../test/data/familyFebruary';
import { noteRow } from '../../test/data/rows';

export default async function tour({ page, app, stop }) {
  await stop('empty-calendar', app.button('Import a calendar'), '/');

  await app.seed(BUSY_MONTH, '/calendar/month/2027-01-13');
  await stop('month', app.button(/^Team lunch/));
  await app.press(/choose month and year/);
  await stop('jump', app.button('March 2027'));

  const notes = [noteRow('Packing', { body: '- [ ] Find the passports due:2027-02-09' })];
  await app.seed({ ...FAMILY_FEBRUARY, notes }, '/calendar/month/2027-02-09');
  await stop('long-events', app.button(/^Spring term/));
  await app.press('Filter by category');
  await app.chip('Medication').click();
  await stop('filter', app.button('Show only Mia'));
  await app.press('Close');
  await stop('filtered', app.button('Medication hidden'));
  await app.control('heading', 'Tuesday 9 February').hover();
  await page.mouse.wheel(0, 560);
  await stop('month-list', app.control('heading', 'Saturday 13 February'));
}
