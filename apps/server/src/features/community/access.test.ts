import { createCommunityServer, createMember, reportPost } from '../../../test/community-client.ts';

const { server, guest, restaurant } = await createCommunityServer();
const ownReviewUrl = `/reviews?restaurantId=${encodeURIComponent(restaurant.id)}&scope=own`;

let owner, otherMember;
beforeEach(async () => {
  [owner, otherMember] = await Promise.all([createMember(server), createMember(server)]);
});

describe('another member', () => {
  test('cannot read a hidden post by its id', async () => {
    const post = await owner.post();
    await reportPost(server, post);

    expect((await otherMember.send('GET', `/posts/${post.id}`)).statusCode).toBe(404);
  });

  test('cannot remove a like', async () => {
    const { id } = await otherMember.post();
    await owner.send('PUT', `/posts/${id}/like`);

    await otherMember.send('DELETE', `/posts/${id}/like`);

    expect((await guest.read(`/posts/${id}`)).likeCount).toBe(1);
  });

  test('cannot read a list of blocks', async () => {
    await owner.send('PUT', `/blocks/${(await createMember(server)).id}`);

    expect(await otherMember.read('/blocks')).toEqual({ members: [] });
  });

  test('cannot end a block of themselves', async () => {
    await owner.send('PUT', `/blocks/${otherMember.id}`);

    await otherMember.send('DELETE', `/blocks/${owner.id}`);

    expect((await owner.read('/blocks')).members).toMatchObject([{ id: otherMember.id }]);
  });

  test('cannot like a post after its author has blocked them', async () => {
    const { id } = await owner.post();
    await owner.send('PUT', `/blocks/${otherMember.id}`);

    expect((await otherMember.send('PUT', `/posts/${id}/like`)).statusCode).toBe(404);
  });

  test('does not get a review as their own', async () => {
    await owner.review(restaurant, 4);

    expect(await otherMember.listIds(ownReviewUrl)).toEqual([]);
  });
});

test('a guest cannot ask for their own review', async () => {
  expect((await guest.send('GET', ownReviewUrl)).statusCode).toBe(401);
});
