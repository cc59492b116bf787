import { screen, waitFor } from '@testing-library/react-native';

import { expectText, readRecords } from '../../../../test/log.ts';
import { readPickedMedia } from '../../../../test/picked-media.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app.tsx';
import { signInServices } from '../../../../test/sign-in.ts';

const BODY_FIELD = 'What would you like to share?';
const BODY = 'A tip about broth';

let services, account;

beforeEach(async () => {
  services = createOnboardedServices();
  account = await signInServices(services);
});

afterEach(() => services.http.delete('/account', { headers: account.headers }));

async function writePost() {
  await renderApp(services, '/posts/new');
  await enterText(BODY_FIELD, BODY);
}

test('a post’s text and photo survive a restart', async () => {
  services.mediaPicker.photo = readPickedMedia('photo');
  await writePost();
  await pressButton('Photo');
  await screen.findByText('Remove photo');

  await restartApp(services, '/posts/new');

  expect(await screen.findByLabelText(BODY_FIELD)).toHaveDisplayValue(BODY);
  await expectText('Remove photo');
});

test('a discarded draft leaves the form and the phone', async () => {
  await writePost();
  await restartApp(services, '/posts/new');

  await pressButton('Discard draft', 'link');

  expect(screen.getByLabelText(BODY_FIELD)).toHaveDisplayValue('');
  expect(readRecords(services, 'post-drafts')).toEqual([]);
});

test('posting removes the draft', async () => {
  await writePost();

  await pressButton(/^Post$/);

  await waitFor(() => expect(readRecords(services, 'post-drafts')).toEqual([]));
});

test('another account does not get the draft', async () => {
  await writePost();
  await screen.unmount();
  await signInServices(services);

  await renderApp(services, '/posts/new');

  expect(await screen.findByLabelText(BODY_FIELD)).toHaveDisplayValue('');
});

test('leaving asks first when the draft could not be stored', async () => {
  await renderApp(services, '/community');
  await pressButton('New post');
  services.storage.isFull = true;
  await enterText(BODY_FIELD, BODY);

  await pressButton('Close');

  await expectText('Discard your changes?');
});

describe('a review’s draft', () => {
  const getReviewPath = (restaurantId) => `/review?restaurantId=${restaurantId}&restaurantName=Sample`;

  beforeEach(async () => {
    await renderApp(services, getReviewPath('first'));
    await pressButton('4 stars', 'radio');
  });

  test('survives a restart', async () => {
    await restartApp(services, getReviewPath('first'));

    expect(await screen.findByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  test('does not appear for another restaurant', async () => {
    await restartApp(services, getReviewPath('second'));

    expect(await screen.findByRole('radio', { name: '4 stars' })).not.toBeChecked();
  });
});
