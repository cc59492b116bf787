import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestAccount, createTestEmail } from '../../../../../dev/server/test-accounts.ts';
import {
  createOnboardedServices,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/render-app.tsx';
import { signInServices, submitEmailAndCode } from '../../../test/sign-in.ts';
import { DISCLAIMER } from '../../ui/index.ts';

// The iOS and Android runs share a server, so each has its own text and restaurant.
const BODY = `Hello from ${Platform.OS}`;
const RESTAURANT_INDEX = Platform.select({ ios: -1, android: -2 });
const RECIPE = { title: 'Eggs', ingredients: ['3 eggs', '1 tbsp butter'], steps: ['Stir over low heat.'] };

let services, author, authorPath, accounts;
beforeEach(async () => {
  services = createOnboardedServices();
  author = await createTestAccount(services.http, { displayName: 'Ada' });
  authorPath = `/members/${author.user.id}`;
  accounts = [author];
});
afterEach(async () => {
  services.connectivity.setOnline(true);
  for (const { headers } of accounts) await services.http.delete('/account', { headers });
});

async function createPost(body = { kind: 'text', body: BODY }) {
  return (await services.http.post('/posts', body, { headers: author.headers })).data;
}

async function renderSignedIn(path) {
  accounts.push(await signInServices(services));
  await renderApp(services, path);
}

test('a guest’s like is sent after they sign in', async () => {
  const { id } = await createPost();
  await renderApp(services, authorPath);

  await pressButton('Like, 0 likes');
  await submitEmailAndCode(services, createTestEmail());
  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await waitFor(async () => expect((await services.http.get(`/posts/${id}`)).data.likeCount).toBe(1));
});

test('a like that fails is taken back', async () => {
  await createPost();
  await renderSignedIn(authorPath);
  await screen.findByText(BODY);
  await act(() => services.connectivity.setOnline(false));

  await pressButton('Like, 0 likes');

  await screen.findByText(/We couldn’t reach the server/);
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
});

test('the feed is readable offline after a restart', async () => {
  await createPost();
  await renderApp(services, '/community');
  await screen.findByText(BODY);
  await act(() => services.connectivity.setOnline(false));

  await restartApp(services, '/community');

  expect(await screen.findByText(/This copy was saved/)).toBeVisible();
  expect(screen.getByText(BODY)).toBeVisible();
});

test('a phone whose clock is behind shows "just now"', async () => {
  await createPost();
  services.clock.setCurrentDate(new Date(Date.now() - 300_000));

  await renderApp(services, authorPath);

  expect(await screen.findByText('Post · just now')).toBeVisible();
});

test('following from the profile sheet updates its count', async () => {
  await createPost();
  await renderSignedIn(authorPath);

  await pressButton(/Ada/);
  await pressButton('Follow');

  expect(await screen.findByLabelText('1 follower')).toBeVisible();
});

test.each([
  ['reporting', 'Report post', 'Spam or advertising'],
  ['blocking', 'Block Ada', /^Block$/],
])('%s removes the post from the list', async (_name, menuItem, confirmation) => {
  await createPost();
  await renderSignedIn(authorPath);

  await pressButton('Post options');
  await pressButton(menuItem);
  await pressButton(confirmation);

  expect(await screen.findByText('No posts')).toBeVisible();
});

test('an author deletes their post', async () => {
  await createPost();
  await signInServices(services, { email: author.user.email });
  await renderApp(services, authorPath);

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton(/^Delete$/);

  expect(await screen.findByText('No posts')).toBeVisible();
});

test.each([
  [1, 'Safe'],
  [2, 'Caution'],
])('a recipe with butter at level %d reads %s, with the disclaimer', async (level, verdict) => {
  const { id } = await createPost({ kind: 'recipe', recipe: RECIPE });

  await renderApp(createOnboardedServices({ level }), `/posts/${id}`);

  expect(await screen.findByRole('heading', { name: verdict })).toBeVisible();
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('the feed invites a guest to sign in', async () => {
  await renderApp(services, '/community');

  await pressButton('Sign in to post and follow', 'link');

  expect(await screen.findByLabelText('Email')).toBeVisible();
});

test('the feed carries the disclaimer', async () => {
  await renderApp(services, '/community');

  expect(await screen.findByText(DISCLAIMER)).toBeVisible();
});

test('a recipe’s author sees its findings and the disclaimer before posting', async () => {
  await renderSignedIn('/posts/new');

  await pressButton('Recipe', 'tab');
  await enterText('Ingredients, one per line', '- 2 eggs\r\n- 4 slices bacon\r\n');

  expect(await screen.findByText('Avoid')).toBeVisible();
  expect(screen.getByText('Bacon')).toBeVisible();
  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

describe('a restaurant’s reviews', () => {
  async function postReview(starLabel, submitLabel) {
    await pressButton(starLabel, 'radio');
    await pressButton(submitLabel);
  }

  beforeEach(async () => {
    const { restaurants } = (await services.http.get('/restaurants?lat=36.16&lng=-86.78')).data;
    await renderSignedIn(`/restaurants/${encodeURIComponent(restaurants.at(RESTAURANT_INDEX).id)}`);
    await pressButton('Reviews', 'tab');
    await pressButton('Write review');
  });

  test('an edited review changes the rating, and not the count', async () => {
    await postReview('4 stars', 'Post review');
    await screen.findByText(/★ 4\.0 \(1 review\)/);

    await pressButton('Edit your review');
    await postReview('2 stars', 'Save review');

    expect(await screen.findByText(/★ 2\.0 \(1 review\)/)).toBeVisible();
  });

  test('a review leaves out the reviewer’s level by default', async () => {
    await postReview('4 stars', 'Post review');

    await screen.findByLabelText('4 of 5 stars');
    expect(screen.queryByText('Level 2')).toBeNull();
  });

  test('a review shows the level that its author shares', async () => {
    await pressButton('Share that I’m at level 2', 'checkbox');

    await postReview('4 stars', 'Post review');

    expect(await screen.findByText('Level 2')).toBeVisible();
  });
});

test('an empty post shows its error', async () => {
  await renderSignedIn('/posts/new');

  await pressButton(/^Post$/);

  expect(await screen.findByText('Write something first.')).toBeVisible();
});
