import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const mammalMeat = defineClass(
  {
    mammalRisk: 'likely',
    minLevelFlag: 1,
    isTolerable: false,
    evidence: 'strong',
    sourceKey: 'cdc',
    group: 'mammal-meat',
  },
  [
    {
      key: 'mammal-meat',
      name: 'Mammal meat',
      otherNames: ['red meat', 'venison', 'deer', 'bison', 'rabbit', 'goat', 'elk', 'horse'],
      reason: 'Meat and organs of any mammal contain alpha-gal.',
    },
    {
      key: 'beef',
      name: 'Beef',
      otherNames: ['veal', 'steak', 'beef broth', 'beef flavor'],
      reason: 'Comes from cattle, and contains alpha-gal.',
    },
    {
      key: 'pork',
      name: 'Pork',
      otherNames: ['bacon', 'ham', 'pork casing', 'pepperoni'],
      reason: 'Comes from pigs, and contains alpha-gal.',
    },
    {
      key: 'lamb',
      name: 'Lamb',
      otherNames: ['mutton', 'sheep casing'],
      reason: 'Comes from sheep, and contains alpha-gal.',
    },
    {
      key: 'mammal-fat',
      name: 'Lard or tallow',
      otherNames: ['suet', 'beef fat', 'bacon fat', 'beef shortening'],
      reason: 'Fat from a mammal contains alpha-gal, and cooking does not remove it.',
    },
  ],
);

const unstatedSpecies = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 1,
    isTolerable: false,
    evidence: 'moderate',
    sourceKey: 'comminsAdvice',
    group: 'mammal-meat',
  },
  [
    {
      key: 'unstated-meat',
      name: 'Meat of an unnamed animal',
      otherNames: ['broth', 'stock', 'gravy', 'animal fat'],
      reason: 'The animal is not named, so it may be beef, pork or another mammal.',
    },
    {
      key: 'unstated-casing',
      name: 'Casing of an unnamed animal',
      otherNames: ['collagen casing', 'natural casing'],
      reason: 'Sausage casings are often made from pig, cow or sheep, even on chicken sausage.',
    },
    {
      key: 'shared-equipment',
      name: 'Fryer or grill shared with meat',
      otherNames: ['cross-contact'],
      reason: 'Fat from beef or pork can pass to other food in the same oil or on the same grill.',
      sourceKey: 'crossContactGuide',
    },
  ],
);

export const MEAT_INGREDIENTS: Ingredient[] = [...mammalMeat, ...unstatedSpecies];
