/** Makes `useWindowDimensions` report `scale`, which react-native-web fixes at 1. Call it before the app loads. */
export async function overrideFontScale(page, scale) {
  await page.route(`${process.env.TEST_PREVIEW_URL}/**/*.js`, async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale: 1,', `fontScale: ${scale},`),
    });
  });
}

/**
 * Runs in the browser, and enlarges text as a phone's text size setting does. react-native-web has no such
 * setting and drops the props that limit it, so they are read from the React tree.
 */
export function scaleText(scale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  const texts = [...document.querySelectorAll('#root :is([dir="auto"], input, textarea)')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const elementScale = getScale(element);
    element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
  }
}
