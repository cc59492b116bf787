import type { DatabaseSync, SQLInputValue, StatementSync } from 'node:sqlite';

import { memoize } from 'es-toolkit';

export type Row = Record<string, SQLInputValue>;

export type SnapshotWriter = {
  /** The keys of `row` are column names, and are the same for every row of a table. */
  insertRow(tableName: string, row: Row): void;
  /** Inserts `row` unless the table has an equal one, and returns its `number`. */
  insertDistinctRow(tableName: string, row: Row): number;
  /** Returns the number of the row of `shared_values` that holds `value`. */
  shareValue(value: unknown): number;
};

export function createSnapshotWriter(sqlite: DatabaseSync): SnapshotWriter {
  const statementsByTable = new Map<string, StatementSync>();
  const getNumbersByRow = memoize((_tableName: string) => new Map<string, number>());

  function prepareInsert(tableName: string, columnNames: string[]): StatementSync {
    const placeholders = columnNames.map(() => '?');
    const statement = sqlite.prepare(
      `insert into ${tableName} (${columnNames.join()}) values (${placeholders.join()})`,
    );
    statementsByTable.set(tableName, statement);
    return statement;
  }

  function insertRow(tableName: string, row: Row): void {
    const statement = statementsByTable.get(tableName) ?? prepareInsert(tableName, Object.keys(row));
    statement.run(...Object.values(row));
  }

  function insertDistinctRow(tableName: string, row: Row): number {
    const numbersByRow = getNumbersByRow(tableName);
    const key = Object.values(row).join('\n');
    const existingNumber = numbersByRow.get(key);
    if (existingNumber !== undefined) return existingNumber;

    const number = numbersByRow.size + 1;
    numbersByRow.set(key, number);
    insertRow(tableName, { number, ...row });
    return number;
  }

  const shareJson = memoize((json: string) => insertDistinctRow('shared_values', { json }));
  return { insertRow, insertDistinctRow, shareValue: (value) => shareJson(JSON.stringify(value)) };
}

export type Numbering = (id: string) => number;

/** Returns a function that replaces text ids with consecutive integers, in the order of first use. */
export function createNumbering(): Numbering {
  let lastNumber = 0;
  return memoize((_id: string) => ++lastNumber);
}
