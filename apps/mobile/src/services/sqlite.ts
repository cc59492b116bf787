/** Named parameters, each with its `$` prefix. */
export type SqlParameters = Record<string, string | number | null>;

export type DownloadOptions = {
  signal: AbortSignal;
  /** `writtenBytes` counts the file's bytes, after any HTTP compression is undone. */
  onProgress(writtenBytes: number): void;
};

/** A private directory of SQLite files. A file is opened by its first statement, and closed by its removal. */
export type Sqlite = {
  listFiles(): string[];
  getFreeBytes(): number;
  /** A failed download may leave a partial file. */
  downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hexadecimal. */
  computeChecksum(fileName: string): Promise<string>;
  executeScript(fileName: string, script: string): Promise<void>;
  selectRows<Row>(fileName: string, statement: string, parameters: SqlParameters): Promise<Row[]>;
  removeFile(fileName: string): Promise<void>;
};
