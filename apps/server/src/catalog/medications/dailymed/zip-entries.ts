import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { BYTES_PER_MEGABYTE } from '@alpha-gal/api';
import type { Entry, ZipFile } from 'yauzl';

export function checkSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`the size of ${byteCount} bytes exceeds the limit of ${maxMegabytes} MB`);
  }
}

/** yauzl stops at the size that the entry declares, so a false size cannot pass the limit. */
export async function readZipEntry(zipFile: ZipFile, entry: Entry, maxMegabytes: number): Promise<Buffer> {
  checkSize(entry.uncompressedSize, maxMegabytes);
  const bytes = await buffer(await zipFile.openReadStreamPromise(entry));
  if (crc32(bytes) !== entry.crc32) throw new Error(`${entry.fileName} fails its checksum`);
  return bytes;
}
