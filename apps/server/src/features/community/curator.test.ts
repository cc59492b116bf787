import {
  createCommunityServer,
  createMember,
  listFileNames,
  reportPost,
} from '../../../test/community-client.ts';
import { runCuratorCommand } from './curator.ts';

const { server, guest, restaurant } = await createCommunityServer();

let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

function runCurator(...commandArguments) {
  return runCuratorCommand(server.dependencies, commandArguments);
}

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
  expect(await listFileNames(server.dependencies.mediaDirectory)).toEqual([]);
});

test('a malformed id prints the usage', async () => {
  await expect(runCurator('remove', '12')).rejects.toThrow('Usage');
});

describe('a suspended account', () => {
  test('is listed', async () => {
    await runCurator('suspend', author.id);

    expect(await runCurator('suspended')).toBe(`${author.id}  "Test member"`);
  });

  test.each([
    ['post', () => author.send('POST', '/posts', { kind: 'text', body: 'Hello' })],
    ['review', () => author.send('POST', '/reviews', { restaurantId: restaurant.id, stars: 1 })],
    ['upload', () => author.upload('content')],
    ['like', async () => author.send('PUT', `/posts/${(await reader.post()).id}/like`)],
    [
      'report',
      async () => author.send('POST', `/posts/${(await reader.post()).id}/reports`, { reason: 'spam' }),
    ],
    ['follow', () => author.send('PUT', `/follows/${reader.id}`)],
    ['change its name', () => author.send('PATCH', `/users/${author.id}`, { displayName: 'Other' })],
  ])('cannot %s', async (_action, send) => {
    await runCurator('suspend', author.id);

    const response = await send();

    expect([response.statusCode, response.json().error.code]).toEqual([403, 'account_suspended']);
  });

  test.each([
    ['sync its log', 'POST', '/meals', 200],
    ['delete itself', 'DELETE', '/account', 204],
  ])('can still %s', async (_action, method, url, expectedStatusCode) => {
    await runCurator('suspend', author.id);

    expect((await author.send(method, url, {})).statusCode).toBe(expectedStatusCode);
  });

  test('has its posts listed for itself only', async () => {
    const post = await author.post();

    await runCurator('suspend', author.id);

    const lists = await Promise.all([guest, reader, author].map(({ listIds }) => listIds('/posts')));
    expect(lists).toEqual([[], [], [post.id]]);
  });

  test('has no file served', async () => {
    const { media } = await author.postFile();

    await runCurator('suspend', author.id);

    expect((await guest.send('GET', media.url)).statusCode).toBe(404);
  });

  test('has no profile for other members', async () => {
    await runCurator('suspend', author.id);

    expect((await reader.send('GET', `/members/${author.id}`)).statusCode).toBe(404);
  });

  test('does not count in a restaurant’s rating', async () => {
    await reader.review(restaurant, 4);
    await author.review(restaurant, 1);

    await runCurator('suspend', author.id);

    expect(await guest.getRating(restaurant)).toEqual([4, 1]);
  });
});

describe('a reinstated account', () => {
  async function suspendAndReinstate({ id }) {
    await runCurator('suspend', id);
    await runCurator('reinstate', id);
  }

  test('can post', async () => {
    await suspendAndReinstate(author);

    expect((await author.post()).body).toBe('Hello');
  });

  test('has its posts listed again, except those that reports hid', async () => {
    const post = await author.post();
    await reportPost(server, await author.post());

    await suspendAndReinstate(author);

    expect(await guest.listIds('/posts')).toEqual([post.id]);
  });

  test('counts in a restaurant’s rating again', async () => {
    await author.review(restaurant, 1);

    await suspendAndReinstate(author);

    expect(await guest.getRating(restaurant)).toEqual([1, 1]);
  });
});

test.each(['suspend', 'reinstate'])('%s names an id that no user has', async (name) => {
  const id = crypto.randomUUID();

  await expect(runCurator(name, id)).rejects.toThrow(`No user has id ${id}`);
});
