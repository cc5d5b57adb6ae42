import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_TIMEOUT_MS = 500;

export const LANDSCAPE_SIZE = { width: 844, height: 390 };
const SMALL_PORTRAIT_SIZE = { width: 320, height: 568 };

/**
 * Saves the page as `screenshots/NAME.WIDTH.SCHEME.png`, dark and light, at the current window size
 * and, in portrait, on a small phone too.
 */
export async function captureScreen(page: Page, name: string) {
  const currentSize = page.viewportSize();
  const isPortrait = currentSize.height > currentSize.width;
  for (const size of isPortrait ? [currentSize, SMALL_PORTRAIT_SIZE] : [currentSize]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${size.width}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(currentSize);
  // The next click must not start while the resize is still moving its target.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}
