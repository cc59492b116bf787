export { splitTranscript } from './split-transcript.ts';
export * from './types.ts';
