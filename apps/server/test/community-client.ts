import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import { createSignedInUser } from './test-users.ts';

export function createImage() {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });
}

/** A client of the community routes. `send` returns the response, and the others its body. */
export function createClient(app, user = {}) {
  const send = (method, url, body) => app.inject({ method, url, body, headers: user.headers });
  const read = async (url) => (await send('GET', url)).json();
  const post = async (body = { kind: 'text', body: 'Hello' }) => (await send('POST', '/posts', body)).json();

  function upload(content, fileName = 'upload') {
    const form = new FormData();
    form.append('file', new File([content], fileName, { type: 'image/jpeg' }));
    return send('POST', '/media', form);
  }

  async function postFile(content) {
    const { id, kind } = (await upload(content ?? (await createImage().jpeg().toBuffer()))).json();
    return post({ kind, mediaId: id });
  }

  const listIds = async (url) => (await read(url)).posts.map(({ id }) => id);
  return { ...user, send, read, post, upload, postFile, listIds };
}

export async function createMember({ app, dependencies }, options) {
  return createClient(app, await createSignedInUser(dependencies, options));
}

/** Reports the post from `count` new accounts, and returns them. */
export async function reportPost(server, post, count = 3) {
  const reporters = await Promise.all(Array.from({ length: count }, () => createMember(server)));
  await Promise.all(
    reporters.map(({ send }) => send('POST', `/posts/${post.id}/reports`, { reason: 'spam' })),
  );
  return reporters;
}

export async function listFileNames(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
