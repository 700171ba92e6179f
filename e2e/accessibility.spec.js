import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOURS, TOUR_TIME, takeTour } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, now: TOUR_TIME });

    for (const [area, tour] of Object.entries(TOURS)) {
      test(`axe finds nothing serious on any screen: ${area}`, async ({ page, app }) => {
        test.slow();
        const found = [];
        await takeTour(tour, page, app, async (screen) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          for (const { id, impact, nodes } of violations) {
            if (['serious', 'critical'].includes(impact))
              found.push(`${screen}: ${id} ${nodes[0].html.slice(0, 90)}`);
          }
        });
        expect(found).toEqual([]);
      });
    }
  });
}
