export { formatCount } from './format-count.ts';
export * from './phrase-index.ts';
export { splitWords } from './split-words.ts';
