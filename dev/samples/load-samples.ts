import { createReadStream } from 'node:fs';
import path from 'node:path';

import type { Recipe } from '@alpha-gal/api';

import { connectDatabase } from '../../apps/server/src/database/connection.ts';
import type { ServerDependencies } from '../../apps/server/src/dependencies.ts';
import { findOrCreateUser, renameUser } from '../../apps/server/src/features/accounts/users.ts';
import { followMember } from '../../apps/server/src/features/community/members.ts';
import { addLike, createPost, saveReview } from '../../apps/server/src/features/community/write-posts.ts';
import { storeMedia } from '../../apps/server/src/features/media/index.ts';
import { createDevDependencies } from '../server/dependencies.ts';

const HOUR_MS = 3_600_000;

const SAFE_RECIPE: Recipe = {
  title: 'Sample recipe: duck noodles',
  ingredients: [
    '2 duck legs',
    '4 cups chicken broth',
    '200 g rice noodles',
    '2 cloves garlic',
    '1 lime',
    'Salt',
  ],
  steps: [
    'Simmer the duck in the chicken broth with the garlic for an hour.',
    'Add the noodles for the last 4 minutes.',
    'Finish with lime and salt.',
  ],
};

const DAIRY_RECIPE: Recipe = {
  title: 'Sample recipe: scrambled eggs',
  ingredients: ['3 eggs', '1 tbsp butter', 'Salt'],
  steps: ['Whisk the eggs with salt.', 'Stir them over low heat in the butter.'],
};

/** Adds sample members and posts of every kind to a database that has no posts. */
export async function loadSamples(databaseUrl: string, mediaDirectory: string): Promise<void> {
  await using database = connectDatabase(databaseUrl);
  const existingPost = await database.selectFrom('posts').select('id').limit(1).executeTakeFirst();
  if (!existingPost) await createSamples({ ...createDevDependencies(database), mediaDirectory });
}

async function createSamples(dependencies: ServerDependencies): Promise<void> {
  const { database } = dependencies;
  const shiftClockBack = (hourCount: number): ServerDependencies => ({
    ...dependencies,
    clock: { getCurrentDate: () => new Date(Date.now() - hourCount * HOUR_MS) },
  });
  const cookId = await createMember(dependencies, 'sample-cook@example.com', 'Sample cook');
  const dinerId = await createMember(dependencies, 'sample-diner@example.com', 'Sample diner');
  const restaurant = await database
    .selectFrom('restaurants')
    .select('id')
    .orderBy('id')
    .executeTakeFirstOrThrow();

  await createPost(shiftClockBack(96), dinerId, {
    kind: 'text',
    body: 'Sample post. Members ask questions and share news here.',
  });
  await createPost(shiftClockBack(50), cookId, { kind: 'recipe', recipe: DAIRY_RECIPE });
  for (const [kind, fileName, hourCount] of [
    ['photo', 'photo.jpg', 20],
    ['video', 'video.mp4', 6],
  ] as const) {
    const media = await storeMedia(
      dependencies,
      cookId,
      createReadStream(path.join(import.meta.dirname, fileName)),
    );
    await createPost(shiftClockBack(hourCount), cookId, { kind, body: `Sample ${kind}.`, mediaId: media.id });
  }
  await saveReview(shiftClockBack(2), dinerId, {
    restaurantId: restaurant.id,
    stars: 4,
    body: 'Sample review. It shows the layout, and says nothing about this restaurant.',
    dish: null,
    sensitivityLevel: 2,
    hadReaction: null,
  });
  const recipePost = await createPost(shiftClockBack(0), cookId, { kind: 'recipe', recipe: SAFE_RECIPE });
  await addLike(database, dinerId, recipePost.id);
  await followMember(dependencies, dinerId, cookId);
}

async function createMember(
  dependencies: ServerDependencies,
  email: string,
  displayName: string,
): Promise<string> {
  const user = await renameUser(dependencies, await findOrCreateUser(dependencies, email), displayName);
  return user.id;
}
