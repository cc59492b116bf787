import { combineWords } from './combine-words.ts';
import type { Qualifier, WordClass } from './types.ts';

const FAT_ORIGINS: Qualifier[] = ['vegetable', 'crop', 'microbial'];

/** Substances that can come from a mammal, unless the label states another origin. */
export const DERIVATIVE_CLASSES: WordClass[] = [
  {
    role: 'derivative',
    key: 'gelatin',
    acceptedQualifiers: ['mammal', 'seafood', 'poultry', 'meat-free'],
    phrases: 'gelatin, gelatine, gelatina, collagen, elastin, aspic',
  },
  {
    role: 'compound',
    replacedBy: 'recipe',
    key: 'gelatin',
    acceptedQualifiers: ['meat-free'],
    phrases: 'marshmallow, gummy, gummi, jello, jell o, panna cotta, softgel, fruit snack',
  },
  {
    role: 'ingredient',
    key: 'carrageenan',
    phrases:
      'carrageenan, carageenan, carrageenin, carragenan, carrageen, carrageenen, carraghenane, irish moss, sea moss, chondrus, eucheuma, furcellaran',
  },
  { role: 'ingredient', key: 'flounder-roe', phrases: 'flounder roe, flounder egg' },
  {
    role: 'derivative',
    key: 'natural-flavor',
    acceptedQualifiers: ['plant', 'vegetable'],
    phrases: 'flavor, flavour, flavoring, flavouring, aroma',
  },
  // A plant before these is another item that lost its comma, as in "spices natural flavor".
  {
    role: 'derivative',
    key: 'natural-flavor',
    acceptedQualifiers: ['vegetable'],
    phrases: `wonf, starter distillate, artificial butter flavor, artificial butter flavoring, ${combineWords('natural, natural and artificial, natural or artificial, natural artificial', 'flavor, flavour, flavoring, flavouring')}`,
  },
  {
    role: 'derivative',
    key: 'enzymes',
    acceptedQualifiers: ['microbial', 'vegetable'],
    phrases:
      'enzyme, rennet, rennin, chymosin, lipase, protease, catalase, transglutaminase, phospholipase, peptidase, animal rennet, animal enzyme',
  },
  { role: 'ingredient', key: 'pancrelipase', phrases: 'pepsin, pancreatin, trypsin' },
  {
    role: 'derivative',
    key: 'stearate',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: `stearate, stearic, stearic acid, stearin, stearine, stearoyl, stearyl, lactylate, lactylic, ssl
      ${combineWords('magnesium, calcium', 'stearate')}
      ${combineWords('sodium stearoyl, calcium stearoyl, stearoyl', 'lactylate, 2 lactylate')}`,
  },
  {
    role: 'derivative',
    key: 'oleic-acid',
    acceptedQualifiers: FAT_ORIGINS,
    phrases:
      'oleic acid, oleate, fats and fatty acids, palmitate, fatty acid, caprylic, capric, lauric, palmitic acid, myristic acid',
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
    phrases: `glyceride, monoglyceride, diglyceride, monodiglyceride, triglyceride, glyceryl, monostearate, datem, polyglycerol, polyricinoleate, pgpr
      lactoester, polyricinoleic, monoester, diester, sucrose ester
      ${combineWords('mono and, mono', 'diglycerides, di glycerides, diglycerides of fatty acids, di glycerides of fatty acids')}`,
  },
  {
    role: 'derivative',
    key: 'polysorbate',
    acceptedQualifiers: FAT_ORIGINS,
    phrases: 'polysorbate, sorbitan, sorbitan monostearate, sorbitan tristearate, tristearate, monooleate',
  },
  {
    role: 'derivative',
    key: 'amino-acid',
    acceptedQualifiers: ['vegetable', 'crop', 'plant', 'microbial'],
    phrases: `amino acid, cysteine, cystine, alanine, arginine, glutamine, glycine, histidine, isoleucine, leucine, lysine, methionine,
      threonine, tryptophan, tyrosine, valine, bcaa`,
  },
  { role: 'ingredient', key: 'lanolin', phrases: 'lanolin' },
  {
    role: 'derivative',
    key: 'vitamin-d3',
    acceptedQualifiers: ['dairy-free'],
    phrases: 'vitamin d, vitamin d3, vit d, vit d3, d3, cholecalciferol',
  },
  {
    role: 'derivative',
    key: 'unlisted-compound',
    replacedBy: 'recipe',
    acceptedQualifiers: ['mammal', 'dairy', 'vegetable', 'crop', 'plant', 'poultry', 'seafood'],
    phrases:
      'fat, shortening, grease, protein, peptide, heart, breast, thigh, leg, wing, fillet, filet, skin, flesh, tail, chop, drumstick, drummette, wingette, and thigh, and wing, and leg, and drumstick, albumin, phospholipid, capsule',
  },
];
