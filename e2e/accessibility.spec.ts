import AxeBuilder from '@axe-core/playwright';
import { scenes } from './scenes';
import { test } from './scenes/sceneFixtures';
import { expect } from './support/fixtures';
import { waitForStablePage } from './support/waitForStablePage';

test.describe.configure({ mode: 'parallel' });

for (const [name, openScene] of Object.entries(scenes)) {
  test(`${name} has no serious accessibility violation`, async ({
    page,
    sceneContext,
  }) => {
    await openScene(sceneContext);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      expect(seriousViolations, colorScheme).toEqual([]);
    }
  });
}
