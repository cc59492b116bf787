export { formatCount } from './format-count.ts';
export { splitWords } from './split-words.ts';
