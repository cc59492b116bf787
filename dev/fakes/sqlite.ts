import type { Sqlite } from '../../apps/mobile/src/services/sqlite.ts';

export type FakeSqlite = Sqlite;

export function createFakeSqlite(): FakeSqlite {
  return {};
}
