import type { WordClass } from './types.ts';

const MICROBE = { role: 'ingredient', key: 'microbial' } as const;

export const MICROBE_CLASSES: WordClass[] = [
  // Fungi
  {
    ...MICROBE,
    qualifiers: ['plant'],
    phrases: `
      agaricus bisporus, auricularia, black truffle, black trumpet, bolete, boletus, cantharellus cibarius,
      cepe, chaga, champignon, chanterelle, chicken of the woods, cordyceps, cremini, crimini, enoki, fungi,
      fungus, king trumpet, koji, leghemoglobin, lions mane, maitake, morel, mushroom, mycoprotein,
      oyster mushroom, porcini, portabella, portabello, portobello, reishi, shiitake, shimeji, shitake,
      summer truffle, torula, truffle oil, turkey tail, white truffle, wood ear, woodear, yeast`,
  },
  // Cultures
  {
    ...MICROBE,
    phrases: `
      acetobacter, acidophilus, animalis, aspergillus, bacillus, bacteria, bacterium, bifido,
      bifidobacteria, bifidobacterium, bifidum, bifidus, boulardii, brettanomyces, breve, brevis,
      bulgaricus, candidum, casei, cerevisiae, coagulans, cremoris, culture, delbrueckii, diacetylactis,
      fermentum, freudenreichii, geotrichum, helveticus, infantis, kluyveromyces, lactis, lactobacilli,
      lactobacillus, lactobacillus gasseri, lactococcus, leuconostoc, longum, marxianus, mother of vinegar,
      oligosporus, oryzae, paracasei, pediococcus, penicillium, plantarum, probiotic, propionibacterium,
      reuteri, rhamnosus, rhizopus, roqueforti, saccharomyces, salivarius, scoby, shermanii, sojae,
      streptococcus, subtilis, thermophilus`,
  },
  // Products of fermentation, and enzymes that food makers obtain only from microbes or plants
  {
    ...MICROBE,
    phrases: `
      amylase, cellulase, curdlan, gellan, glucanase, glucoamylase, glucose oxidase, hemicellulase,
      invertase, lactase, lactase enzyme, natamycin, nisin, pectinase, phytase, pullulan, xantham, xanthan,
      xylanase`,
  },
];
