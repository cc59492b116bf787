import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BYTES_PER_MEGABYTE } from '@alpha-gal/api';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { sql } from 'kysely';
import sharp from 'sharp';

import {
  createClient,
  createImage,
  createMember,
  listFileNames,
  reportPost,
  startUpload,
} from '../../../test/community-client.ts';
import { createTestServer } from '../../../test/test-server.ts';
import { removeAbandonedUploads } from './cleanup.ts';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, createWriteStream: vi.fn(fs.createWriteStream) };
});

const HOUR_MS = 3_600_000;
const LATITUDE = '36.1627';

const server = await createTestServer();
const { app, database, dependencies } = server;
const { mediaDirectory } = dependencies;
const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });
const guest = createClient(app);
const photo = await createImage().jpeg().toBuffer();
const video = await readFile(path.join(import.meta.dirname, 'portrait-with-gps.mov'));

let member;
beforeEach(async () => {
  member = await createMember(server);
  await mkdir(mediaDirectory);
});
afterEach(() => rm(mediaDirectory, { recursive: true }));

async function postAndDownload(content) {
  const { media } = await member.postFile(content);
  return guest.send('GET', media.url);
}

async function expectRefusal(response, statusCode, code) {
  expect([response.statusCode, response.json().error.code]).toEqual([statusCode, code]);
  expect(await listFileNames(mediaDirectory)).toEqual([]);
}

describe('metadata', () => {
  test.each(['jpeg', 'png', 'webp'])('a %s photo comes back without its GPS tags', async (format) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 9/1 4572/100' } };
    const original = await createImage().withExif(exif).toFormat(format).toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const { rawPayload } = await postAndDownload(original);

    expect((await sharp(rawPayload).metadata()).exif).toBeUndefined();
  });

  test('a photo that is stored on its side comes back upright', async () => {
    const { media } = await member.postFile(
      await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(media).toMatchObject({ width: 20, height: 40 });
  });

  test('a video comes back without its GPS tags', async () => {
    expect(video.includes(LATITUDE)).toBe(true);

    const { rawPayload, headers } = await postAndDownload(video);

    expect(headers['content-type']).toBe('video/mp4');
    expect(rawPayload.includes(LATITUDE)).toBe(false);
  });

  test('a video keeps its sound and its rotation', async () => {
    const { rawPayload } = await postAndDownload(video);

    const input = new Input({ source: new BufferSource(rawPayload), formats: ALL_FORMATS });
    expect(await (await input.getPrimaryVideoTrack()).getRotation()).toBe(270);
    expect(await (await input.getPrimaryAudioTrack()).getCodec()).toBe('aac');
  });
});

describe('a refused upload leaves no file', () => {
  test('a guest', async () => {
    await expectRefusal(await guest.upload(photo), 401, 'unauthenticated');
  });

  test.each([
    ['an HTML file named photo.jpg', '<!doctype html><p>Hello</p>'],
    ['an SVG image', '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'],
    ['an empty file', ''],
    ['a damaged photo', photo.subarray(0, 100)],
    ['a damaged video', video.subarray(0, 1000)],
  ])('%s', async (_name, content) => {
    await expectRefusal(await member.upload(content, 'photo.jpg'), 415, 'unsupported_media');
  });

  test('a body that is not multipart', async () => {
    await expectRefusal(await member.send('POST', '/media', {}), 400, 'invalid_request');
  });

  test.each([
    ['a photo over 15 MB', photo, 15],
    ['a video over 100 MB', video, 100],
  ])('%s', async (_name, content, megabytes) => {
    const paddedContent = Buffer.concat([content], megabytes * BYTES_PER_MEGABYTE + 10);

    await expectRefusal(await member.upload(paddedContent), 413, 'media_too_large');
  });

  test('a user at the quota', async () => {
    const row = { id: crypto.randomUUID(), ownerId: member.id, kind: 'video', width: 1, height: 1 };
    await database
      .insertInto('media')
      .values({ ...row, byteCount: 1000 * BYTES_PER_MEGABYTE, createdAt: new Date() })
      .execute();

    await expectRefusal(await member.upload(photo), 413, 'quota_exceeded');
  });

  test('a full disk', async () => {
    const fs = await vi.importActual('node:fs');
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
    const write = (...parameters) => parameters.at(-1)(error);
    createWriteStream.mockImplementationOnce((filePath) =>
      fs.createWriteStream(filePath, { fs: { open: fs.open, close: fs.close, write } }),
    );

    await expectRefusal(await member.upload(photo), 507, 'storage_full');
  });
});

