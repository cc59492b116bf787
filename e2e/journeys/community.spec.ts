import { expect } from '@playwright/test';

import { attachVideo, createAuthor } from '../support/community.ts';
import { openApp, pressButton, test, waitForText } from '../support/fixtures.ts';
import { openSignedInApp } from '../support/sign-in.ts';

test('an uploaded video really plays in the feed, muted and with controls', async ({ page }) => {
  await openSignedInApp(page, '/community');
  await pressButton(page, 'New post');
  await attachVideo(page);
  await pressButton(page, /^Post$/);
  await waitForText(page, 'Video · just now');
  const video = page.locator('video[src*="/media/"]').first();

  await pressButton(page, 'Play video');

  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0.5);
  const state = await video.evaluate(({ muted, controls, videoWidth }) => ({ muted, controls, videoWidth }));
  expect(state).toEqual({ muted: true, controls: true, videoWidth: 480 });
});

test('a video stops when it scrolls off screen', async ({ page }) => {
  const author = await createAuthor();
  for (let index = 0; index < 10; index += 1) await author.post({ kind: 'text', body: `Post ${index}` });
  await author.postFile('video');
  await openApp(page, `/members/${author.id}`);
  const video = await page.locator('video').elementHandle();
  await video.evaluate((element) => (element.loop = true));
  await pressButton(page, 'Play video');
  await expect.poll(() => video.evaluate(({ paused }) => paused)).toBe(false);

  await page.mouse.wheel(0, 500);

  await expect.poll(() => video.evaluate(({ paused }) => paused)).toBe(true);
});
