import { eventRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

test('a usual event needs no scrolling', async ({ page, app }) => {
  // What an iPhone of 844 points leaves between its status bar and its home bar.
  await page.setViewportSize({ width: 390, height: 763 });
  await page.goto('/event-editor');
  for (const name of ['Title', 'Location', 'Description']) {
    await expect(app.field(name)).toBeInViewport({ ratio: 1 });
    await expect(app.field(name)).toHaveAttribute('placeholder', /\w/);
  }
});

test('the swimming lesson takes three taps, and the form stays still above a keyboard', async ({
  page,
  app,
}) => {
  const football = eventRow('Football', '2027-01-05T16:00', { recurrence: 'weekly' });
  await app.seed({ events: [football] }, '/');
  // A phone of 375 × 667, less its status bar and its keyboard.
  await page.setViewportSize({ width: 375, height: 667 - 20 - 260 });
  await app.press('New event');
  const endTime = app.button(/^End time/);
  await expect(app.field('Title')).toBeFocused();
  await endTime.click({ trial: true });
  const place = await endTime.boundingBox();

  await page.keyboard.type('Swimming Mia every Tuesday 4:30pm');
  const offer = app.button('Use Swimming Mia, Tue 12 Jan, 16:30 – 17:30, Every Tuesday');
  for (const control of [offer, endTime]) await expect(control).toBeInViewport({ ratio: 1 });
  expect((await endTime.boundingBox()).y).toBe(place.y);
  await offer.click();
  await expect(app.text('8 clashes in 8 weeks: Football')).toBeInViewport({ ratio: 1 });
  expect((await endTime.boundingBox()).y).toBe(place.y);
  await app.press('Save');

  await app.button('Save').waitFor({ state: 'hidden' });
  await page.goto('/calendar/day/2027-01-19');
  await expect(app.button(/^Swimming Mia, 16:30 to 17:30/)).toBeVisible();
});

test('25:99, then All day on and off, leaves Save alive', async ({ page, app }) => {
  await page.goto('/event-editor?day=2027-01-07');
  await app.field('Title').fill('Call');
  await app.press(/^Start time/);
  await app.field('Time').fill('25:99');
  await app.control('switch', 'All day').check();
  await app.control('switch', 'All day').uncheck();
  await expect(app.button('Start time, 09:00')).toBeVisible();
  await app.press('Save');
  await expect(app.button('Thursday 7 January 2027, 1 event')).toBeVisible();
});

test('after Save, the day view scrolls to a late event', async ({ page, app }) => {
  await page.goto('/calendar/day/2027-01-07');
  await app.createEvent({ title: 'Night train', start: '22:30' });
  await expect(app.button('Night train, 22:30 to 23:30')).toBeInViewport();
  await expect(page).toHaveURL(/day\/2027-01-07$/);
});

test('a long link wraps inside the card, with the words after it', async ({ page, app }) => {
  const link = `https://meet.example.com/${'j8x2'.repeat(30)}`;
  const fields = { location: `${link} or room 9`, description: `Join ${link} early` };
  await app.seed({ events: [eventRow('Call', '2027-01-07T09:00', fields)] }, '/events/Call');
  for (const words of [/or room 9$/, /early$/]) {
    const rightEdge = await app.text(words).evaluate((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      return range.getBoundingClientRect().right;
    });
    expect(rightEdge).toBeLessThan(page.viewportSize().width - 16);
  }
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('an opened row, its picker and its error come into view', async ({ page, app }) => {
    await page.goto('/event-editor?day=2027-01-07');
    await app.field('Title').fill('Rent');
    await app.press(/^Repeat, /);
    await expect(app.chip('Monthly')).toBeInViewport({ ratio: 1 });
    for (const name of ['Monthly', 'On a date']) await app.chip(name).click();
    await app.press(/^Repeat end date/);
    await expect(app.button('Friday 28 January 2028')).toBeInViewport();
    await app.field('Repeat every').fill('0');
    await app.field('Description').scrollIntoViewIfNeeded();
    await app.press('Save');
    await expect(app.text('Repeat every 1 to 999')).toBeInViewport();
  });

  test('a long offer shows whole, and moves nothing', async ({ page, app }) => {
    await page.goto('/event-editor');
    const place = await app.field('Location').boundingBox();
    await app.field('Title').fill('Night shift every Mon and Thu 22:00-06:00 until 1 March');
    await expect(app.text(/until Mon 1 Mar · Night shift$/)).toBeInViewport({ ratio: 1 });
    expect((await app.field('Location').boundingBox()).y).toBe(place.y);
  });

  test('a long description hides neither the actions nor the notes', async ({ app }) => {
    const description = `${'Small print\n'.repeat(200)}The end`;
    await app.seed(
      { events: [eventRow('Call', '2027-01-07T09:00', { description })] },
      '/events/Call',
    );
    for (const name of ['Edit', 'Duplicate', 'Delete', 'New linked note']) {
      await expect(app.button(name)).toBeInViewport();
    }
    await app.press('Read more');
    await expect(app.button('New linked note')).not.toBeInViewport();
    await expect(app.button('Delete')).toBeInViewport();
  });
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('times are shown, tapped and typed with AM and PM', async ({ page, app }) => {
    await page.goto('/event-editor?day=2027-01-07');
    await app.press('Start time, 9:00 AM');
    for (const name of ['PM', '3 PM', ':45']) await app.chip(name).click();
    await expect(app.field('Time')).toHaveValue('3:45 PM');
    const readings = { '2:30': '2:30 PM', '11a': '11:00 AM', '08:15': '8:15 AM', 1900: '7:00 PM' };
    for (const [typed, shown] of Object.entries(readings)) {
      await app.field('Time').fill(typed);
      await expect(app.button(`Start time, ${shown}`)).toBeVisible();
    }
  });
});