test('an announced size over the limit is refused before the body arrives', async () => {
  const upload = startUpload(serverUrl, member, 200 * BYTES_PER_MEGABYTE);

  const response = await new Promise((resolve) => upload.on('response', resolve));

  upload.destroy();
  expect(response.statusCode).toBe(413);
});

describe('cleanup', () => {
  test('an aborted upload leaves no file', async () => {
    const upload = startUpload(serverUrl, member, BYTES_PER_MEGABYTE);
    await expect.poll(() => listFileNames(mediaDirectory), { timeout: 25_000 }).toHaveLength(1);

    upload.destroy();

    await expect.poll(() => listFileNames(mediaDirectory), { timeout: 25_000 }).toEqual([]);
  });

  test('an upload whose commit fails leaves no file', async () => {
    await sql`
      create function fail_commit() returns trigger language plpgsql as 'begin raise exception ''failed''; end';
      create constraint trigger fail_commit after insert on media initially deferred
        for each row execute function fail_commit();
    `.execute(database);
    onTestFinished(() => sql`drop function fail_commit cascade`.execute(database));

    await expectRefusal(await member.upload(photo), 500, 'internal_error');
  });

  test('a new upload is kept for its post', async () => {
    await member.upload(photo);

    await removeAbandonedUploads(dependencies);

    expect(await listFileNames(mediaDirectory)).toHaveLength(1);
  });

  test('after an hour, only the posted upload stays', async () => {
    const { media } = await member.postFile();
    await member.upload(photo);
    await mkdir(path.join(mediaDirectory, 'incoming/upload-crashed'));
    await writeFile(path.join(mediaDirectory, 'incoming/upload-crashed/original'), 'partial');
    dependencies.clock.advance(2 * HOUR_MS);

    await removeAbandonedUploads(dependencies);

    expect(await listFileNames(mediaDirectory)).toEqual([`${media.id}.jpg`]);
  });

  test('deleting a post removes its file', async () => {
    const post = await member.postFile();

    await member.send('DELETE', `/posts/${post.id}`);

    await expectRefusal(await guest.send('GET', post.media.url), 404, 'not_found');
  });
});

describe('serving', () => {
  test('a range request gets that range, with nosniff', async () => {
    const { media } = await member.postFile(video);

    const { statusCode, headers } = await app.inject({ url: media.url, headers: { range: 'bytes=0-99' } });

    expect(statusCode).toBe(206);
    expect(headers).toMatchObject({ 'content-length': '100', 'x-content-type-options': 'nosniff' });
  });

  test('an upload is not served before it is posted', async () => {
    const media = (await member.upload(photo)).json();

    expect((await guest.send('GET', media.url)).statusCode).toBe(404);
  });

  test('a hidden post stops serving its file', async () => {
    const post = await member.postFile();

    await reportPost(server, post);

    expect((await guest.send('GET', post.media.url)).statusCode).toBe(404);
  });

  test('a post cannot use another user’s upload', async () => {
    const media = (await member.upload(photo)).json();
    const otherMember = await createMember(server);

    const { error } = await otherMember.post({ kind: 'photo', mediaId: media.id });

    expect(error.code).toBe('media_not_found');
  });
});
