import { FAMILY_CLUBS } from '../test/data/familyClubs';
import { eventRow, linkRow, noteRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

// Today is Wednesday 6 January 2027, in Berlin.

async function startEvent({ page, app }, title, path = '/') {
  await page.goto(path);
  await app.press('New event');
  await app.field('Title').fill(title);
}

async function save(app) {
  await app.press('Save');
  await app.button('New event').waitFor();
}

/** Loads the app afresh on a month, and checks which of its dates have an event. */
async function expectDates({ page, app }, month, dates) {
  await page.goto(`/calendar/month/${month}-01`);
  const readDates = (cells) => cells.map((cell) => Number(cell.ariaLabel.split(' ')[1]));
  await expect.poll(() => app.button(/ 2027, 1 event/).evaluateAll(readDates)).toEqual(dates);
}

const WEEKLY_SYNC = {
  events: [eventRow('Sync', '2026-12-07T09:00', { recurrence: 'weekly' })],
  notes: [noteRow('December minutes')],
  noteEventLinks: [linkRow('December minutes', 'Sync', '2026-12-14T09:00:00+01:00')],
};

async function moveFromFebruary(app) {
  await app.seed(WEEKLY_SYNC, '/events/Sync?day=2027-01-25');
  await app.press('Next date');
  await app.text('Mon 1 Feb 2027, 09:00 – 10:00').waitFor();
  await app.press('Edit');
  await app.press(/^Start date/);
  await app.press('Tuesday 2 February 2027');
  await app.setTime('Start', '14:00');
  await app.press('Save');
  await expect(app.button('This and following')).toContainText(
    /Every Tuesday, 14:00 – 15:00\s*From Tue 2 Feb 2027/,
  );
  await app.press('This and following');
  await app.text('Tue 2 Feb 2027, 14:00 – 15:00').waitFor();
}

test('a weekday stand-up takes three taps more than a single event', async ({ page, app }) => {
  await startEvent({ page, app }, 'Stand-up', '/calendar/month/2027-01-20');
  await app.chip('15 min').click();
  await app.setRepeat('Weekly', 'Monday to Friday');
  await expect(app.text('Every weekday')).toBeVisible();
  await expect(app.text('Next: Wed 20 Jan, Thu 21 Jan, Fri 22 Jan')).toBeVisible();
  await save(app);
  await expectDates({ page, app }, '2027-01', [20, 21, 22, 25, 26, 27, 28, 29]);
  await app.press(/^Monday 25 January/);
  await expect(app.button('Stand-up, 09:00 to 09:15')).toBeVisible();
});

test('bins go out every second Tuesday', async ({ page, app }) => {
  await startEvent({ page, app }, 'Bins');
  await app.setRepeat('Weekly');
  await app.press('Less often');
  await app.chip('Tuesday').click();
  await expect(app.text('Every 2 weeks on Tuesday')).toBeVisible();
  await expect(app.text('Next: Tue 12 Jan, Tue 26 Jan, Tue 9 Feb')).toBeVisible();
  await save(app);
  await expectDates({ page, app }, '2027-01', [12, 26]);
  await expectDates({ page, app }, '2027-02', [9, 23]);
});

test('a review falls on the first Monday', async ({ page, app }) => {
  await startEvent({ page, app }, 'Review');
  await app.setRepeat('Monthly', 'By weekday', 'First', 'Monday');
  await expect(app.text('Next: Mon 1 Feb, Mon 1 Mar, Mon 5 Apr')).toBeInViewport();
  await save(app);
  await expect(app.button('Monday 1 February 2027, 1 event')).toBeInViewport();
  await expectDates({ page, app }, '2027-04', [5]);
  await expectDates({ page, app }, '2027-06', [7]);
});

test('medication lasts ten days', async ({ page, app }) => {
  await startEvent({ page, app }, 'Antibiotic');
  await app.setRepeat('Daily', 'After');
  await app.field('Number of times').fill('');
  await app.press('Save');
  await expect(app.text('Repeat 1 to 99,999 times')).toBeInViewport();
  await app.field('Number of times').fill('10');
  await expect(app.text('Every day, 10 times')).toBeVisible();
  await expect(app.text('Ends on Fri 15 Jan 2027')).toBeVisible();
  await save(app);
  await expectDates({ page, app }, '2027-01', [6, 7, 8, 9, 10, 11, 12, 13, 14, 15]);
  await app
    .button(/^Antibiotic/)
    .first()
    .click();
  await expect(app.text('Ends on Fri 15 Jan 2027')).toBeVisible();
});

test('a meeting moves from next month on, and keeps its minutes', async ({ page, app }) => {
  await moveFromFebruary(app);
  await expect(page).toHaveURL(/events\/.*day=2027-02-02/);
  await page.reload();
  await expect(app.text('Tue 2 Feb 2027, 14:00 – 15:00')).toBeVisible();
  await expect(app.text('December minutes')).toBeVisible();
  await expectDates({ page, app }, '2027-01', [4, 11, 18, 25]);
  await expectDates({ page, app }, '2027-02', [2, 9, 16, 23]);
});

test('Undo shows the date as it was, and Back leads to the calendar', async ({ page, app }) => {
  await moveFromFebruary(app);
  await app.press('Undo');
  await expect(app.text('Mon 1 Feb 2027, 09:00 – 10:00')).toBeVisible();
  await expect(app.text('Every Monday')).toBeVisible();
  await app.press('Back');
  await expect(app.button('New event')).toBeVisible();
  await expectDates({ page, app }, '2027-02', [1, 8, 15, 22]);
});

test('a call at 10:00 in New York needs no arithmetic', async ({ page, app }) => {
  await startEvent({ page, app }, 'Call', '/calendar/week/2027-01-06');
  await app.press(/^Start date/);
  await app.press('Thursday 21 January 2027');
  await app.setTime('Start', '10:00');
  await app.press('Time zone, Berlin');
  await app.field('Search by city or country').fill('new york');
  await app.chip(/^New York/).click();
  await save(app);
  await expect(page).toHaveURL(/week\/2027-01-21/);
  await page.reload();
  await expect(app.button('Call, 16:00 to 17:00')).toBeInViewport();
});

test('three clubs pause for a holiday in six taps, and one date comes back', async ({
  page,
  app,
}) => {
  await app.seed(FAMILY_CLUBS, '/calendar/day/2027-02-13');
  await app
    .button(/^Winter holiday/)
    .first()
    .waitFor();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await app.press(/^Winter holiday/);
  await app.press('Skip repeating events');
  for (const club of [/Football/, /Swimming/, /Choir/]) await app.chip(club).click();
  await expect(app.chip(/Swimming/)).toContainText('“Gala kit” is kept, and loses its link');
  await app.press('Skip 6 dates');
  await expect(app.button('Undo')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(6);

  const countOn = (date, count) => app.button(`${date} February 2027, ${count} events`);
  await page.goto('/calendar/month/2027-02-01');
  // The holiday and the tablets are left.
  for (const date of ['Monday 15', 'Tuesday 16', 'Thursday 18', 'Tuesday 23']) {
    await expect(countOn(date, 2)).toBeVisible();
  }
  await page.goto('/events/Swimming');
  await app.press('Bring back Tue 23 Feb');
  await expect(app.button(/^Bring back/)).toHaveCount(1);
  await page.goto('/calendar/month/2027-02-01');
  await expect(countOn('Tuesday 23', 3)).toBeVisible();
});
