import type { Database } from './database/connection.ts';

/** What an entry point passes to the server. Each feature's routes receive it as plugin options. */
export type ServerDependencies = {
  database: Database;
};
