import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

async function openLevelStep(page) {
  await openApp(page, '/', { level: null });
  await pressButton(page, 'I understand and accept');
  await pressButton(page, /Level 2/, 'radio');
}

defineScreenshot('onboarding-disclaimer', async (page) => {
  await openApp(page, '/', { level: null });
  await waitForText(page, 'Labels change');
});

defineScreenshot('onboarding-level', openLevelStep);

defineScreenshot('onboarding-anaphylaxis', async (page) => {
  await openLevelStep(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Yes, I have', 'radio');
});

defineScreenshot('onboarding-vitals', async (page) => {
  await openLevelStep(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'No, never', 'radio');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Vitals beside your meals');
});
