import type { ProfileChange, Proposal } from '@alpha-gal/domain';

import { LEVELS } from '../../sensitivity/index.ts';

/** `title` is unique among the proposals of one review. */
export function describeProposal({ change, isLowering }: Proposal): { title: string; effect: string } {
  if (change.kind !== 'level') return describeToleranceChange(change);
  const { level } = change;
  return {
    title: `${isLowering ? 'Lower' : 'Raise'} to level ${level}: ${LEVELS[level].title}`,
    effect: isLowering
      ? 'Foods and medications that only your current level flags will no longer be flagged.'
      : 'More foods and medications will be flagged.',
  };
}

function describeToleranceChange({ ingredient, status }: Extract<ProfileChange, { kind: 'tolerance' }>): {
  title: string;
  effect: string;
} {
  switch (status) {
    case 'reacts':
      return {
        title: `${ingredient.name}: record a reaction`,
        effect: 'It and its related ingredients will be flagged at every level.',
      };
    case 'tolerated':
      return {
        title: `${ingredient.name}: mark as tolerated`,
        effect: 'It will no longer be flagged by mouth, when every ingredient is listed.',
      };
    case null:
      return {
        title: `${ingredient.name}: remove your tolerance`,
        effect: 'Your level will decide again whether it is flagged.',
      };
  }
}
