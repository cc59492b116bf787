import { range } from 'es-toolkit';

import { createCommunityServer, createMember, RECIPE } from '../../../test/community-client.ts';

const { server, guest } = await createCommunityServer();

let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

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
