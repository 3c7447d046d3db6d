import { scenes } from './scenes';
import { test } from './scenes/sceneFixtures';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './support/environment';
import { waitForStablePage } from './support/waitForStablePage';

const LOCALES = (process.env.LOCALES ?? 'en-GB,de-DE,ja-JP').split(',');
const WIDTHS = (process.env.WIDTHS ?? '390,320,1280').split(',').map(Number);
const VIEWPORTS = [
  PHONE_VIEWPORT,
  { width: 320, height: 640 },
  WIDE_VIEWPORT,
].filter(({ width }) => WIDTHS.includes(width));

test.describe.configure({ mode: 'parallel' });

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const [name, openScene] of Object.entries(scenes)) {
      test(name, async ({ page, sceneContext }) => {
        await openScene(sceneContext);
        // A click leaves the mouse over a control, which would show its hover state.
        await page.mouse.move(0, 0);
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await waitForStablePage(page);
            await page.screenshot({
              path: `out/screenshots/${locale}/${name}.${viewport.width}.${colorScheme}.png`,
            });
          }
        }
      });
    }
  });
}
