export * from './entries.ts';
export * from './history.ts';
export * from './meals.ts';
export * from './preceding-entries.ts';
export * from './reactions.ts';
export { splitTranscript } from './split-transcript.ts';
export * from './timeline.ts';
export * from './types.ts';
export * from './vitals.ts';
