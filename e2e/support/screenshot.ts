import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures.ts';
import { overrideFontScale, scaleText } from './text-scale.ts';

const ANIMATION_DURATION_MS = 500;
const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

/**
 * Saves the state that `arrange` reaches as screenshots/<name>-<theme>.png, in both themes,
 * and fails on a serious accessibility finding.
 * A larger `height` shows the whole of a long screen.
 */
export function defineScreenshot(name, arrange, { height = 844 } = {}) {
  test(name, async ({ page }) => {
    await page.setViewportSize({ width: WIDTH, height });
    if (TEXT_SCALE !== 1) await overrideFontScale(page, TEXT_SCALE);
    await arrange(page);
    if (TEXT_SCALE !== 1) await enlargeText(page, height);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    }
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}

async function enlargeText(page, height) {
  await page.setViewportSize({ width: WIDTH, height: height * TEXT_SCALE });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(scaleText, TEXT_SCALE);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).include('#root').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}
