import { createHash } from 'node:crypto';
import { glob, readFile } from 'node:fs/promises';
import path from 'node:path';

const DOMAIN_DIRECTORY = path.join(import.meta.dirname, '../../../../packages/domain/src');

/**
 * Hashes the curated records and the source of the rules that resolve them. A version number that
 * someone forgot to raise would leave outdated verdicts in the database; a hash cannot be forgotten.
 *
 * @param ruleDirectories Directories of `packages/domain/src`.
 */
export async function computeSectionVersion(
  curatedRecords: unknown,
  ruleDirectories: string[],
): Promise<string> {
  const patterns = ruleDirectories.map((directory) => `${directory}/**/*.{ts,json}`);
  const fileNames = await Array.fromAsync(
    glob(patterns, { cwd: DOMAIN_DIRECTORY, exclude: ['**/*.test.ts'] }),
  );

  const hash = createHash('sha256').update(JSON.stringify(curatedRecords));
  for (const fileName of fileNames.sort()) hash.update(await readFile(path.join(DOMAIN_DIRECTORY, fileName)));
  return hash.digest('hex');
}
