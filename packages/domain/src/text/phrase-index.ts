import { splitWords } from './split-words.ts';

/** A tree of phrases, with one level for each word. */
export type PhraseIndex<Value> = {
  value: Value | undefined;
  children: Map<string, PhraseIndex<Value>> | undefined;
};

export type PhraseMatch<Value> = { value: Value; wordCount: number };

/** Of two entries with the same words, the later one wins. */
export function createPhraseIndex<Value>(
  entries: Iterable<readonly [phrase: string, value: Value]>,
  splitPhrase: (phrase: string) => string[] = splitWords,
): PhraseIndex<Value> {
  const root: PhraseIndex<Value> = { value: undefined, children: undefined };
  for (const [phrase, value] of entries) {
    let node = root;
    for (const word of splitPhrase(phrase)) {
      node.children ??= new Map();
      const child = node.children.get(word) ?? { value: undefined, children: undefined };
      node.children.set(word, child);
      node = child;
    }
    node.value = value;
  }
  return root;
}

/** Returns the longest phrase that starts at `words[startIndex]`. */
export function findLongestPhrase<Value>(
  index: PhraseIndex<Value>,
  words: string[],
  startIndex: number,
): PhraseMatch<Value> | undefined {
  let match: PhraseMatch<Value> | undefined;
  let node = index.children?.get(words[startIndex] ?? '');
  for (let wordCount = 1; node; wordCount += 1) {
    if (node.value !== undefined) match = { value: node.value, wordCount };
    node = node.children?.get(words[startIndex + wordCount] ?? '');
  }
  return match;
}
