export { findTriggers } from './find-triggers.ts';
export { MAX_LABEL_LENGTH, parseLabel } from './parse-label.ts';
export type { ClaimConflict, ParsedLabel } from './types.ts';
