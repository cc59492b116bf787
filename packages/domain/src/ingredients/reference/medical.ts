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
      sourceKey: 'antivenomStudy',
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
      sourceKey: 'armourThyroidLabel',
    },
    {
      key: 'mammal-extract',
      name: 'Mammal tissue or extract',
      otherNames: ['thrombin', 'lung surfactant', 'gut suture', 'animal hair extract'],
      reason: 'Made from the tissue, blood, milk or hair of a mammal, which can carry alpha-gal.',
      sourceKey: 'cdcAdditives',
    },
    {
      key: 'animal-hyaluronidase',
      name: 'Hyaluronidase from animals',
      otherNames: ['Amphadase', 'Vitrase', 'Hydase'],
      reason: 'An enzyme purified from the tissue of cattle or sheep.',
      evidence: 'weak',
      sourceKey: 'amphadaseLabel',
    },
    {
      key: 'defibrotide',
      name: 'Defibrotide',
      otherNames: ['Defitelio'],
      reason: 'Made from pig intestine.',
      evidence: 'weak',
      sourceKey: 'defitelioLabel',
    },
    {
      key: 'conestat',
      name: 'Conestat alfa',
      otherNames: ['Ruconest'],
      reason:
        'Made from the milk of rabbits, and its label rules it out for people allergic to rabbit products.',
      evidence: 'weak',
      sourceKey: 'ruconestLabel',
    },
    {
      key: 'corticotropin',
      name: 'Corticotropin',
      otherNames: ['Acthar Gel', 'Cortrophin Gel', 'ACTH'],
      reason: 'Made from the pituitary glands of pigs, and given in gelatin.',
      evidence: 'weak',
      sourceKey: 'cortrophinLabel',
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
      reason: 'Made in mammal cells, it carries a little alpha-gal, and a few people have reacted.',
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

const unstudiedMaterials = defineClass(
  { mammalRisk: 'possible', minLevelFlag: 1, isTolerable: false, evidence: 'weak', sourceKey: 'cdc' },
  [
    {
      key: 'animal-extract',
      name: 'Extract of an unnamed animal',
      otherNames: ['chondroitin', 'keratin', 'elastin', 'placenta'],
      reason: 'Made from animal tissue, and the label does not say whether the animal is a mammal.',
    },
    {
      key: 'dairy-injected',
      name: 'Milk protein, injected',
      group: 'dairy',
      reason: 'Made from the milk of a mammal, and here it reaches the body without being digested.',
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
      sourceKey: 'cdcAdditives',
    },
    {
      key: 'vaccine-culture',
      name: 'Traces from growing a vaccine',
      reason: 'Some vaccines are grown with material from cows, and the ingredient list may leave it out.',
      sourceKey: 'cdcAdditives',
    },
    {
      key: 'equine-estrogens',
      name: 'Conjugated estrogens',
      otherNames: ['Premarin'],
      reason: 'Made from the urine of horses.',
      sourceKey: 'premarinLabel',
    },
    {
      key: 'bile-acid',
      name: 'Bile acids',
      otherNames: ['ursodiol', 'cholic acid', 'deoxycholate'],
      reason: 'Often made from the bile of cattle or pigs, then purified; the label may not say.',
      sourceKey: 'cdc',
    },
  ],
);

const purifiedCompounds = defineClass(
  { mammalRisk: 'possible', minLevelFlag: 4, isTolerable: true, evidence: 'weak', sourceKey: 'cdc' },
  [
    {
      key: 'purified-compound',
      name: 'Cholesterol and other purified compounds',
      otherNames: ['hyaluronic acid', 'sodium hyaluronate', 'hydroxyapatite', 'glycogen'],
      reason: 'A purified substance that can be made with or without animals; the label does not say which.',
    },
    {
      key: 'fragrance',
      name: 'Fragrance',
      otherNames: ['parfum'],
      reason: 'Nearly always synthetic or from plants, but the label does not list what is in it.',
      sourceKey: 'comminsIngredients',
    },
  ],
);

export const MEDICAL_INGREDIENTS: Ingredient[] = [
  ...mammalDerivedDrugs,
  ...reportedReactions,
  ...unstudiedMaterials,
  ...limitedEvidence,
  ...purifiedCompounds,
];
