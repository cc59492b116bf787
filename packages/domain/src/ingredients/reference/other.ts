import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const unlistedContents = defineClass(
  { mammalRisk: 'unknown', minLevelFlag: 1, isTolerable: false, evidence: 'weak', sourceKey: 'cdc' },
  [
    {
      key: 'unlisted-compound',
      name: 'Unlisted contents',
      reason: 'The label does not say what this is made of.',
    },
  ],
);

const nonMammal = defineClass(
  { mammalRisk: 'none', minLevelFlag: 4, isTolerable: false, evidence: 'strong', sourceKey: 'cdc' },
  [
    { key: 'plant', name: 'Plant', reason: 'Comes from a plant, and plants do not contain alpha-gal.' },
    { key: 'poultry', name: 'Poultry or egg', reason: 'Birds and their eggs do not contain alpha-gal.' },
    { key: 'seafood', name: 'Fish or shellfish', reason: 'Fish and shellfish do not contain alpha-gal.' },
    { key: 'insect', name: 'Insect product', reason: 'Comes from an insect, not from a mammal.' },
    {
      key: 'microbial',
      name: 'Fungus or microbe',
      reason: 'Comes from a fungus or a microbe, not from a mammal.',
    },
    { key: 'mineral', name: 'Mineral or water', reason: 'A mineral or water, not from a mammal.' },
    { key: 'synthetic', name: 'Synthetic', reason: 'Made by chemical synthesis, not from a mammal.' },
    {
      key: 'human',
      name: 'Human protein',
      reason: 'People do not make alpha-gal, so human proteins do not carry it.',
      sourceKey: 'cdcFactSheet',
    },
  ],
);

export const OTHER_INGREDIENTS: Ingredient[] = [...unlistedContents, ...nonMammal];
