import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listDailyMedDownloads } from '../medications/dailymed/list-downloads.ts';
import { downloadCatalog, selectSections } from './download-catalog.ts';

const CONTENTS = 'archive contents';

let handlersByPath;
let requestedPaths;
let directory;

const server = createServer((request, response) => {
  requestedPaths.push(request.url);
  const handleRequest = handlersByPath[request.url] ?? (() => response.writeHead(404).end());
  handleRequest(response);
});
await once(server.listen(0, '127.0.0.1'), 'listening');
const baseUrl = `http://127.0.0.1:${server.address().port}`;

beforeEach(async () => {
  handlersByPath = { '/data.zip': (response) => response.end(CONTENTS) };
  requestedPaths = [];
  directory = await mkdtemp(path.join(tmpdir(), 'download-'));
});
afterEach(() => rm(directory, { recursive: true }));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function buildSection(fileNames, name = 'sample') {
  return {
    name,
    listDownloads: async () => fileNames.map((fileName) => ({ url: `${baseUrl}/${fileName}`, fileName })),
  };
}

function download(sections, reporterOverrides = {}) {
  return downloadCatalog(sections, directory, {
    reportProgress() {},
    reportOutcome() {},
    ...reporterOverrides,
  });
}

function sendFirstBytes(response) {
  return new Promise((resolve) =>
    response.writeHead(200, { 'content-length': 100 }).write('first bytes', resolve),
  );
}

test('a file is saved under its name', async () => {
  await download([buildSection(['data.zip'])]);

  expect(await readFile(path.join(directory, 'data.zip'), 'utf8')).toBe(CONTENTS);
});

test('progress is reported in bytes', async () => {
  const reportProgress = vi.fn();

  await download([buildSection(['data.zip'])], { reportProgress });

  expect(reportProgress).toHaveBeenLastCalledWith('data.zip', CONTENTS.length, CONTENTS.length);
});

test('a file that is already present is not requested', async () => {
  await writeFile(path.join(directory, 'data.zip'), CONTENTS);

  await download([buildSection(['data.zip'])]);

  expect(requestedPaths).toEqual([]);
});

test('a file in transfer does not have its final name', async () => {
  const { promise: firstProgress, resolve: reportProgress } = Promise.withResolvers();
  let openResponse;
  handlersByPath['/data.zip'] = (response) => sendFirstBytes((openResponse = response));

  const pendingDownload = download([buildSection(['data.zip'])], { reportProgress });
  await firstProgress;
  const fileNames = await readdir(directory);
  openResponse.destroy();
  await pendingDownload;

  expect(fileNames).not.toContain('data.zip');
});

test.each([
  ['an interrupted transfer', (response) => sendFirstBytes(response).then(() => response.destroy())],
  ['an error status', (response) => response.writeHead(429).end('Too many requests')],
  ['a web page', (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('Maintenance')],
])('%s fails and leaves no file', async (_description, handleRequest) => {
  handlersByPath['/data.zip'] = handleRequest;

  const failures = await download([buildSection(['data.zip'])]);

  expect(failures).toMatchObject([{ message: 'Download of data.zip failed' }]);
  expect(await readdir(directory)).toEqual([]);
});

test('the partial file of a killed run is replaced', async () => {
  await writeFile(path.join(directory, 'data.zip.part'), 'x'.repeat(100));

  await download([buildSection(['data.zip'])]);

  expect(await readdir(directory)).toEqual(['data.zip']);
  expect(await readFile(path.join(directory, 'data.zip'), 'utf8')).toBe(CONTENTS);
});

test('a missing file does not stop the next one', async () => {
  await download([buildSection(['missing.zip', 'data.zip'])]);

  expect(await readdir(directory)).toEqual(['data.zip']);
});

test('a publisher whose index fails does not stop the next one', async () => {
  const failingSection = { name: 'first', listDownloads: () => Promise.reject(new Error('HTTP 503')) };

  const failures = await download([failingSection, buildSection(['data.zip'])]);

  expect(failures).toMatchObject([{ message: 'The files of first could not be listed' }]);
  expect(await readdir(directory)).toEqual(['data.zip']);
});

test('a file name with a directory is refused', async () => {
  const failures = await download([buildSection(['nested/../data.zip'])]);

  expect(failures).toMatchObject([{ cause: { message: 'fileName must not contain a directory' } }]);
});

describe('selectSections', () => {
  const sections = [buildSection([], 'first'), buildSection([], 'second')];

  test('returns every section when none is named', () => {
    expect(selectSections(sections, [])).toEqual(sections);
  });

  test('returns only the named sections', () => {
    expect(selectSections(sections, ['second'])).toEqual([sections[1]]);
  });

  test('refuses an unknown name and lists the valid ones', () => {
    expect(() => selectSections(sections, ['third'])).toThrow(
      'section must be one of first, second, received third',
    );
  });
});

describe('the DailyMed list', () => {
  function listDownloads(archiveNames) {
    const html = archiveNames.map((name) => `<a href="/files/${name}">${name}</a>`).join('');
    handlersByPath['/index'] = (response) => response.end(html);
    return listDailyMedDownloads({ indexPageUrl: `${baseUrl}/index`, fileBaseUrl: `${baseUrl}/files/` });
  }

  test('has each human part once, the vaccine archive and the RxNorm mappings', async () => {
    const humanNames = [
      'dm_spl_release_human_rx_part1.zip',
      'dm_spl_release_human_rx_part12.zip',
      'dm_spl_release_human_otc_part1.zip',
      'dm_spl_release_remainder.zip',
    ];

    const downloads = await listDownloads([...humanNames, 'dm_spl_release_animal.zip']);

    expect(downloads).toEqual(
      [...humanNames, 'rxnorm_mappings.zip'].map((fileName) => ({
        url: `${baseUrl}/files/${fileName}`,
        fileName,
      })),
    );
  });

  test('fails when the page lacks a kind of archive', async () => {
    await expect(listDownloads(['dm_spl_release_human_rx_part1.zip'])).rejects.toThrow(
      'names no dm_spl_release_human_otc archive',
    );
  });
});
