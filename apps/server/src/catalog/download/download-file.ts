import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { fetchResource } from './fetch-resource.ts';

/**
 * Streams `url` to `filePath`, which appears only once the whole file is on disk.
 *
 * @param onProgress `totalBytes` is null when the server does not state it.
 */
export async function downloadFile(
  url: string,
  filePath: string,
  onProgress: (receivedBytes: number, totalBytes: number | null) => void,
): Promise<void> {
  const { body, headers } = await fetchResource(url);
  if (!body) throw new Error(`${url} answered without content`);
  // A maintenance page that was saved as the file would make every later run skip the download.
  if (headers.get('content-type')?.startsWith('text/html')) {
    await body.cancel();
    throw new Error(`${url} answered with a web page instead of the file`);
  }

  const totalBytes = Number(headers.get('content-length')) || null;
  async function* countBytes(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let receivedBytes = 0;
    for await (const chunk of chunks) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes, totalBytes);
      yield chunk;
    }
  }

  const partialPath = `${filePath}.part`;
  try {
    await pipeline(countBytes(body), createWriteStream(partialPath, { flush: true }));
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}
