import { test } from './fixtures.ts';

const ANIMATION_DURATION_MS = 500;
const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);

/**
 * Saves the state that `arrange` reaches as screenshots/<name>-<theme>.png, in both themes.
 * A larger `height` shows the whole of a long screen.
 */
export function defineScreenshot(name, arrange, { height = 844 } = {}) {
  test(name, async ({ page }) => {
    await page.setViewportSize({ width: WIDTH, height });
    await arrange(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    }
  });
}
