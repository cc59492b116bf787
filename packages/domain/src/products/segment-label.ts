import type { TextRange } from '../ingredients/types.ts';
import type { Finding, Rating } from '../rating/types.ts';

export type LabelMark = Finding | 'unrecognized' | null;
export type LabelSegment = { start: number; text: string; mark: LabelMark };

/** Cuts `text` where its findings and unrecognized names start and end. In an overlap, the worst wins. */
export function segmentLabel(text: string, { findings, unrecognizedNames }: Rating): LabelSegment[] {
  const marks = new Array<LabelMark>(text.length).fill(null);
  const applyMark = (mark: LabelMark, range?: TextRange): void => {
    if (range) marks.fill(mark, range.start, range.end);
  };
  for (const { range } of unrecognizedNames) applyMark('unrecognized', range);
  for (const finding of [...findings].reverse()) applyMark(finding, finding.range);

  const starts = [...marks.keys()].filter((index) => marks[index] !== marks[index - 1]);
  return starts.map((start, index) => ({
    start,
    text: text.slice(start, starts[index + 1]),
    mark: marks[start] ?? null,
  }));
}
