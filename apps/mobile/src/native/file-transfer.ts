import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { File, UploadType } from 'expo-file-system';

import type { FileTransfer, FileUpload } from '../services/file-transfer.ts';

export function createFileTransfer(): FileTransfer {
  return {
    async uploadFile(http, upload) {
      const response = await http.post<unknown>(upload.path, undefined, {
        signal: upload.signal,
        adapter: (config) => sendFile(http.getUri(config), config, upload),
      });
      return response.data;
    },
  };
}

async function sendFile(
  url: string,
  config: InternalAxiosRequestConfig,
  { fileUri, mimeType, signal, onProgress }: FileUpload,
): Promise<AxiosResponse> {
  const file = new File(fileUri);
  if (!file.exists) throw new Error('fileUri must name an existing file');

  const { Authorization: authorization } = config.headers;
  const { status, headers, body } = await file
    .upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers: typeof authorization === 'string' ? { Authorization: authorization } : {},
      // A background session waits for a connection instead of failing, which would hide the retry button.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    })
    .catch((cause: unknown) => {
      throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
    });

  const response = { status, statusText: '', headers, data: body, config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`The upload failed with status ${status}`, undefined, config, undefined, response);
}
