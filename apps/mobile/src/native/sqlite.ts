import { noop } from 'es-toolkit';
import { type Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sqlite } from '../services/sqlite.ts';
import { createPrivateDirectory } from './private-directory.ts';

export function createSqlite(): Sqlite {
  const connections = new Map<string, Promise<SQLiteDatabase>>();
  let directory: Directory | undefined;

  // Not the cache directory, which the system may empty just before a trip without signal.
  const getDirectory = (): Directory => (directory ??= createPrivateDirectory('databases'));
  const getFile = (fileName: string): File => new File(getDirectory(), fileName);

  function getConnection(fileName: string): Promise<SQLiteDatabase> {
    const openConnection = connections.get(fileName);
    if (openConnection) return openConnection;
    // Opening a missing file would create an empty database.
    if (!getFile(fileName).exists) throw new Error(`No database has fileName ${fileName}`);

    const connection = openDatabaseAsync(fileName, {}, getDirectory().uri);
    connections.set(fileName, connection);
    connection.catch(() => connections.delete(fileName));
    return connection;
  }

  return {
    listFiles: () =>
      getDirectory()
        .list()
        .map(({ name }) => name),
    getFreeBytes: () => Paths.availableDiskSpace,

    async downloadFile(url, fileName, { signal, onProgress }) {
      // OkHttp and URLSession inflate a gzip response only while they set Accept-Encoding themselves.
      await File.downloadFileAsync(url, getFile(fileName), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },

    computeChecksum: (fileName) => getFile(fileName).digest('SHA-256'),
    executeScript: async (fileName, script) => (await getConnection(fileName)).execAsync(script),
    selectRows: async (fileName, statement, parameters) =>
      (await getConnection(fileName)).getAllAsync(statement, parameters),

    async removeFile(fileName) {
      const connection = connections.get(fileName);
      connections.delete(fileName);
      // A running query can prevent the close, and the file must go regardless.
      await connection?.then((database) => database.closeAsync()).catch(noop);
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
