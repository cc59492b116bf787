import { openApp, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';

for (const [name, text] of [
  ['privacy', 'Heart data'],
  ['terms', 'Verdicts'],
  ['credits', 'Packaged foods'],
]) {
  defineScreenshot(`about-${name}`, async (page) => {
    await openApp(page, `/about/${name}`);
    await waitForText(page, text);
  });
}

defineScreenshot('link-not-found', async (page) => {
  await openApp(page, '/no-such-screen');
  await waitForText(page, 'That link leads nowhere');
});
