import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const dairy = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 2,
    isTolerable: true,
    evidence: 'moderate',
    sourceKey: 'commins',
    group: 'dairy',
  },
  [
    {
      key: 'dairy',
      name: 'Dairy',
      otherNames: ['milk', 'cheese', 'butter', 'cream', 'yogurt', 'whey', 'casein', 'ghee'],
      reason: 'Made from the milk of a mammal, which most people tolerate but some react to.',
    },
  ],
);

const dairyTraces = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 4,
    isTolerable: true,
    evidence: 'weak',
    sourceKey: 'comminsAdvice',
    group: 'dairy',
  },
  [
    {
      key: 'lactose',
      name: 'Lactose in medications',
      otherNames: ['milk sugar', 'lactose monohydrate', 'lactitol'],
      reason: 'A filler made from milk; it may contain alpha-gal, but often causes no trouble.',
    },
    {
      key: 'dairy-trace',
      name: 'Traces of milk',
      otherNames: ['may contain milk', 'shared facility'],
      reason: 'Milk is not an ingredient, but small amounts may get in where this is made.',
      sourceKey: 'commins',
    },
  ],
);

export const DAIRY_INGREDIENTS: Ingredient[] = [...dairy, ...dairyTraces];
