import { createFakeFileTransfer } from '../../dev/fakes/file-transfer.ts';
import { readPickedMedia } from '../../apps/mobile/test/picked-media.ts';
import { createTestAccount } from '../../dev/server/test-accounts.ts';
import { pressButton } from './fixtures.ts';
import { createApiClient } from './sign-in.ts';

/** A member who posts through the API. */
export async function createAuthor(displayName = 'Sample member') {
  const http = createApiClient();
  const { user, headers } = await createTestAccount(http, { displayName });
  Object.assign(http.defaults.headers.common, headers);
  const post = async (body, url = '/posts') => (await http.post(url, body)).data;

  async function postFile(kind) {
    const upload = { path: '/media', fileUri: readPickedMedia(kind).uri, onProgress() {} };
    const { id } = await createFakeFileTransfer().uploadFile(http, upload);
    return post({ kind, body: `Sample ${kind}.`, mediaId: id });
  }
  return { ...user, http, post, postFile };
}

/** Picks the sample video in the open composer. */
export async function attachVideo(page) {
  await page.getByLabel('What would you like to share?').waitFor();
  await page.evaluate((video) => (globalThis.services.mediaPicker.video = video), readPickedMedia('video'));
  await pressButton(page, /^Video$/);
}
