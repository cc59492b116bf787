import { rm } from 'node:fs/promises';

import { range } from 'es-toolkit';

import { createClient, createMember, listFileNames, reportPost } from '../../../test/community-client.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { runCuratorCommand } from './curator.ts';

const RECIPE = { title: 'Rice', ingredients: ['1 cup rice'], steps: ['Boil it.'] };

const server = await createTestServer({ contactEmail: 'curators@example.com' });
const { app, database, dependencies } = server;
const guest = createClient(app);
const restaurants = await database.selectFrom('restaurants').selectAll().orderBy('id').execute();
const [restaurant, otherLocation] = Object.values(
  Object.groupBy(restaurants, ({ chainKey }) => chainKey),
).find((locations) => locations.length > 1);
const restaurantQuery = `restaurantId=${encodeURIComponent(restaurant.id)}`;

let author, reader;
beforeEach(async () => {
  await database.deleteFrom('users').execute();
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});
afterEach(() => rm(dependencies.mediaDirectory, { recursive: true, force: true }));

async function writeReview(member, stars, fields) {
  return (await member.send('POST', '/reviews', { restaurantId: restaurant.id, stars, ...fields })).json();
}

async function getRating() {
  const { rating, reviewCount } = await guest.read(`/restaurants/${encodeURIComponent(restaurant.id)}`);
  return [rating, reviewCount];
}

