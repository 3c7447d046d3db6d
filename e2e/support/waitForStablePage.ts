import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 180;

/** Waits for the fonts, then until the document has not changed for several frames. */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.evaluate(
    async ({ requiredCount, maxCount }) => {
      await document.fonts.ready;
      let stableCount = 0;
      const observer = new MutationObserver(() => (stableCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (
        let frame = 0;
        frame < maxCount && stableCount < requiredCount;
        frame++
      ) {
        await new Promise(requestAnimationFrame);
        stableCount++;
      }
      observer.disconnect();
    },
    { requiredCount: STABLE_FRAME_COUNT, maxCount: MAX_FRAME_COUNT },
  );
}
