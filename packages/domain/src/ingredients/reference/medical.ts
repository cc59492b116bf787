import type { Ingredient } from '../types.ts';
import { defineClass } from './define-class.ts';

const mammalDerivedDrugs = defineClass(
  { mammalRisk: 'likely', minLevelFlag: 1, isTolerable: false, evidence: 'moderate', sourceKey: 'commins' },
  [
    {
      key: 'cetuximab',
      name: 'Cetuximab',
      otherNames: ['Erbitux'],
      reason: 'This cancer drug carries alpha-gal, and has caused severe reactions at the first dose.',
      evidence: 'strong',
    },
    {
      key: 'animal-immune-globulin',
      name: 'Antivenom or animal antibodies',
      otherNames: ['CroFab', 'Anavip', 'Thymoglobulin', 'Atgam'],
      reason: 'Made from the blood of a horse, sheep or rabbit, which carries alpha-gal.',
    },
    {
      key: 'pancrelipase',
      name: 'Pancreatic enzymes or pepsin',
      otherNames: ['pancrelipase', 'Creon', 'Zenpep', 'pancreatin'],
      reason: 'Made from pig organs, and alpha-gal has been found in it.',
      sourceKey: 'enzymeStudy',
    },
    {
      key: 'desiccated-thyroid',
      name: 'Desiccated thyroid',
      otherNames: ['Armour Thyroid', 'NP Thyroid'],
      reason: 'Made from dried animal thyroid glands, usually from pigs.',
    },
    {
      key: 'mammal-extract',
      name: 'Mammal tissue or extract',
      otherNames: ['thrombin', 'lung surfactant', 'gut suture', 'animal hair extract'],
      reason: 'Made from the tissue, blood, milk or hair of a mammal, which can carry alpha-gal.',
      sourceKey: 'cdc',
    },
  ],
);

const reportedReactions = defineClass(
  { mammalRisk: 'possible', minLevelFlag: 1, isTolerable: false, evidence: 'moderate', sourceKey: 'commins' },
  [
    {
      key: 'heparin',
      name: 'Heparin',
      otherNames: ['enoxaparin', 'Lovenox', 'dalteparin'],
      reason:
        'Made from pig intestine; reactions are uncommon, and more likely at the high doses used in heart surgery.',
      sourceKey: 'heparinStudy',
    },
    {
      key: 'infliximab',
      name: 'Infliximab',
      otherNames: ['Remicade'],
      reason: 'Made in mouse cells, it carries a little alpha-gal, and a few people have reacted.',
    },
    {
      key: 'abatacept',
      name: 'Abatacept',
      otherNames: ['Orencia'],
      reason: 'Made in mammal cells, it carries alpha-gal, and a few people have reacted.',
    },
    {
      key: 'ustekinumab',
      name: 'Ustekinumab',
      otherNames: ['Stelara'],
      reason: 'Several people with alpha-gal antibodies have reacted to infusions of this drug.',
      sourceKey: 'ustekinumabReport',
    },
  ],
);

const limitedEvidence = defineClass(
  { mammalRisk: 'possible', minLevelFlag: 3, isTolerable: false, evidence: 'weak', sourceKey: 'commins' },
  [
    {
      key: 'mammal-cell-biologic',
      name: 'Drug made in mammal cells',
      otherNames: ['monoclonal antibody', 'biologic'],
      reason:
        'Drugs of this kind are usually grown in mammal cells, but there is little evidence of reactions.',
    },
    {
      key: 'bovine-serum',
      name: 'Bovine serum',
      otherNames: ['calf serum', 'bovine albumin'],
      reason: 'Traces of cow serum can remain from the way a vaccine is grown.',
      sourceKey: 'vaccineStudy',
    },
    {
      key: 'equine-estrogens',
      name: 'Conjugated estrogens',
      otherNames: ['Premarin'],
      reason: 'Made from the urine of horses.',
      sourceKey: 'cdc',
    },
  ],
);

export const MEDICAL_INGREDIENTS: Ingredient[] = [
  ...mammalDerivedDrugs,
  ...reportedReactions,
  ...limitedEvidence,
];
