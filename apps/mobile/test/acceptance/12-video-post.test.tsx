import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { readPickedMedia } from '../picked-media.ts';
import { createOnboardedServices, enterText, pressButton, renderApp } from '../render-app.tsx';
import { signInServices } from '../sign-in.ts';

// The iOS and Android runs share a server, and so a feed.
const CAPTION = `My first video from ${Platform.OS}`;
const playSpy = jest.spyOn(Object.getPrototypeOf(createVideoPlayer(null)), 'play');

let services, account;
beforeEach(async () => {
  playSpy.mockClear();
  services = createOnboardedServices();
  services.mediaPicker.video = readPickedMedia('video');
  account = await signInServices(services);
  await renderApp(services, '/community');
  await pressButton('New post');
  await enterText('What would you like to share?', CAPTION);
  await pressButton(/^Video$/);
  await screen.findByText('Remove video');
});
afterEach(() => services.http.delete('/account', { headers: account.headers }));

async function findPostCard() {
  await screen.findByText(CAPTION);
  return screen
    .getAllByTestId('post')
    .map((card) => within(card))
    .find((card) => card.queryByText(CAPTION));
}

async function postAndPlay() {
  await pressButton(/^Post$/);
  await userEvent.press((await findPostCard()).getByRole('button', { name: 'Play video' }));
  return playSpy.mock.contexts[0];
}

test('a posted video appears in the feed, and its timestamp reads "just now"', async () => {
  await pressButton(/^Post$/);

  expect((await findPostCard()).getByText('Video · just now')).toBeVisible();
});

test('the posted video plays, muted', async () => {
  expect(await postAndPlay()).toMatchObject({ playing: true, muted: true });
});

test('the video stops when the user leaves the feed', async () => {
  const player = await postAndPlay();

  await act(() => router.push('/emergency'));

  expect(player.playing).toBe(false);
});

test('a failed upload keeps the draft, and a retry posts it', async () => {
  await act(() => services.connectivity.setOnline(false));
  await pressButton(/^Post$/);
  await screen.findByText('Not posted. Your draft is still here.');
  await act(() => services.connectivity.setOnline(true));

  await pressButton('Try again');

  expect(await screen.findByText(CAPTION)).toBeVisible();
});

test('an upload shows its progress, and cancelling it keeps the draft', async () => {
  services.fileTransfer.uploadFile = (_http, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      onProgress(0.4);
      signal.addEventListener('abort', reject);
    });
  await pressButton(/^Post$/);
  await screen.findByText('Uploading, 40%');

  await pressButton('Cancel upload');

  expect(await screen.findByRole('button', { name: /^Post$/ })).toBeEnabled();
  expect(screen.getByDisplayValue(CAPTION)).toBeVisible();
});

test('a file that is not a video is refused in plain words', async () => {
  services.mediaPicker.video.uri = 'data:video/mp4,<html></html>';
  await pressButton('Remove video');
  await pressButton(/^Video$/);
  await screen.findByText('Remove video');

  await pressButton(/^Post$/);

  expect(await screen.findByText(/We can’t read that file/)).toBeVisible();
});
