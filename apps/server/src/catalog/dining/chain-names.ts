import { type ChainRecord, splitWords } from '@alpha-gal/domain';
import { dropRightWhile } from 'es-toolkit';

import type { Database } from '../../database/connection.ts';
import { type ChainsByKey, createChainTarget, loadChains } from './write-dining.ts';

const IGNORED_WORDS = new Set(['the', 'and']);
/** Sources disagree on these endings: "Panera" and "Panera Bread", "Sonic" and "Sonic Drive-In". */
// prettier-ignore
const DESCRIPTIVE_WORDS = new Set([
  'bar', 'bread', 'brewhouse', 'burger', 'cafe', 'coffee', 'country', 'donuts', 'drive', 'eats', 'grill', 'in',
  'kitchen', 'louisiana', 'mexican', 'old', 'pizza', 'restaurant', 'restaurants', 'steakhouse', 'store', 'subs',
]);

/** The form in which two sources' names for one chain are equal. */
export function normalizeChainName(name: string): string {
  const words = splitWords(name).filter((word) => !IGNORED_WORDS.has(word));
  const coreWords = dropRightWhile(words, (word) => DESCRIPTIVE_WORDS.has(word));
  return (coreWords.length > 0 ? coreWords : words).join('').replaceAll(/[^a-z0-9]/g, '');
}

/** Finds the chains of a source that names them without our keys. */
export type ChainDirectory = {
  chains: ChainsByKey;
  normalizedNames: string[];
  findChain(name: string): ChainRecord | undefined;
  findOrAddChain(name: string): Promise<ChainRecord>;
};

export async function createChainDirectory(database: Database, source: string): Promise<ChainDirectory> {
  const chains = await loadChains(database);
  const chainsByName = new Map([
    ...chains,
    ...[...chains.values()].map((chain) => [normalizeChainName(chain.name), chain] as const),
  ]);
  return {
    chains,
    normalizedNames: [...chainsByName.keys()],
    findChain: (name) => chainsByName.get(normalizeChainName(name)),
    async findOrAddChain(name) {
      const chainKey = normalizeChainName(name);
      const knownChain = chainsByName.get(chainKey);
      if (knownChain) return knownChain;

      const chain = { chainKey, name, cuisine: null };
      chains.set(chainKey, chain);
      chainsByName.set(chainKey, chain);
      await createChainTarget(database, source).writeRecords([chain]);
      return chain;
    },
  };
}
