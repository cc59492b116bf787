import type { AxiosInstance } from 'axios';

export type FileUpload = {
  /** Relative to the client's base URL. */
  path: string;
  fileUri: string;
  mimeType: string;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress(fraction: number): void;
};

export type FileTransfer = {
  /**
   * Posts a file as the multipart field `file`, without reading it into JavaScript, and resolves to the
   * response's body. It passes through the interceptors of `http`, and fails as any other request does.
   */
  uploadFile(http: AxiosInstance, upload: FileUpload): Promise<unknown>;
};
