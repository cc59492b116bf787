import type { WordClass } from './types.ts';

const MINERAL = { role: 'ingredient', key: 'mineral' } as const;
const SYNTHETIC = { role: 'ingredient', key: 'synthetic' } as const;

export const ADDITIVE_CLASSES: WordClass[] = [
  // Water, gases and rock
  {
    ...MINERAL,
    phrases: `
      alkali, alum, ammonia, aqua, baking powder, bentonite, brine, carbon, carbonation, chalk, charcoal,
      co2, curing salt, electrolyte, gypsum, hydrogen, ice, leavening, limestone, mica, mineral, nigari,
      nitrogen, nitrous, oxygen, propellant, salt, seasalt, seltzer, silica, soda, sulfiting, sulfur,
      sulfur dioxide, sulphur, sulphur dioxide, talc, water`,
  },
  // Cations
  {
    ...MINERAL,
    phrases: `
      aluminium, aluminum, ammonium, calcium, chromium, copper, cupric, diammonium, dicalcium, dimagnesium,
      dipotassium, disodium, ferric, ferrous, iodine, iron, magnesium, manganese, molybdenum, monoammonium,
      monocalcium, monopotassium, monosodium, pentasodium, phosphorus, potassium, selenium, silicon, sodium,
      tetrapotassium, tetrasodium, titanium, tricalcium, trimagnesium, tripotassium, trisodium, zinc`,
  },
  // Anions
  {
    ...MINERAL,
    phrases: `
      aluminate, aluminosilicate, bicarbonate, bisulfate, bisulfite, bisulphate, bisulphite, bromate,
      carbonate, chlorate, chloride, dihydrogen, dioxide, diphosphate, ferrocyanide, fluoride,
      hexametaphosphate, hydrochloric, hydroxide, hypochlorite, iodate, iodide, limewater, metabisulfate,
      metabisulfite, metabisulphite, metaphosphate, molybdate, monochloride, monophosphate, monoxide, nacl,
      nitrate, nitrite, orthophosphate, oxide, peroxide, phosphate, phosphoric, phosphorous, polyphosphate,
      potassium nitrate, prussiate, pyrophosphate, saltpeter, selenate, selenite, silicate, silico,
      silicoaluminate, sodium nitrate, sodium phosphate, stpp, sulfate, sulfite, sulfuric, sulphate,
      sulphite, sulphiting, thiosulfate, triphosphate, tripolyphosphate`,
  },
  // Vitamins and nutrients
  {
    ...SYNTHETIC,
    phrases: `
      ascorbate, ascorbic, ascorbyl, ascorbyl palmitate, biotin, bisglycinate, carnitine, choline,
      cobalamin, coenzyme q10, creatine, cyanocobalamin, cyanocobalamine, ergocalciferol, folacin, folate,
      folic, glucuronolactone, glycinate, hcl, hydrochloride, methylcobalamin, mono nitrate,
      monohydrochloride, mononitrate, multivitamin, niacin, niacinamide, nicotinamide, nicotinic,
      pantothenate, pantothenic, phylloquinone, phytonadione, picolinate, polynicotinate, pyridoxin,
      pyridoxine, retinol, retinyl, retinyl palmitate, riboflavin, riboflavine, taurine, thiamin, thiamine,
      tocopherol, tocopheryl, vit, vit a palmitate, vit d2, vitamin, vitamin a palmitate, vitamin d2,
      vitamin e,
      b {1|2|3|5|6|7|9|12}`,
  },
  // Organic acids and their salts
  {
    ...SYNTHETIC,
    phrases: `
      acetate, acetic, adipate, adipic, benzoate, benzoic, bitartrate, citrate, citric, diacetate,
      erythorbate, erythorbic, fumarate, fumaric, gdl, glucona, gluconate, gluconic, glucono,
      gluconolactone, isoascorbate, isoascorbic, isobutyrate, lactate, lactic, lactone, malate, malic,
      potassium lactate, propionate, propionic, proprionate, sodium lactate, sorbate, sorbic, succinate,
      succinic, tannic, tartaric, tartrate`,
  },
  // Preservatives, solvents and processing aids
  {
    ...SYNTHETIC,
    phrases: `
      azodicarbonamide, benzoyl, benzyl, bha, bht, butane, butyl, butylated, butylhydroquinone,
      carboxymethyl, chlorine, chlorofluorocarbon, citral, dicarbonate, dimethicone, dimethyl,
      dimethylpolysiloxane, dioctyl, edta, ethoxyquin, ethyl, gallate, glycol, hydroquinone, hydroxyanisole,
      hydroxypropyl, hydroxytoluene, isobutane, lauric arginate, lauryl sulfate, methyl, methyl silicone,
      methylparaben, microcrystalline wax, monopropylene, paraben, paraffin, petrolatum,
      polydimethylsiloxane, polyethylene, polyoxyethylene, polysiloxane, polyvinylpyrrolidone, povidone,
      propane, propyl, propylene, propylparaben, silicone, sulfosuccinate, tbhq, triethyl`,
  },
  // Sweeteners and flavor chemicals
  {
    ...SYNTHETIC,
    phrases: `
      acesulfame, advantame, aspartame, cyclamate, ethylvanillin, glutamate, glutamic, guanylate, inosinate,
      maltol, msg, neotame, phenylalanine, ribonucleotide, saccharin, splenda, sucralose, vanillin,
      artificial {flavor|flavour|flavoring|flavouring}`,
  },
  // Colors
  {
    ...SYNTHETIC,
    phrases: `
      allura, apocarotenal, blue 1, blue 2, brilliant blue, canthaxanthin, carotenal, color, colorant,
      coloring, colour, colouring, dye, erythrosine, f d and c, fd, fdc, green 3, indigotine, lake, pigment,
      red 3, red 40, sunset yellow, tartrazine, yellow 5, yellow 6`,
  },
];