describe('feeds', () => {
  test.each(['latest', 'following'])(
    '%s pages through each post once, while new ones arrive',
    async (feed) => {
      await reader.send('PUT', `/follows/${author.id}`);
      const expectedIds = [];
      while (expectedIds.length < 25) expectedIds.unshift((await author.post()).id);

      const firstPage = await reader.read(`/posts?feed=${feed}`);
      await author.post();
      const lastPage = await reader.read(`/posts?feed=${feed}&cursor=${firstPage.nextCursor}`);

      expect([...firstPage.posts, ...lastPage.posts].map(({ id }) => id)).toEqual(expectedIds);
      expect(lastPage.nextCursor).toBeNull();
    },
  );

  test('Following merges the followed members only', async () => {
    const [secondAuthor, stranger] = [await createMember(server), await createMember(server)];
    for (const { id } of [author, secondAuthor]) await reader.send('PUT', `/follows/${id}`);
    const posts = [await author.post(), await secondAuthor.post(), await author.post()];
    await stranger.post();

    expect(await reader.listIds('/posts?feed=following')).toEqual(posts.map(({ id }) => id).reverse());
  });

  test('Following omits nothing when more members have posted than fit on a page', async () => {
    const members = await Promise.all(range(25).map(() => createMember(server)));
    const expectedIds = [];
    for (const member of [...members, ...members.slice(0, 5)]) {
      await reader.send('PUT', `/follows/${member.id}`);
      expectedIds.unshift((await member.post()).id);
    }

    const { posts, nextCursor } = await reader.read('/posts?feed=following');
    const lastIds = await reader.listIds(`/posts?feed=following&cursor=${nextCursor}`);

    expect([...posts.map(({ id }) => id), ...lastIds]).toEqual(expectedIds);
  });

  test('Following needs an account', async () => {
    expect((await guest.send('GET', '/posts?feed=following')).statusCode).toBe(401);
  });

  test('a guest filters by kind', async () => {
    const recipe = await author.post({ kind: 'recipe', recipe: RECIPE });
    await author.post();

    expect((await guest.read('/posts?kind=recipe')).posts).toEqual([recipe]);
  });

  test('a malformed cursor is refused', async () => {
    expect((await guest.send('GET', '/posts?cursor=soon')).statusCode).toBe(400);
  });

  test('a repeated like counts once', async () => {
    const { id } = await author.post();

    await reader.send('PUT', `/posts/${id}/like`);
    await reader.send('PUT', `/posts/${id}/like`);

    expect(await reader.read(`/posts/${id}`)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test('a profile counts posts and follows', async () => {
    await author.post();
    await reader.send('PUT', `/follows/${author.id}`);

    const profile = await reader.read(`/members/${author.id}`);

    expect(profile).toMatchObject({ postCount: 1, followerCount: 1, followingCount: 0, isFollowed: true });
  });
});

describe('posts', () => {
  test('a retried post is stored once', async () => {
    const request = { id: crypto.randomUUID(), kind: 'text', body: 'Hello' };

    await author.post(request);
    await author.post(request);

    expect(await guest.listIds('/posts')).toEqual([request.id]);
  });

  test('the id of another user’s post is refused', async () => {
    const { id } = await author.post();

    expect((await reader.post({ id, kind: 'text', body: 'Mine' })).error.code).toBe('conflict');
  });

  test('only its author deletes a post', async () => {
    const { id } = await author.post();

    expect((await reader.send('DELETE', `/posts/${id}`)).statusCode).toBe(403);
    expect(await guest.listIds('/posts')).toEqual([id]);
  });

  test.each(['', ' \n', 'a\0b', 'x'.repeat(2001)])(
    'an empty, NUL or long body is refused (%#)',
    async (body) => {
      expect((await author.post({ kind: 'text', body })).error.code).toBe('invalid_request');
    },
  );
});

describe('reviews', () => {
  test('the rating is the mean of concurrent reviews', async () => {
    const members = await Promise.all(range(5).map(() => createMember(server)));

    await Promise.all(members.map((member, index) => writeReview(member, index + 1)));

    expect(await getRating()).toEqual([3, 5]);
  });

  test('a second review by the same user replaces the first', async () => {
    const { id } = await writeReview(author, 1);

    expect(await writeReview(author, 5, { body: 'Better' })).toMatchObject({ id, body: 'Better' });
    expect(await getRating()).toEqual([5, 1]);
  });

  test.each([
    ['deletion', (review) => author.send('DELETE', `/posts/${review.id}`)],
    ['hiding', (review) => reportPost(server, review)],
    ['account deletion', () => author.send('DELETE', '/account')],
  ])('the rating drops a review after %s', async (_name, removeReview) => {
    await writeReview(reader, 4);

    await removeReview(await writeReview(author, 1));

    expect(await getRating()).toEqual([4, 1]);
  });

  test('editing a hidden review does not show it again', async () => {
    await reportPost(server, await writeReview(author, 1));

    await writeReview(author, 2);

    expect(await getRating()).toEqual([null, 0]);
  });

  test('the chain’s other locations are listed apart', async () => {
    const review = await writeReview(author, 4);
    const otherReview = await writeReview(author, 2, { restaurantId: otherLocation.id });

    expect(await guest.listIds(`/reviews?${restaurantQuery}`)).toEqual([review.id]);
    expect(await guest.listIds(`/reviews?${restaurantQuery}&scope=chain`)).toEqual([otherReview.id]);
  });

  test('a review holds no level unless one is sent', async () => {
    expect((await writeReview(author, 4)).review.sensitivityLevel).toBeNull();
  });

  test('a review leaves the menu’s buckets unchanged', async () => {
    const menu = await guest.read(`/menuItems?${restaurantQuery}`);

    await writeReview(author, 1, { dish: menu.menuItems[0]?.name, hadReaction: true });

    expect(await guest.read(`/menuItems?${restaurantQuery}`)).toEqual(menu);
  });

  test.each([0, 6, 2.5])('%d stars are refused', async (stars) => {
    expect((await writeReview(author, stars)).error.code).toBe('invalid_request');
  });

  test('an unknown restaurant is refused', async () => {
    expect((await writeReview(author, 3, { restaurantId: 'absent' })).error.code).toBe('not_found');
  });
});

describe('moderation', () => {
  test('three users’ reports hide a post', async () => {
    await reportPost(server, await author.post());

    expect(await guest.listIds('/posts')).toEqual([]);
  });

  test('a third report from one of two reporters does not hide it', async () => {
    const post = await author.post();
    const [reporter] = await reportPost(server, post, 2);

    await reporter.send('POST', `/posts/${post.id}/reports`, { reason: 'other' });

    expect(await guest.listIds('/posts')).toEqual([post.id]);
  });

  test('a reporter no longer sees the post', async () => {
    const [reporter] = await reportPost(server, await author.post(), 1);

    expect(await reporter.listIds('/posts')).toEqual([]);
  });

  test('the author sees that their post is hidden', async () => {
    const post = await author.post();

    await reportPost(server, post);

    expect((await author.read(`/posts/${post.id}`)).isHidden).toBe(true);
  });

  test('a block hides both users from each other', async () => {
    const [authorPost, readerPost] = [await author.post(), await reader.post()];

    await reader.send('PUT', `/blocks/${author.id}`);

    expect(await reader.listIds('/posts')).toEqual([readerPost.id]);
    expect(await author.listIds('/posts')).toEqual([authorPost.id]);
  });

  test('a block ends a follow, and prevents a new one', async () => {
    await author.send('PUT', `/follows/${reader.id}`);

    await reader.send('PUT', `/blocks/${author.id}`);

    expect((await author.send('PUT', `/follows/${reader.id}`)).statusCode).toBe(404);
    expect((await guest.read(`/members/${reader.id}`)).followerCount).toBe(0);
  });

  test('unblocking shows the posts again', async () => {
    const post = await author.post();
    await reader.send('PUT', `/blocks/${author.id}`);

    await reader.send('DELETE', `/blocks/${author.id}`);

    expect(await reader.listIds('/posts')).toEqual([post.id]);
  });

  test.each([
    ['a post', () => author.post({ kind: 'text', body: 'This is sh1t' })],
    ['a recipe', () => author.post({ kind: 'recipe', recipe: { ...RECIPE, steps: ['Fuck it'] } })],
    ['a review', () => writeReview(author, 1, { dish: 'Shit' })],
  ])('the filter refuses swearing in %s', async (_name, write) => {
    expect((await write()).error.code).toBe('objectionable_text');
  });

  test.each([
    'Shiitake, cumin, rapeseed oil and Chinkiang vinegar',
    'The skin prick test, an analgesic and a vaginal cream',
    'Assorted sides at Dickey’s in Cumming',
  ])('the filter accepts “%s”', async (body) => {
    expect((await author.post({ kind: 'text', body })).body).toBe(body);
  });

  test('a guest reads the contact address', async () => {
    expect(await guest.read('/contact')).toEqual({ email: 'curators@example.com' });
  });

  test('an objectionable name is replaced', async () => {
    const member = await createMember(server, { displayName: 'Shithead' });

    expect((await member.post()).author.displayName).toBe('New member');
  });
});

describe('the curator command', () => {
  const runCurator = (...commandArguments) => runCuratorCommand(dependencies, commandArguments);

  test('list shows a hidden post with its reasons', async () => {
    const post = await author.post();
    await reportPost(server, post);

    expect(await runCurator('list')).toMatch(
      new RegExp(`${post.id}  text, hidden.*spam, spam, spam.*"Hello"`, 's'),
    );
  });

  test('the same reporters cannot hide a restored post', async () => {
    const post = await author.post();
    const reporters = await reportPost(server, post);

    await runCurator('restore', post.id);
    for (const { send } of reporters) await send('POST', `/posts/${post.id}/reports`, { reason: 'other' });

    expect(await guest.listIds('/posts')).toEqual([post.id]);
    expect(await runCurator('list')).toBe('The queue is empty.');
  });

  test('three new reporters can hide a restored post', async () => {
    const post = await author.post();
    await reportPost(server, post);
    await runCurator('restore', post.id);

    await reportPost(server, post);

    expect(await guest.listIds('/posts')).toEqual([]);
  });

  test('remove deletes the post and its file', async () => {
    await runCurator('remove', (await author.postFile()).id);

    expect(await author.listIds('/posts')).toEqual([]);
    expect(await listFileNames(dependencies.mediaDirectory)).toEqual([]);
  });

  test('a malformed id prints the usage', async () => {
    await expect(runCurator('remove', '12')).rejects.toThrow('Usage');
  });
});

test('deleting an account removes its posts, reviews, likes, follows, blocks, reports and files', async () => {
  const readerPost = await reader.post();
  await author.postFile();
  await writeReview(author, 5);
  await author.send('PUT', `/posts/${readerPost.id}/like`);
  await author.send('PUT', `/follows/${reader.id}`);
  await reader.send('PUT', `/follows/${author.id}`);
  await author.send('PUT', `/blocks/${(await createMember(server)).id}`);
  await author.send('POST', `/posts/${readerPost.id}/reports`, { reason: 'spam' });
  const tableNames = ['posts', 'media', 'likes', 'follows', 'blocks', 'reports'];
  const countRows = () =>
    Promise.all(
      tableNames.map(async (name) => (await database.selectFrom(name).selectAll().execute()).length),
    );
  expect(await countRows()).toEqual([3, 1, 1, 2, 1, 1]);

  await author.send('DELETE', '/account');

  expect(await countRows()).toEqual([1, 0, 0, 0, 0, 0]);
  expect(await listFileNames(dependencies.mediaDirectory)).toEqual([]);
});
