import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const swallowed = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 2,
    isTolerable: true,
    evidence: 'moderate',
    sourceKey: 'comminsAdvice',
    group: 'gelatin',
  },
  [
    {
      key: 'gelatin',
      name: 'Gelatin',
      otherNames: ['gelatine', 'collagen', 'capsules', 'gummies', 'marshmallows'],
      reason: 'Usually made from cow or pig; most people tolerate it by mouth, but some react.',
    },
  ],
);

const injected = defineClass(
  {
    mammalRisk: 'likely',
    minLevelFlag: 1,
    isTolerable: false,
    evidence: 'strong',
    sourceKey: 'vaccineStudy',
    group: 'gelatin',
  },
  [
    {
      key: 'gelatin-injected',
      name: 'Gelatin, injected or implanted',
      otherNames: ['gelatin in vaccines', 'gelatin sponge'],
      reason:
        'Injected or implanted gelatin can cause a severe reaction, even in people who eat it without trouble.',
    },
  ],
);

const mucosal = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 1,
    isTolerable: false,
    evidence: 'moderate',
    sourceKey: 'cdcAdditives',
    group: 'gelatin',
  },
  [
    {
      key: 'gelatin-mucosal',
      name: 'Gelatin, not swallowed',
      otherNames: ['gelatin in nasal sprays', 'suppositories'],
      reason: 'Usually made from cow or pig, and here it reaches the body without being digested.',
    },
  ],
);

export const GELATIN_INGREDIENTS: Ingredient[] = [...swallowed, ...injected, ...mucosal];
