import type { SqlParameters } from '../../../services/sqlite.ts';

/** Runs a statement on one snapshot. A list is passed as JSON and read with `json_each`. */
export type SelectRows = <Row>(statement: string, parameters: SqlParameters) => Promise<Row[]>;

/** Sorts after every character, so `text >= prefix and text < prefix || END` is a prefix search by index. */
export const PREFIX_END_SQL = 'char(0x10ffff)';
