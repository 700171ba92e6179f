import { BUSY_MONTH } from '../../test/data/busyMonth';

const MANY_TAGS = Array.from({ length: 60 }, (_, index) => ({
  id: `ticket-${index}`,
  name: `Ticket ${index + 1}`,
}));

export default async function tour({ page, app, stop }) {
  const tags = [...BUSY_MONTH.tags, ...MANY_TAGS];
  await app.seed({ ...BUSY_MONTH, tags }, '/events/one-to-one?day=2027-01-13');
  await app.press('Edit');
  await stop('editor', app.text(/^Next: /));
  await app.press(/^Start date/);
  await stop('date-picker', app.button('Friday 15 January 2027'));
  await app.press(/^Start time/);
  await stop('time-picker', app.field('Time'));
  await app.chip('30 min').click();
  await app.press('Save');
  await stop('edit-question', app.button('This and following'));
  await app.press('This and following');
  await stop('undo', app.button('Undo'));
  await app.press('Edit');
  await app.press(/^Time zone/);
  await stop('zones', app.text('This device'));
  await app.field('Search by city or country').fill('new');
  await stop('zone-search', app.chip(/^New York/));
  await app.chip(/^New York/).click();
  await app.setRepeat('Monday to Friday', 'After');
  await stop('repeat-weekly', app.field('Number of times'));
  for (const name of ['Monthly', 'On a date']) await app.chip(name).click();
  await stop('repeat-monthly', app.chip('Last day'));
  for (const name of ['Yearly', 'By weekday']) await app.chip(name).click();
  await stop('repeat-yearly', app.chip('November'));
  await app.press(/^Tags/);
  await stop('tags', app.chip('Q1 launch'));
  await app.press(/^All \d+$/);
  await stop('all-tags', app.field('Search by name'));
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Ticket 2', exact: true }).click();
  await app.press(/^Reminders, /);
  await app.press('Custom');
  await stop('custom-reminder', app.field('How long before'));
  await stop('new-event', app.field('Title'), '/event-editor');
  await app.field('Title').fill('Swimming Mia every Tuesday 9:30');
  await stop('offers', app.button(/^Use /));
  await app.button(/^Use /).first().click();
  await stop('clashes', app.text(/ in 8 weeks: /));
  await page.goto('/event-editor');
  await app.field('Title').fill('De');
  await stop('like-last-time', app.button(/^Like last time/));

  // What a keyboard leaves of a phone of 375 × 667.
  const size = page.viewportSize();
  await page.setViewportSize({ width: 375, height: 387 });
  await app.field('Title').fill('Dentist tomorrow at 3');
  await stop('offers-above-keyboard', app.button(/^Use /));
  await page.setViewportSize({ width: 320, height: 568 });
  await app.field('Title').fill('Night shift every Mon and Thu 22:00-06:00 until 1 March');
  await stop('offers-narrow', app.button(/^Use Night/));
  await page.setViewportSize(size);
  await stop('event-search', app.text('Upcoming'), '/event-search?query=e');
}
