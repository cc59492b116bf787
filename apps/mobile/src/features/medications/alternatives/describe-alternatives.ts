import { type Alternative, formatLabeler, type MissingFact } from '@alpha-gal/domain';

export const MISSING_FACT_MESSAGES: Record<MissingFact, string> = {
  ingredients:
    'Our data doesn’t say exactly what its active ingredients are, so we can’t tell which products are the same medicine.',
  strength:
    'Our data doesn’t give this product’s strength, so we can’t tell which products are the same dose.',
  route:
    'Our data doesn’t say how this product is taken, so we can’t tell which products are the same medicine.',
  release: 'Versions of this drug act at different speeds, and our data doesn’t show which ones match yours.',
};

export const NO_ALTERNATIVE_ADVICE =
  'Your pharmacist can ask the manufacturer where an ingredient comes from, or refer you to a compounding pharmacy, which can sometimes leave out a filler or a capsule’s shell.';

/** "NDC 0113-0604 · Perrigo" for each listed labeler, then the number of others. First on its line, an NDC never wraps. */
export function describeLabels({ labels, labelerCount }: Alternative): string[] {
  const lines = labels.map(({ labeler, productNdc }) =>
    [productNdc && `NDC ${productNdc}`, labeler ? formatLabeler(labeler) : 'Labeler not stated']
      .filter(Boolean)
      .join(' · '),
  );
  return labelerCount > labels.length ? [...lines, `and ${labelerCount - labels.length} more`] : lines;
}
