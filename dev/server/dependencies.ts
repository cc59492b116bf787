import type { Database } from '../../apps/server/src/database/connection.ts';
import type { ServerDependencies } from '../../apps/server/src/dependencies.ts';

/** The server's dependencies for development, tests and benchmarks. */
export function createDevDependencies(database: Database): ServerDependencies {
  return { database };
}
