import type { AxiosInstance } from 'axios';

import type { Sqlite, SqlParameters } from '../../apps/mobile/src/services/sqlite.ts';

/** The part of expo-sqlite's database that the fake uses. */
export type SqlConnection = {
  execAsync(script: string): Promise<void>;
  getAllAsync<Row>(statement: string, parameters: SqlParameters): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

/** Tests pass node:sqlite and the preview passes a WebAssembly build, since neither loads in the other. */
export type SqlEngine = { http: AxiosInstance; openBytes(bytes: Uint8Array): Promise<SqlConnection> };

export type FakeSqlite = Sqlite & { freeBytes: number; files: Map<string, Uint8Array<ArrayBuffer>> };

/** Keeps its files in memory. Without an `engine`, every download fails. */
export function createFakeSqlite(engine?: SqlEngine): FakeSqlite {
  const files: FakeSqlite['files'] = new Map();
  const connections = new Map<string, Promise<SqlConnection>>();

  function getEngine(): SqlEngine {
    if (!engine) throw new Error('createFakeSqlite needs an engine to download or open a file');
    return engine;
  }

  function readFile(fileName: string): Uint8Array<ArrayBuffer> {
    const bytes = files.get(fileName);
    if (!bytes) throw new Error(`No database has fileName ${fileName}`);
    return bytes;
  }

  function getConnection(fileName: string): Promise<SqlConnection> {
    const connection = connections.get(fileName) ?? getEngine().openBytes(readFile(fileName));
    connections.set(fileName, connection);
    return connection;
  }

  const sqlite: FakeSqlite = {
    files,
    freeBytes: 10 ** 10,
    listFiles: () => [...files.keys()],
    getFreeBytes: () => sqlite.freeBytes,

    async downloadFile(url, fileName, { signal, onProgress }) {
      files.set(fileName, new Uint8Array());
      const response = await getEngine().http.get<ArrayBuffer>(url, {
        signal,
        timeout: 0,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      files.set(fileName, new Uint8Array(response.data));
    },

    async computeChecksum(fileName) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', readFile(fileName)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    executeScript: async (fileName, script) => (await getConnection(fileName)).execAsync(script),
    selectRows: async (fileName, statement, parameters) =>
      (await getConnection(fileName)).getAllAsync(statement, parameters),

    async removeFile(fileName) {
      await (await connections.get(fileName))?.closeAsync();
      connections.delete(fileName);
      files.delete(fileName);
    },
  };
  return sqlite;
}
