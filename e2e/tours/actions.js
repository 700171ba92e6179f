import { BUSY_MONTH } from '../../test/data/busyMonth';
import { dueActionTables } from '../../test/data/dueActions';

export default async function tour({ page, app, stop }) {
  await stop('notes-empty', app.text('No notes yet'), '/notes');
  await stop('actions-empty', app.text('No open actions'), '/actions');
  await app.seed(BUSY_MONTH, '/notes');
  await stop('notes', app.button(/^Packing list/));

  await page.clock.setSystemTime('2027-01-06T10:20:00+01:00');
  await app.seed(dueActionTables(), '/actions');
  await stop('actions', app.text('Overdue'));
  await app.field('Search actions').fill('Priya');
  await stop('actions-search', app.chip('Priya: find a venue by Friday'));
  await app.press(/^Set a due day for Priya/);
  await stop('actions-due-day', app.button(/^As written/));
  await app.press('Pick a date');
  await stop('actions-date', app.text('January 2027'));

  await page.setViewportSize({ width: Math.min(375, page.viewportSize().width), height: 667 });
  await stop('notes-full-day', app.button('Show all 18'), '/notes');
}
