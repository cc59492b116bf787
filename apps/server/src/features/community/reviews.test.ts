import { range } from 'es-toolkit';

import { createCommunityServer, createMember, reportPost } from '../../../test/community-client.ts';

const { server, guest, restaurant, otherLocation } = await createCommunityServer();
const restaurantQuery = `restaurantId=${encodeURIComponent(restaurant.id)}`;

let author, reader;
beforeEach(async () => {
  [author, reader] = await Promise.all([createMember(server), createMember(server)]);
});

test('the rating is the mean of concurrent reviews', async () => {
  const members = await Promise.all(range(5).map(() => createMember(server)));

  await Promise.all(members.map((member, index) => member.review(restaurant, index + 1)));

  expect(await guest.getRating(restaurant)).toEqual([3, 5]);
});

test('a second review by the same user replaces the first', async () => {
  const { id } = await author.review(restaurant, 1);

  expect(await author.review(restaurant, 5, { body: 'Better' })).toMatchObject({ id, body: 'Better' });
  expect(await guest.getRating(restaurant)).toEqual([5, 1]);
});

test.each([
  ['deletion', (review) => author.send('DELETE', `/posts/${review.id}`)],
  ['hiding', (review) => reportPost(server, review)],
  ['account deletion', () => author.send('DELETE', '/account')],
])('the rating drops a review after %s', async (_name, removeReview) => {
  await reader.review(restaurant, 4);

  await removeReview(await author.review(restaurant, 1));

  expect(await guest.getRating(restaurant)).toEqual([4, 1]);
});

test('editing a hidden review does not show it again', async () => {
  await reportPost(server, await author.review(restaurant, 1));

  await author.review(restaurant, 2);

  expect(await guest.getRating(restaurant)).toEqual([null, 0]);
});

test('the chain’s other locations are listed apart', async () => {
  const review = await author.review(restaurant, 4);
  const otherReview = await author.review(otherLocation, 2);

  expect(await guest.listIds(`/reviews?${restaurantQuery}`)).toEqual([review.id]);
  expect(await guest.listIds(`/reviews?${restaurantQuery}&scope=chain`)).toEqual([otherReview.id]);
});

test('a review holds no level unless one is sent', async () => {
  expect((await author.review(restaurant, 4)).review.sensitivityLevel).toBeNull();
});

test('a review leaves the menu’s buckets unchanged', async () => {
  const menu = await guest.read(`/menuItems?${restaurantQuery}`);

  await author.review(restaurant, 1, { dish: menu.menuItems[0]?.name, hadReaction: true });

  expect(await guest.read(`/menuItems?${restaurantQuery}`)).toEqual(menu);
});

test.each([0, 6, 2.5])('%d stars are refused', async (stars) => {
  expect((await author.review(restaurant, stars)).error.code).toBe('invalid_request');
});

test('an unknown restaurant is refused', async () => {
  expect((await author.review({ id: 'absent' }, 3)).error.code).toBe('not_found');
});

test('a dish with half of an emoji is refused', async () => {
  expect((await author.review(restaurant, 3, { dish: 'Rice \ud83c' })).error.code).toBe('invalid_request');
});

test('a dish with a whole emoji is stored', async () => {
  expect((await author.review(restaurant, 3, { dish: 'Rice 🍚' })).review.dish).toBe('Rice 🍚');
});
