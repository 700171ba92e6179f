import { eventRow } from '../test/data/rows';
import { expect, test } from './support/fixtures';

const WALK = eventRow('Walk', '2020-01-01T09:00', { recurrence: 'daily' });

/** One finger, as real touch input, so that the browser's own scrolling competes for it. */
async function useFinger(page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  return {
    down: (x, y) => send('touchStart', [(at = { x, y })]),
    async moveBy(x, y) {
      for (let step = 0; step < 8; step += 1) {
        await send('touchMove', [(at = { x: at.x + x / 8, y: at.y + y / 8 })]);
      }
    },
    up: () => send('touchEnd', []),
  };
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
      const coming = page.locator(`[inert] [aria-label*="${content}"]`);
      await coming.first().waitFor({ state: 'attached' });
      const finger = await useFinger(page);
      await finger.down(340, 300);
      await finger.moveBy(-250, 0);
      const lefts = await coming
        .filter({ visible: true })
        .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().left));
      expect(lefts.some((left) => left > 100 && left < 390)).toBe(true);
      await finger.up();
      await expect(page).toHaveURL(`/calendar/${view}/${next}`);
    });
  }

  test('a held event follows the finger, and a quick stroke scrolls', async ({ page, app }) => {
    await app.seed({ events: [eventRow('Sync', '2027-01-12T09:00')] }, '/calendar/week/2027-01-12');
    const finger = await useFinger(page);
    const { x, y } = await app.button(/^Sync, /).boundingBox();
    await finger.down(x + 20, y + 30);
    await page.waitForTimeout(700);
    await finger.moveBy(50, 92);
    await finger.up();
    const moved = app.button('Sync, 10:30 to 11:30');
    const top = async () => (await moved.boundingBox()).y;
    expect(await top()).toBe(y + 90);

    await finger.down(x + 70, y + 120);
    await finger.moveBy(0, 160);
    await finger.up();
    await expect.poll(top).toBeGreaterThan(y + 150);
    await expect(moved).toHaveCount(1);
  });
});

test('with a mouse and reduced motion, a swipe presses nothing', async ({ page, app }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/calendar/month/2027-01-12');
  await app.button(/^Tuesday 12 January/).waitFor();
  await app.swipe(300);
  await expect(page).toHaveURL('/calendar/month/2027-02-12');
});
