import type { Qualifier, WordClass } from './types.ts';

const FAT_ORIGINS: Qualifier[] = ['vegetable', 'crop', 'microbial'];

const ANIMAL_ORIGINS: Qualifier[] = ['mammal', 'poultry', 'seafood'];
const UNSTATED_PART = { role: 'derivative', key: 'unlisted-compound', replacedBy: 'recipe' } as const;

/** Substances that can come from a mammal, unless the label states another origin. */
export const DERIVATIVE_CLASSES: WordClass[] = [
  {
    role: 'derivative',
    key: 'gelatin',
    acceptedQualifiers: ['mammal', 'seafood', 'poultry', 'meat-free'],
    phrases: 'aspic, collagen, elastin, gelatin, gelatina, gelatine',
  },
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'gelatin',
    acceptedQualifiers: ['meat-free'],
    phrases: 'fruit snack, gummi, gummy, jell o, jello, marshmallow, panna cotta, softgel',
  },
  {
    role: 'ingredient',
    key: 'carrageenan',
    phrases: `
      carageenan, carrageen, carrageenan, carrageenen, carrageenin, carragenan, carraghenane, chondrus,
      eucheuma, furcellaran, irish moss, sea moss`,
  },
  { role: 'ingredient', key: 'flounder-roe', phrases: 'flounder egg, flounder roe' },
  {
    role: 'derivative',
    key: 'natural-flavor',
    acceptedQualifiers: ['plant', 'vegetable'],
    phrases: 'aroma, flavor, flavoring, flavour, flavouring',
  },
  // A plant before these is another item that lost its comma, as in "spices natural flavor".
  {
    role: 'derivative',
    key: 'natural-flavor',
    acceptedQualifiers: ['vegetable'],
    phrases: `
      artificial butter flavor, artificial butter flavoring, starter distillate, wonf,
      {natural|natural and artificial} {flavor|flavour|flavoring|flavouring},
      {natural or artificial|natural artificial} {flavor|flavour|flavoring|flavouring}`,
  },
  {
    role: 'derivative',
    key: 'enzymes',
    acceptedQualifiers: ['microbial', 'vegetable'],
    phrases: `
      animal enzyme, animal rennet, catalase, chymosin, enzyme, lipase, peptidase, phospholipase, protease,
      rennet, rennin, transglutaminase`,
  },
  { role: 'ingredient', key: 'pancrelipase', phrases: 'pancreatin, pepsin, trypsin' },
  {
    role: 'derivative',
    key: 'stearate',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: `
      lactylate, lactylic, ssl, stearate, stearic, stearic acid, stearin, stearine, stearoyl, stearyl,
      {magnesium|calcium} stearate,
      {sodium stearoyl|calcium stearoyl|stearoyl} {lactylate|2 lactylate}`,
  },
  {
    role: 'derivative',
    key: 'oleic-acid',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: `
      capric, caprylic, fats and fatty acids, fatty acid, lauric, myristic acid, oleate, oleic acid,
      palmitate, palmitic acid`,
  },
  {
    role: 'derivative',
    key: 'glycerin',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: 'glycerin, glycerine, glycerol, triacetin',
  },
  {
    role: 'derivative',
    key: 'glycerides',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: `
      datem, diester, diglyceride, glyceride, glyceryl, lactoester, monodiglyceride, monoester,
      monoglyceride, monostearate, pgpr, polyglycerol, polyricinoleate, polyricinoleic, sucrose ester,
      triglyceride,
      {mono and|mono} {diglycerides|di glycerides|diglycerides of fatty acids|di glycerides of fatty acids}`,
  },
  {
    role: 'derivative',
    key: 'polysorbate',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: 'monooleate, polysorbate, sorbitan, sorbitan monostearate, sorbitan tristearate, tristearate',
  },
  {
    role: 'derivative',
    key: 'amino-acid',
    acceptedQualifiers: ['vegetable', 'crop', 'plant', 'microbial'],
    phrases: `
      alanine, amino acid, arginine, bcaa, cysteine, cystine, glutamine, glycine, histidine, isoleucine,
      leucine, lysine, methionine, threonine, tryptophan, tyrosine, valine`,
  },
  { role: 'ingredient', key: 'lanolin', phrases: 'lanolin' },
  {
    role: 'derivative',
    key: 'vitamin-d3',
    acceptedQualifiers: ['dairy-free'],
    phrases: 'cholecalciferol, d3, vit d, vit d3, vitamin d, vitamin d3',
  },
  // Fats, tissues and cuts that say nothing without their origin
  {
    ...UNSTATED_PART,
    acceptedQualifiers: [...ANIMAL_ORIGINS, 'dairy', 'vegetable', 'crop'],
    phrases: 'fat, grease, shortening',
  },
  {
    ...UNSTATED_PART,
    acceptedQualifiers: [...ANIMAL_ORIGINS, 'dairy', 'vegetable', 'crop', 'plant'],
    phrases: 'albumin, capsule, flesh, heart, peptide, phospholipid, protein, skin',
  },
  {
    ...UNSTATED_PART,
    acceptedQualifiers: ANIMAL_ORIGINS,
    phrases: `
      breast, drummette, drumstick, filet, fillet, leg, tail, thigh, wing, wingette,
      and {thigh|leg|wing|drumstick}`,
  },
];
