import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOUR_TIME, tourScreens } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, now: TOUR_TIME });

    test('axe finds nothing serious on any screen', async ({ page, app }) => {
      test.slow();
      const found = [];
      await tourScreens(page, app, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, impact, nodes } of violations) {
          if (['serious', 'critical'].includes(impact))
            found.push(`${screen}: ${id} ${nodes[0].html.slice(0, 90)}`);
        }
      });
      expect(found).toEqual([]);
    });
  });
}
