import { createCommunityServer, createMember, RECIPE, reportPost } from '../../../test/community-client.ts';

const { server, guest, restaurant } = await createCommunityServer({ contactEmail: 'curators@example.com' });

let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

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
  ['a review', () => author.review(restaurant, 1, { dish: 'Shit' })],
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
