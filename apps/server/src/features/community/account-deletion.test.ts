import { createCommunityServer, createMember, listFileNames } from '../../../test/community-client.ts';

const { server, restaurant } = await createCommunityServer();

test('deleting an account removes its posts, reviews, likes, follows, blocks, reports and files', async () => {
  const [author, reader] = await Promise.all([createMember(server), createMember(server)]);
  const readerPost = await reader.post();
  await author.postFile();
  await author.review(restaurant, 5);
  await author.send('PUT', `/posts/${readerPost.id}/like`);
  await author.send('PUT', `/follows/${reader.id}`);
  await reader.send('PUT', `/follows/${author.id}`);
  await author.send('PUT', `/blocks/${(await createMember(server)).id}`);
  await author.send('POST', `/posts/${readerPost.id}/reports`, { reason: 'spam' });
  const tableNames = ['posts', 'media', 'likes', 'follows', 'blocks', 'reports'];
  const countRows = () =>
    Promise.all(
      tableNames.map(async (name) => (await server.database.selectFrom(name).selectAll().execute()).length),
    );
  expect(await countRows()).toEqual([3, 1, 1, 2, 1, 1]);

  await author.send('DELETE', '/account');

  expect(await countRows()).toEqual([1, 0, 0, 0, 0, 0]);
  expect(await listFileNames(server.dependencies.mediaDirectory)).toEqual([]);
});
