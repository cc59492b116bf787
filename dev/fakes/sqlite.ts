import type { AxiosInstance } from 'axios';

import type { Sqlite, SqlParameters } from '../../apps/mobile/src/services/sqlite.ts';

export type SqlConnection = {
  executeScript(script: string): void;
  selectRows(statement: string, parameters: SqlParameters): unknown[];
  close(): void;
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

    executeScript: async (fileName, script) => (await getConnection(fileName)).executeScript(script),
    selectRows: async <Row>(fileName: string, statement: string, parameters: SqlParameters) =>
      (await getConnection(fileName)).selectRows(statement, parameters) as Row[],

    async removeFile(fileName) {
      (await connections.get(fileName))?.close();
      connections.delete(fileName);
      files.delete(fileName);
    },
  };
  return sqlite;
}
