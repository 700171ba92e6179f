// `npm run screenshots`: every screen in light and dark. The README's go to docs/screenshots/.
import { test } from '../e2e/support/fixtures';
import { enlargeText } from '../e2e/support/largeText';
import { TOURS, TOUR_TIME, takeTour, tourCrowdedDay } from '../e2e/support/tour';

const IN_README = { light: ['month', 'week', 'minutes'], dark: ['actions', 'offers'] };
const STRAINS = {
  narrow: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 1.8 },
};

for (const [colorScheme, shown] of Object.entries(IN_README)) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, now: TOUR_TIME, deviceScaleFactor: 2 });
    for (const [area, tour] of Object.entries(TOURS)) {
      test(area, ({ page, app }) =>
        takeTour(tour, page, app, async (name) => {
          await page.screenshot({ path: `test-results/screens/${name}-${colorScheme}.png` });
          if (shown.includes(name)) await page.screenshot({ path: `docs/screenshots/${name}.png` });
        }),
      );
    }

    for (const [strain, { viewport, fontScale }] of Object.entries(STRAINS)) {
      test.describe(strain, () => {
        test.use({ viewport, notificationAnswer: 'denied' });
        test('a crowded day', async ({ page, app }) => {
          if (fontScale) await enlargeText(page, fontScale);
          await tourCrowdedDay(page, app, (name) =>
            page.screenshot({ path: `test-results/screens/${strain}-${name}-${colorScheme}.png` }),
          );
        });
      });
    }
  });
}
