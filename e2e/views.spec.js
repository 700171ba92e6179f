import { CROWDED_DAY } from '../test/data/crowdedDay';
import { FAMILY_FEBRUARY } from '../test/data/familyFebruary';
import { MEETINGS, MEETING_WEEK } from '../test/data/meetingWeek';
import { eventRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';
import { enlargeText } from './support/largeText';

// Runs in the page. The letters of a block that are in sight, with a space where its line breaks.
function readBlock(block) {
  block.scrollIntoView({ block: 'center' });
  const texts = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  let [seen, lastY] = ['', null];
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    for (let at = 0; at < node.length; at += 1) {
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      const { x, y, width, height } = range.getBoundingClientRect();
      if (!block.contains(document.elementFromPoint(x + width / 2, y + height / 2))) continue;
      seen += (lastY !== null && y > lastY + 5 ? ' ' : '') + node.data[at];
      lastY = y;
    }
  }
  return seen.replace(/\s+/g, ' ').trim();
}

const readMeeting = (app, title) =>
  app
    .button(new RegExp(`^${title}, `))
    .last()
    .evaluate(readBlock);

for (const width of [390, 320]) {
  test.describe(`${width} wide`, () => {
    test.use({ viewport: { width, height: 700 } });

    test('each of six meetings a day can be named in the week', async ({ app }) => {
      await app.seed(MEETING_WEEK, '/calendar/week/2027-01-06');
      await expect(app.button(/^Customer call/)).toHaveCount(5);
      const read = [];
      for (const [title] of MEETINGS) read.push(await readMeeting(app, title));
      expect(read).toEqual(
        [
          /^Team( s)?…$/,
          /^Design review$/,
          /^Design interv(iew|…) 10:30$/,
          /^1:1 with Marcus$/,
          /^Quart(erly|…) budget planni(ng|…)$/,
          /^Custo(mer|…) call North\w*… 16:00$/,
        ].map((pattern) => expect.stringMatching(pattern)),
      );
    });

    test('with large text the day shows each title and time', async ({ page, app }) => {
      await enlargeText(page, 2);
      await app.seed(MEETING_WEEK, '/calendar/day/2027-01-06');
      for (const [title, time] of MEETINGS) {
        expect(await readMeeting(app, title)).toMatch(new RegExp(`^${title} ${time}`));
      }
    });
  });
}

test('on a day of 40 events, each has its start in sight or is counted', async ({ app }) => {
  await app.seed(CROWDED_DAY, '/calendar/day/2027-01-13');
  const blocks = app.button(/, \d\d:\d\d to /);
  const counted = () =>
    app
      .button(/^\d+ more event/)
      .evaluateAll((all) => all.reduce((sum, each) => sum + parseInt(each.ariaLabel), 0));
  await expect.poll(async () => (await blocks.count()) + (await counted())).toBe(36);
  await expect(app.button(/, all day$/)).toHaveCount(4);
  expect(await counted()).toBeLessThan(4);
  for (const block of await blocks.all()) {
    expect(await block.evaluate(readBlock)).toMatch(/^\w{3}.* \d\d:\d\d/);
  }
});

test('the now line passes behind a block', async ({ page, app }) => {
  await app.seed({ events: [eventRow('Lunch', '2027-01-06T11:52')] }, '/calendar/day/2027-01-06');
  const { x, y } = await app.button(/^Lunch/).boundingBox();
  const line = page.getByTestId('now-line').filter({ visible: true });
  const look = (left) => page.screenshot({ clip: { x: left, y, width: 20, height: 20 } });
  const withLine = await look(x + 20);
  expect((await line.boundingBox()).y - y).toBeLessThan(20);
  await line.evaluate((element) => (element.style.opacity = 0));
  expect((await look(x + 20)).equals(withLine)).toBe(true);
});

test("last night's event opens with its title and times in view", async ({ page, app }) => {
  const events = [eventRow('Night train', '2027-01-17T21:00', { minutes: 12 * 60 })];
  await app.seed({ events }, '/calendar/day/2027-01-18');
  const pinned = page.getByTestId('pinned-title').filter({ visible: true });
  await expect(pinned).toHaveText('Night train Sun 21:00 – Mon 09:00');
  await app.tab('Week');
  await expect(pinned).toHaveText([/^Night\strain\s→09:00$/]);
  await expect(pinned).toBeInViewport();
});

test('a keyboard presses cells, slots and blocks', async ({ page, app }) => {
  await app.seed({ events: [eventRow('Sync', '2027-01-12T15:00')] }, '/calendar/month/2027-01-06');
  await app.button('Monday 11 January 2027, 0 events').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await app.button('Add an event on Tuesday 12 January 2027').press('Space');
  await expect(app.button('Start time, 09:00')).toBeVisible();
  await app.press('Close');
  await app.button(/^Sync, /).press('Enter');
  await expect(app.button('Edit')).toBeVisible();
});

test('the list under the month scrolls on through the weeks', async ({ page, app }) => {
  const events = [eventRow('Walk', '2027-01-04T18:00', { recurrence: 'daily' })];
  await app.seed({ events }, '/calendar/month/2027-01-06');
  await app.control('heading', 'Thursday 7 January').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    await expect(app.control('heading', 'Monday 25 January')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});

test('on a short phone the grid gives way to the list, whose heading stays', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.seed(CROWDED_DAY, '/calendar/month/2027-01-13');
  const heading = app.control('heading', 'Wednesday 13 January');
  await heading.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(app.button(/, all day$/).last()).not.toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.button(/^Sunday 31 January 2027, /)).not.toBeInViewport();
  await expect(heading).toBeInViewport({ ratio: 1 });
  await app.press('Today');
  await expect(app.button(/^Friday 1 January 2027, /)).toBeInViewport();
});

test('the header opens the search', async ({ page, app }) => {
  await page.goto('/');
  await app.press('Search events');
  await expect(app.field('Search events')).toBeVisible();
});

test('the list has rows in sight wherever a scroll ends', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const events = FAMILY_FEBRUARY.events.filter(({ categoryId }) => categoryId !== 'Medication');
  await app.seed({ ...FAMILY_FEBRUARY, events }, '/calendar/month/2027-02-04');
  await app.control('heading', 'Thursday 4 February').hover();
  const hasRowInSight = () =>
    [250, 290, 330].some((y) => document.elementFromPoint(160, y).closest('[role=button]'));
  for (const distance of [500, 400, 400, 700, 300, 900, -600, -900, 1500, 400]) {
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(300);
    await expect.poll(() => page.evaluate(hasRowInSight)).toBe(true);
  }
});
