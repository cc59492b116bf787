import type { Sqlite } from '../services/sqlite.ts';

export function createSqlite(): Sqlite {
  return {};
}
