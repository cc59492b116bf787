import { attachVideo, createAuthor } from '../support/community.ts';
import { openApp, pressButton, waitForText } from '../support/fixtures.ts';
import { defineScreenshot } from '../support/screenshot.ts';
import { openSignedInApp } from '../support/sign-in.ts';

const RECIPE = {
  title: 'Duck noodles',
  ingredients: ['2 duck legs', '4 cups chicken broth', '200 g rice noodles', '1 lime'],
  steps: ['Simmer the duck in the chicken broth for an hour.', 'Add the noodles, and finish with lime.'],
};

async function createPosts() {
  const author = await createAuthor();
  const { restaurants } = (await author.http.get('/restaurants?lat=36.16&lng=-86.78')).data;
  const review = {
    restaurantId: restaurants[0].id,
    stars: 4,
    body: 'Sample review, which shows the layout.',
  };
  await author.postFile('photo');
  await author.postFile('video');
  await author.post({ ...review, sensitivityLevel: 2, dish: 'Sample dish' }, '/reviews');
  const recipePost = await author.post({ kind: 'recipe', recipe: RECIPE });
  return { recipePost, restaurant: restaurants[0] };
}

async function openFeed(page) {
  await createPosts();
  await openSignedInApp(page, '/community');
  await waitForText(page, RECIPE.title);
}

async function openVideoDraft(page) {
  await openSignedInApp(page, '/posts/new');
  await attachVideo(page);
  await page.getByLabel('What would you like to share?').fill('Breakfast in five minutes');
}

defineScreenshot('community-feed', openFeed);
defineScreenshot('community-feed-long', openFeed, { height: 1700 });

defineScreenshot('community-loading', async (page) => {
  await page.route(/posts\?/, () => {});
  await openApp(page, '/community');
  await page.getByRole('progressbar', { name: 'Loading posts' }).waitFor();
});

defineScreenshot('community-offline', async (page) => {
  await openApp(page, '/community', {
    configureServices: (services) => services.connectivity.setOnline(false),
  });
  await waitForText(page, 'Needs connection');
});

defineScreenshot('community-error', async (page) => {
  await page.route(/posts\?/, (route) => route.fulfill({ status: 500 }));
  await openApp(page, '/community');
  await waitForText(page, 'Something went wrong');
});

defineScreenshot('community-long-names', async (page) => {
  const author = await createAuthor('Sample member with the longest name here');
  const title = 'Slow-cooked buttermilk chicken and dumplings with roasted root vegetables';
  await author.post({ kind: 'recipe', recipe: { ...RECIPE, title } });
  await openApp(page, `/members/${author.id}`);
  await waitForText(page, title);
});

defineScreenshot('community-empty', async (page) => {
  await openSignedInApp(page, '/community');
  await pressButton(page, 'Following', 'checkbox');
  await waitForText(page, 'Nothing here yet');
});

defineScreenshot('community-member', async (page) => {
  await openFeed(page);
  await pressButton(page, /Sample member/);
  await waitForText(page, 'See all posts');
});

defineScreenshot('community-report', async (page) => {
  await openFeed(page);
  await pressButton(page, 'Post options');
  await pressButton(page, 'Report post');
  await waitForText(page, 'Spam or advertising');
});

defineScreenshot('community-recipe', async (page) => {
  await openApp(page, `/posts/${(await createPosts()).recipePost.id}`);
  await waitForText(page, 'Steps');
});

defineScreenshot('community-draft', async (page) => {
  await openVideoDraft(page);
  await page.reload();
  await waitForText(page, 'Discard draft');
});

defineScreenshot('community-compose-review', async (page) => {
  await openSignedInApp(page, '/posts/new');
  await pressButton(page, 'Review', 'tab');
});

defineScreenshot('community-uploading', async (page) => {
  await openVideoDraft(page);
  await page.evaluate(() => {
    globalThis.services.fileTransfer.uploadFile = (_http, { onProgress }) =>
      new Promise(() => onProgress(0.6));
  });
  await pressButton(page, /^Post$/);
  await waitForText(page, 'Uploading, 60%');
});

defineScreenshot('community-failed', async (page) => {
  await openVideoDraft(page);
  await page.evaluate(() => globalThis.services.connectivity.setOnline(false));
  await pressButton(page, /^Post$/);
  await waitForText(page, 'Your draft is still here');
});

defineScreenshot(
  'community-compose-recipe',
  async (page) => {
    await openSignedInApp(page, '/posts/new');
    await pressButton(page, 'Recipe', 'tab');
    await page.getByLabel('Recipe name').fill('Scrambled eggs');
    await page.getByLabel('Ingredients, one per line').fill('3 eggs\n1 tbsp butter');
    await waitForText(page, 'What we found');
  },
  { height: 1150 },
);

defineScreenshot('community-rules', async (page) => {
  await openSignedInApp(page, '/community-rules');
  await waitForText(page, 'You haven’t blocked anyone.');
});

defineScreenshot('community-review-form', async (page) => {
  await openSignedInApp(page, '/review?restaurantId=sample&restaurantName=Sample%20Cantina');
  await pressButton(page, '4 stars', 'radio');
});

defineScreenshot(
  'community-restaurant-reviews',
  async (page) => {
    await openApp(page, `/restaurants/${encodeURIComponent((await createPosts()).restaurant.id)}`);
    await pressButton(page, 'Reviews', 'tab');
    await waitForText(page, 'Sample review');
  },
  { height: 1200 },
);
