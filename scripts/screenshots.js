// `npm run screenshots`: every screen in light and dark. The README's go to docs/screenshots/.
import { test } from '../e2e/support/fixtures';
import { TOUR_TIME, tourScreens } from '../e2e/support/tour';

const IN_README = { light: ['month', 'week', 'event'], dark: ['notes', 'note'] };

for (const [colorScheme, shown] of Object.entries(IN_README)) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, now: TOUR_TIME, deviceScaleFactor: 2 });
    test('screens', ({ page, app }) =>
      tourScreens(page, app, async (name) => {
        await page.screenshot({ path: `test-results/screens/${name}-${colorScheme}.png` });
        if (shown.includes(name)) await page.screenshot({ path: `docs/screenshots/${name}.png` });
      }));
  });
}
