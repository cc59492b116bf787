import { createHash } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';

/** All of the domain, since a rule can come to depend on any of its directories. */
export const RULES_DIRECTORY = path.join(import.meta.dirname, '../../../../packages/domain/src');

/**
 * Hashes the curated records and the source code that turns records into rows. A version number that
 * someone forgot to raise would leave outdated verdicts in the database; a hash cannot be forgotten.
 */
export async function computeSectionVersion(
  curatedRecords: unknown,
  sourceDirectories: string[],
): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(curatedRecords));
  for (const directory of sourceDirectories) {
    const fileNames = await Array.fromAsync(
      glob('**/*.{ts,json}', { cwd: directory, exclude: ['**/*.test.ts'] }),
    );
    for (const fileName of fileNames.sort()) hash.update(await readFile(path.join(directory, fileName)));
  }
  return hash.digest('hex');
}
