export { formatCount } from './format-count.ts';
export { toLocalDay } from './local-day.ts';
export { splitWords } from './split-words.ts';
