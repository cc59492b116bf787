import type { TermTable } from './term-list.ts';

/** Purified substances that can come from a mammal. `TRIGGER_STEMS` covers their derivatives. */
export const ADDITIVES: TermTable = {
  lactose: `galactosyllactose, lactitol, lactose, lactulose, milk sugar, saccharum lactis, sugar of milk`,
  stearate: `
    batilol, batyl, bentoquatam, emulsifying wax, lactylate, octadecanol, polawax, quaternium bentonite,
    quaternium hectorite, quaternium montmorillonite`,
  'oleic-acid': `
    arachamide, c alcohols, cetalkonium, cetrimide, cetrimonium, cetyl esters wax, chimyl, fatty,
    fatty acid, fatty acids, mecetronium, myreth, octadecanediol, octadecenedioic, pegoxol`,
  glycerin: `propanetriol, triacetin`,
  glycerides: `
    colfosceril, fat hard, hard fat, lysophosphatidylcholine, phospholipid, phospholipids, tribehenin,
    tricaprilin, tricaprin, tricaprylin, triethylhexanoin, triheptanoin`,
  polysorbate: `polysorbate, sorbeth, sorbitan, tween`,
  'vitamin-d3': `calcifediol, calcitriol, cholecalciferol, dihydroxyvitamin, previtamin, vitamin d`,
  'natural-flavor': `aroma, flavor, flavored, flavoring, flavorings, flavors, flavour, flavouring, flavours`,
  enzymes: `
    amylase, catalase, dismutase, enzyme, enzymes, lactase, lipase, lysozyme, oxidase, protease, rennet`,
  'bile-acid': `
    chenodiol, cholate, cholic, deoxycholate, deoxycholic, desoxycholate, glycocholate, glycocholic,
    obeticholic, taurursodiol, ursadiol, ursodeoxycholic, ursodiol`,
  'amino-acid': `
    acetylcysteine, acetyltryptophan, acetyltryptophanate, acetyltyrosine, alanine, amino acid, amino acids,
    arginate, arginine, asparagine, carbocysteine, cysteine, cystine, glutamine, histidinate, histidine,
    hydroxylysine, hydroxyproline, isoleucine, leucine, levacetylleucine, lysine, phenylalanine, proline,
    serine, threonine, tryptophan, tyrosine, valine`,
  'purified-compound': `
    acetylglucosamine, esterified estrogens, estrogens esterified, glycogen, hyaluronan, hyaluronate,
    hyaluronic, hydroxyapatite, porfimer, sphingolipids, sphingomyelin, verteporfin`,
  fragrance: `fragrance, fragrances, parfum, perfume`,
  'desiccated-thyroid': `thyroid`,
  'mammal-cell-biologic': `alfa, recombinant`,
  'unlisted-compound': `color, colorant, coloring, ink, opacode, opadry, proprietary, shortening`,
};

/**
 * Applied in order to a word that no list has. A stem can only add a trigger: no word is taken as
 * harmless for its spelling.
 */
export const TRIGGER_STEMS: [stem: RegExp, key: string][] = [
  [/tallow/, 'mammal-fat'],
  [/gelat(?!ini[sz])|gellat|geletin|collagen(?!ase)/, 'gelatin'],
  [/parin$/, 'heparin'],
  [/casein/, 'dairy'],
  [/[aeious]mab$|(ber|ner|ter|ta|na|ci)cept$|(acog|ocog)$/, 'mammal-cell-biologic'],
  [/^lactobion|^lactos/, 'lactose'],
  [/(^|[^i])lanol|^laneth/, 'lanolin'],
  [/cholester|cholamid/, 'purified-compound'],
  [/stear/, 'stearate'],
  [/glycerid|glyceryl|phosphatidyl/, 'glycerides'],
  [/glycer/, 'glycerin'],
  [
    /ole(ate|ic|in|yl|oyl|th|amid|ammon)|linolen|palmit|myrist|arachid|(hexa|octa)decyl|(^|[^a])cetyl|ceteth|cetear/,
    'oleic-acid',
  ],
];
