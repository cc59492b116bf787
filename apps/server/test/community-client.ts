import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';

import sharp from 'sharp';

import { createTestServer } from './test-server.ts';
import { createSignedInUser } from './test-users.ts';

export const RECIPE = { title: 'Rice', ingredients: ['1 cup rice'], steps: ['Boil it.'] };

/** A test server that loses its members and their files after each test, and two locations of one chain. */
export async function createCommunityServer(dependencyOverrides) {
  const server = await createTestServer(dependencyOverrides);
  afterEach(async () => {
    await server.database.deleteFrom('users').execute();
    await rm(server.dependencies.mediaDirectory, { recursive: true, force: true });
  });
  const restaurants = await server.database.selectFrom('restaurants').selectAll().orderBy('id').execute();
  const [restaurant, otherLocation] = Object.values(
    Object.groupBy(restaurants, ({ chainKey }) => chainKey),
  ).find((locations) => locations.length > 1);
  return { server, guest: createClient(server.app), restaurant, otherLocation };
}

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

  async function review(restaurant, stars, fields) {
    return (await send('POST', '/reviews', { restaurantId: restaurant.id, stars, ...fields })).json();
  }

  async function getRating(restaurant) {
    const { rating, reviewCount } = await read(`/restaurants/${encodeURIComponent(restaurant.id)}`);
    return [rating, reviewCount];
  }

  const listIds = async (url) => (await read(url)).posts.map(({ id }) => id);
  return { ...user, send, read, post, upload, postFile, review, getRating, listIds };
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

/** Sends the start of an upload that announces `byteCount` bytes. */
export function startUpload(serverUrl, member, byteCount) {
  const headers = {
    ...member.headers,
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': byteCount,
  };
  const upload = request(`${serverUrl}/media`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${'x'.repeat(1000)}`);
  return upload;
}

export async function listFileNames(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
