import { eventRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

test('acceptance 2: a new event shows in every view and on the Today card', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.createEvent({ title: 'Review', start: '14:00', end: '15:00' });
  await expect(app.button('Wednesday 6 January 2027, 1 event')).toBeVisible();
  for (const tab of ['Week', 'Day', 'Notes']) {
    await app.tab(tab);
    await expect(app.button('Review, 14:00 to 15:00')).toBeVisible();
  }
});

test('acceptance 5: a monthly event on the 31st skips February', async ({ page, app }) => {
  await page.goto('/calendar/month/2027-01-31');
  await app.createEvent({ title: 'Rent', repeat: 'Monthly' });
  await app.press('Next month');
  await expect(app.button(/February 2027, 0 events/)).toHaveCount(28);
  await app.press('Next month');
  await expect(app.button('Wednesday 31 March 2027, 1 event')).toBeVisible();
});

test('acceptance 6: deleting one Wednesday leaves the other days', async ({ app }) => {
  const events = [eventRow('Walk', '2027-01-04T08:00', { recurrence: 'daily' })];
  await app.seed({ events }, '/events/Walk?day=2027-01-06');
  await app.press('Delete');
  await app.press('This event only');
  await expect(app.button('Wednesday 6 January 2027, 0 events')).toBeVisible();
  await expect(app.button(/January 2027, 1 event/)).toHaveCount(27);
});

test('an invalid form stays open, with each message at its field', async ({ page, app }) => {
  await page.goto('/');
  await app.press('New event');
  await app.setTime('End', '08:00');
  await app.press('Save');
  await expect(app.text('Enter a title')).toBeVisible();
  await expect(app.text('The end must be after the start')).toBeVisible();
  await app.press('Close');
  await app.press('Keep editing');
  await expect(app.button('End time, 08:00')).toBeVisible();
});

test('an edit of all events returns to the moved occurrence', async ({ app }) => {
  const events = [eventRow('Sync', '2027-01-04T09:00', { recurrence: 'weekly' })];
  await app.seed({ events }, '/events/Sync?day=2027-01-11');
  await app.press('Edit');
  await app.press(/^Start date/);
  await app.press('Tuesday 12 January 2027');
  await app.press('Save');
  await app.press('All events');
  await expect(app.text('Tue 12 Jan 2027, 09:00 – 10:00')).toBeVisible();
  await expect(app.text('Every Tuesday')).toBeVisible();
});

test('a drag moves an event, a swipe turns the page, and a tap on a slot starts one', async ({
  page,
  app,
}) => {
  await app.seed({ events: [eventRow('Sync', '2027-01-12T09:00')] }, '/calendar/week/2027-01-12');
  const block = app.button(/^Sync, /);
  await app.hold(block, app.text('Tue 12 Jan, 09:00 – 10:00'));
  const { x, y, width, height } = await block.boundingBox();
  await page.mouse.move(x + width / 2 + 50, y + height / 2 + 92, { steps: 8 });
  await page.mouse.up();
  await expect(app.button('Sync, 10:30 to 11:30')).toBeVisible();

  await app.swipe(600);
  await expect(page).toHaveURL(/week\/2027-01-19/);
  await app
    .button('Add an event on Tuesday 19 January 2027')
    .click({ position: { x: 10, y: 610 } });
  await expect(app.button('Start time, 10:00')).toBeVisible();
});

test('a typed time that is no time holds the form open', async ({ page, app }) => {
  await page.goto('/event-editor?day=2027-01-07');
  await app.field('Title').fill('Call');
  await app.press(/^Start time/);
  await app.field('Time').fill('');
  await app.field('Time').pressSequentially('1475');
  await app.press('Save');
  await expect(app.text('Type a time such as 14:30')).toBeVisible();
  await expect(app.button('Start time, 09:00')).toBeVisible();
  await app.field('Time').fill('1445');
  await app.press('Save');
  await app.press(/^Thursday 7 January 2027, 1 event/);
  await expect(app.button('Call, 14:45 to 15:45')).toBeVisible();
});

test('a birthday in 1961 takes seven taps', async ({ page, app }) => {
  await page.goto('/event-editor');
  await app.field('Title').fill('Mum');
  const taps = [
    /^Start date/,
    /choose month and year/,
    /^2027/,
    '1960s',
    '1961',
    'January 1961',
    'Saturday 14 January 1961',
  ];
  for (const name of taps) await app.press(name);
  await app.setRepeat('Yearly');
  await app.press('Save');
  await expect(app.button('Thursday 14 January 2027, 1 event')).toBeVisible();
});
