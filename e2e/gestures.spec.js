import { eventRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

const WALK = eventRow('Walk', '2020-01-01T09:00', { recurrence: 'daily' });
const SYNC = eventRow('Sync', '2027-01-12T09:00');

/** One finger, or two for a pinch, as real touch input, so that the browser's own scrolling competes for it. */
async function useFinger(page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  const down = (x, y) => send('touchStart', [(at = { x, y })]);
  async function moveBy(x, y) {
    for (let step = 0; step < 8; step += 1) {
      await send('touchMove', [(at = { x: at.x + x / 8, y: at.y + y / 8 })]);
    }
  }
  return {
    down,
    moveBy,
    // Sent together: on a busy page, a wait after the touch would make it a hold.
    stroke: (from, by) => Promise.all([down(...from), moveBy(...by)]),
    async spread(x, y, from, to) {
      const pair = (gap) => [-1, 1].map((side, id) => ({ id, x, y: y + (side * gap) / 2 }));
      await send('touchStart', pair(from));
      for (let step = 1; step <= 12; step += 1) {
        await send('touchMove', pair(from + ((to - from) * step) / 12));
      }
    },
    up: () => send('touchEnd', []),
  };
}

// On a busy page, the click that follows a touch comes well after the release.
function delayNextClick() {
  function delay(event) {
    event.stopPropagation();
    setTimeout(() => {
      event.target.dispatchEvent(new PointerEvent('click', event));
      window.hasClicked = true;
    }, 100);
  }
  addEventListener('click', delay, { capture: true, once: true });
}

test.describe('with a finger', () => {
  test.use({ hasTouch: true, isMobile: true });

  for (const [view, next, content] of [
    ['month', '2027-02-12', ', 1 event'],
    ['week', '2027-01-19', 'Walk, '],
    ['day', '2027-01-13', 'Walk, '],
  ]) {
    test(`halfway through a ${view} swipe, the coming page is filled`, async ({ page, app }) => {
      await app.seed({ events: [WALK] }, `/calendar/${view}/2027-01-12`);
      const coming = page.locator(`[aria-hidden=true] [aria-label*="${content}"]`);
      await app.button(new RegExp(content)).first().waitFor();
      const finger = await useFinger(page);
      await finger.stroke([340, 300], [-250, 0]);
      await coming.first().waitFor();
      const lefts = await coming
        .filter({ visible: true })
        .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().left));
      expect(lefts.some((left) => left > 100 && left < 390)).toBe(true);
      await finger.up();
      await expect(page).toHaveURL(`/calendar/${view}/${next}`);
    });
  }

  test('a held event follows the finger, and a quick stroke scrolls', async ({ page, app }) => {
    await app.seed({ events: [SYNC] }, '/calendar/week/2027-01-12');
    const finger = await useFinger(page);
    const { x, y } = await app.button(/^Sync, /).boundingBox();
    await finger.down(x + 20, y + 30);
    await app.text('Tue 12 Jan, 09:00 – 10:00').waitFor();
    await finger.moveBy(50, 92);
    await finger.up();
    const moved = app.button('Sync, 10:30 to 11:30');
    const top = async () => (await moved.boundingBox()).y;
    expect(await top()).toBe(y + 90);

    await finger.stroke([x + 70, y + 120], [0, 160]);
    await finger.up();
    await expect.poll(top).toBeGreaterThan(y + 150);
    await expect(moved).toHaveCount(1);
  });

  test('a pinch makes the hours taller, and they stay so', async ({ page, app }) => {
    await app.seed({ events: [SYNC] }, '/calendar/day/2027-01-12');
    const height = async () => (await app.button(/^Sync, /).boundingBox()).height;
    expect(await height()).toBe(59);
    const finger = await useFinger(page);
    await finger.spread(200, 400, 80, 240);
    await finger.up();
    await expect.poll(height).toBeGreaterThan(90);
    await app.tab('Week');
    await app.tab('Notes');
    await app.text('No notes yet').waitFor();
    await page.goto('/calendar/week/2027-01-12');
    await expect.poll(height).toBeGreaterThan(90);
  });

  test('a held block is resized by its handle', async ({ page, app }) => {
    await app.seed({ events: [SYNC] }, '/calendar/day/2027-01-12');
    const finger = await useFinger(page);
    const { x, y, width, height } = await app.button(/^Sync, /).boundingBox();
    await finger.down(x + 20, y + 20);
    await app.text('Tue 12 Jan, 09:00 – 10:00').waitFor();
    await page.evaluate(delayNextClick);
    await finger.up();
    await page.waitForFunction(() => window.hasClicked);
    await page.getByTestId('resize-handle').waitFor();
    await finger.down(x + width / 2, y + height);
    await finger.moveBy(0, 48);
    await finger.up();
    await expect(app.button('Sync, 09:00 to 10:45')).toBeVisible();
    await app.press('Undo');
    await expect(app.button('Sync, 09:00 to 10:00')).toBeVisible();
  });

  test('a drag to the bottom edge scrolls to the end of the day', async ({ page, app }) => {
    await app.seed({ events: [SYNC] }, '/calendar/week/2027-01-12');
    const finger = await useFinger(page);
    const { x, y } = await app.button(/^Sync, /).boundingBox();
    await finger.down(x + 20, y + 10);
    await app.text('Tue 12 Jan, 09:00 – 10:00').waitFor();
    await finger.moveBy(0, 750 - y);
    await app.text('Tue 12 Jan, 23:45 – 00:45').waitFor();
    await finger.up();
    await expect(app.button(/^Sync, 23:45 to 00:45/).first()).toBeInViewport();
  });

  test('an all-day bar is dragged to another day', async ({ page, app }) => {
    await app.seed({ events: [eventRow('Fair', '2027-01-12')] }, '/calendar/week/2027-01-12');
    const finger = await useFinger(page);
    const bar = app.button('Fair, all day');
    const { x, y } = await bar.boundingBox();
    await finger.down(x + 20, y + 10);
    await app.text('Tue 12 Jan').waitFor();
    await finger.moveBy(100, 0);
    await finger.up();
    await expect.poll(async () => (await bar.boundingBox())?.x).toBeGreaterThan(x + 99);
    await expect(page).toHaveURL('/calendar/week/2027-01-12');
  });
});

test('with a mouse and reduced motion, a swipe presses nothing', async ({ page, app }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/calendar/month/2027-01-12');
  await app.button(/^Tuesday 12 January/).waitFor();
  await app.swipe(300);
  await expect(page).toHaveURL('/calendar/month/2027-02-12');
});
