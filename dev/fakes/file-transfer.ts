import type { FileTransfer } from '../../apps/mobile/src/services/file-transfer.ts';

const BOUNDARY = 'fake-file-transfer-boundary';

/** Really uploads the `data:` URIs of the fake media picker. */
export function createFakeFileTransfer(): FileTransfer {
  return {
    async uploadFile(http, { path, fileUri, signal, onProgress }) {
      // Jest's FormData is React Native's, which cannot hold bytes.
      const body = [
        `--${BOUNDARY}`,
        'Content-Disposition: form-data; name="file"; filename="upload"',
        '',
        decodeDataUri(fileUri),
        `--${BOUNDARY}--`,
      ].join('\r\n');
      const response = await http.post<unknown>(
        path,
        Uint8Array.from(body, (character) => character.charCodeAt(0)).buffer,
        {
          headers: { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
          timeout: 0,
          signal,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        },
      );
      return response.data;
    },
  };
}

/** Returns one character for each byte. */
function decodeDataUri(uri: string): string {
  const content = uri.slice(uri.indexOf(',') + 1);
  return uri.includes(';base64,') ? atob(content) : decodeURIComponent(content);
}
