import { hash } from 'node:crypto';

import pg from 'pg';

const SELECT_PATTERN = /^[\s(]*select\b/;

/**
 * Prepares each `select` once for each connection, since planning takes longer than running most of them.
 * pg prepares a query that has a name, and Kysely gives none. A prepared `select *` fails once a migration
 * adds a column, so a route's queries name their columns.
 */
export class PreparingClient extends pg.Client {
  // Kysely calls only this one of pg's overloads.
  override query = ((text: string, values: unknown[]) => {
    const name = SELECT_PATTERN.test(text) ? hash('sha1', text) : undefined;
    return super.query({ name, text, values });
  }) as pg.Client['query'];
}
