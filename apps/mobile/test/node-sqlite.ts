import { DatabaseSync } from 'node:sqlite';

import { createFakeSqlite } from '../../../dev/fakes/sqlite.ts';

/** The `sqlite` service on a real SQLite, downloading through `http`. */
export function createNodeSqlite(http) {
  return createFakeSqlite({
    http,
    async openBytes(bytes) {
      const database = new DatabaseSync(':memory:');
      database.deserialize(bytes);
      return {
        executeScript: (script) => database.exec(script),
        selectRows: (statement, parameters) => database.prepare(statement).all(parameters),
        close: () => database.close(),
      };
    },
  });
}
