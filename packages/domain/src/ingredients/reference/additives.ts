import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const hiddenAdditives = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 3,
    isTolerable: true,
    evidence: 'weak',
    sourceKey: 'comminsAdvice',
  },
  [
    {
      key: 'carrageenan',
      name: 'Carrageenan',
      otherNames: ['Irish moss', 'sea moss'],
      reason: 'Made from red seaweed, yet it carries the alpha-gal sugar, and a few people react.',
      sourceKey: 'comminsIngredients',
    },
    {
      key: 'natural-flavor',
      name: 'Natural flavor',
      otherNames: ['natural flavoring'],
      reason: 'The label does not say what the flavor is made from, and it can be beef or pork.',
    },
    {
      key: 'enzymes',
      name: 'Rennet or enzymes',
      otherNames: ['lipase', 'rennet'],
      reason: 'These can come from a mammal, a plant or a microbe, and the label does not say which.',
      sourceKey: 'ingredientGuide',
    },
    {
      key: 'flounder-roe',
      name: 'Flounder roe',
      reason: 'Unlike other seafood, flounder eggs are reported to contain alpha-gal.',
      sourceKey: 'patientGuide',
    },
  ],
);

const traceAdditives = defineClass(
  {
    mammalRisk: 'possible',
    minLevelFlag: 4,
    isTolerable: true,
    evidence: 'weak',
    sourceKey: 'comminsIngredients',
  },
  [
    {
      key: 'stearate',
      name: 'Stearates',
      otherNames: ['magnesium stearate', 'stearic acid', 'stearyl alcohol'],
      reason: 'Made from plant or animal fat; the label does not say which, and most people tolerate it.',
    },
    {
      key: 'oleic-acid',
      name: 'Oleic acid and other fatty acids',
      otherNames: ['oleate', 'myristic acid', 'palmitic acid'],
      reason: 'Made from plant or animal fat, and not shown to contain alpha-gal.',
    },
    {
      key: 'glycerin',
      name: 'Glycerin',
      otherNames: ['glycerol', 'glycerine'],
      reason: 'Made from plant or animal fat, and not shown to contain alpha-gal.',
    },
    {
      key: 'glycerides',
      name: 'Mono- and diglycerides',
      otherNames: ['monoglycerides', 'glyceryl esters'],
      reason: 'Emulsifiers made from plant or animal fat; the label does not say which.',
      sourceKey: 'ingredientGuide',
    },
    {
      key: 'polysorbate',
      name: 'Polysorbates',
      otherNames: ['polysorbate 80', 'sorbitan esters'],
      reason: 'Made with fatty acids from plants or animals; the label does not say which.',
      sourceKey: 'ingredientGuide',
    },
    {
      key: 'amino-acid',
      name: 'Cysteine and other amino acids',
      otherNames: ['L-cysteine', 'glycine', 'leucine', 'histidine'],
      reason: 'Made by fermentation or from animal material, and not shown to contain alpha-gal.',
      sourceKey: 'ingredientGuide',
    },
    {
      key: 'lanolin',
      name: 'Lanolin',
      otherNames: ['wool wax', 'wool alcohol'],
      reason: 'A wax from sheep’s wool that has not been shown to contain alpha-gal.',
    },
    {
      key: 'vitamin-d3',
      name: 'Vitamin D3',
      otherNames: ['cholecalciferol'],
      reason:
        'Made from cholesterol, which comes from animals, or from fish liver oil; the label does not say which.',
      sourceKey: 'vitaminDRegulation',
    },
  ],
);

export const ADDITIVE_INGREDIENTS: Ingredient[] = [...hiddenAdditives, ...traceAdditives];
