import { combineWords } from './combine-words.ts';
import type { WordClass } from './types.ts';

const MINERAL = { role: 'ingredient', key: 'mineral' } as const;
const SYNTHETIC = { role: 'ingredient', key: 'synthetic' } as const;

export const ADDITIVE_CLASSES: WordClass[] = [
  // Water, gases and rock
  {
    ...MINERAL,
    phrases: `water, aqua, ice, seltzer, salt, seasalt, brine, curing salt, mineral, electrolyte, soda, baking powder, leavening, alkali, alum, ammonia, bentonite, carbon, carbonation,
      charcoal, chalk, gypsum, hydrogen, limestone, mica, nigari, nitrogen, nitrous, oxygen, silica, talc, co2, propellant, sulfur, sulphur, sulfur dioxide, sulphur dioxide, sulfiting`,
  },
  // Cations
  {
    ...MINERAL,
    phrases: `aluminium, aluminum, ammonium, chromium, copper, cupric, ferric, ferrous, iodine, iron, manganese, molybdenum, phosphorus, selenium, silicon, titanium, zinc,
      calcium, monocalcium, dicalcium, tricalcium, magnesium, dimagnesium, trimagnesium, monoammonium, diammonium,
      potassium, monopotassium, dipotassium, tripotassium, tetrapotassium, sodium, monosodium, disodium, trisodium, tetrasodium, pentasodium`,
  },
  // Anions
  {
    ...MINERAL,
    phrases: `aluminate, aluminosilicate, bicarbonate, bisulfate, bisulfite, bisulphite, bromate, carbonate, chloride, dihydrogen, dioxide, ferrocyanide, fluoride, hydrochloric,
      hydroxide, iodate, iodide, metabisulfate, metabisulfite, metabisulphite, molybdate, monoxide, oxide, peroxide, prussiate, selenate, selenite, silicate, silico, silicoaluminate,
      sulfate, sulfite, sulfuric, sulphate, sulphite, thiosulfate, nitrite, nitrate, bisulphate, sulphiting, stpp, phosphorous, monochloride, chlorate, hypochlorite, nacl, sodium nitrate, potassium nitrate, saltpeter, limewater, sodium phosphate,
      phosphate, phosphoric, diphosphate, hexametaphosphate, metaphosphate, monophosphate, orthophosphate, polyphosphate, pyrophosphate, triphosphate, tripolyphosphate`,
  },
  // Vitamins and nutrients
  {
    ...SYNTHETIC,
    phrases: `vitamin, vit, multivitamin, vitamin e, ascorbate, ascorbic, ascorbyl, biotin, choline, cobalamin, cyanocobalamin, methylcobalamin, ergocalciferol, folate, folic, folacin, niacin,
      niacinamide, nicotinamide, nicotinic, pantothenate, pantothenic, phylloquinone, phytonadione, pyridoxine, retinol, retinyl, riboflavin, riboflavine, thiamin, thiamine,
      mononitrate, mono nitrate, cyanocobalamine, pyridoxin, hydrochloride, monohydrochloride, hcl, tocopherol, tocopheryl, taurine, carnitine, creatine, glucuronolactone, picolinate, polynicotinate, glycinate, bisglycinate,
      vitamin d2, vit d2, vitamin a palmitate, vit a palmitate, retinyl palmitate, ascorbyl palmitate, coenzyme q10,
      ${combineWords('b', '1, 2, 3, 5, 6, 7, 9, 12')}`,
  },
  // Organic acids and their salts
  {
    ...SYNTHETIC,
    phrases: `acetate, acetic, diacetate, adipate, adipic, benzoate, benzoic, citrate, citric, erythorbate, erythorbic, isoascorbate, isoascorbic, fumarate, fumaric, gluconate, gluconic, glucono, glucona,
      gluconolactone, lactone, gdl, lactate, lactic, malate, malic, propionate, proprionate, propionic, sorbate, sorbic, succinate, succinic, tannic, tartaric, tartrate, bitartrate, isobutyrate, sodium lactate, potassium lactate`,
  },
  // Preservatives, solvents and processing aids
  {
    ...SYNTHETIC,
    phrases: `bha, bht, edta, tbhq, gallate, ethoxyquin, paraben, methylparaben, propylparaben, azodicarbonamide, benzoyl, benzyl, butane, isobutane, propane, chlorine, dicarbonate, dimethyl,
      dimethylpolysiloxane, polydimethylsiloxane, dimethicone, silicone, dioctyl, sulfosuccinate, ethyl, triethyl, methyl, propyl, carboxymethyl, hydroxypropyl, propylene, polyethylene,
      glycol, paraffin, petrolatum, polyvinylpyrrolidone, povidone, butyl, hydroquinone, butylhydroquinone, butylated, hydroxytoluene, hydroxyanisole, microcrystalline wax, polysiloxane, methyl silicone, polyoxyethylene, monopropylene, lauric arginate, citral, chlorofluorocarbon, lauryl sulfate`,
  },
  // Sweeteners and flavor chemicals
  {
    ...SYNTHETIC,
    phrases: `acesulfame, advantame, aspartame, cyclamate, neotame, saccharin, splenda, sucralose, phenylalanine, glutamate, glutamic, msg, guanylate, inosinate, ribonucleotide,
      maltol, vanillin, ethylvanillin,
      ${combineWords('artificial', 'flavor, flavour, flavoring, flavouring')}`,
  },
  // Colors
  {
    ...SYNTHETIC,
    phrases: `color, colour, coloring, colouring, colorant, dye, pigment, lake, fd, fdc, f d and c, allura, apocarotenal, carotenal, canthaxanthin, erythrosine, indigotine, tartrazine,
      brilliant blue, sunset yellow, red 3, red 40, yellow 5, yellow 6, blue 1, blue 2, green 3`,
  },
];
