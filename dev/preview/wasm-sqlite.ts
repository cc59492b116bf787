import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { once } from 'es-toolkit';

import type { SqlConnection } from '../fakes/sqlite.ts';

/** Metro cannot bundle the library, so public/sqlite links to its files and the browser loads it from there. */
const MODULE_URL = '/sqlite/index.mjs';

const loadSqlite = once(async () => {
  const library: { default: typeof initializeSqlite } = await import(/* @metro-ignore */ MODULE_URL);
  return library.default();
});

export async function openWasmDatabase(bytes: Uint8Array): Promise<SqlConnection> {
  const { capi, oo1, wasm } = await loadSqlite();
  const database = new oo1.DB();
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags));
  return {
    executeScript: (script) => void database.exec(script),
    // The library refuses parameters, even none, for a statement that has no placeholder.
    selectRows: (statement, parameters) =>
      database.selectObjects(statement, Object.keys(parameters).length > 0 ? parameters : undefined),
    close: () => database.close(),
  };
}
