import type { WordClass } from './types.ts';

const MICROBE = { role: 'ingredient', key: 'microbial' } as const;

export const MICROBE_CLASSES: WordClass[] = [
  // Fungi
  {
    ...MICROBE,
    qualifiers: ['plant'],
    phrases: `yeast, torula, mushroom, fungus, fungi, bolete, boletus, cepe, chaga, champignon, chanterelle, cordyceps, cremini, crimini, enoki, lions mane, maitake, morel,
      oyster mushroom, porcini, portabella, portabello, portobello, reishi, shiitake, shitake, woodear, black trumpet, king trumpet, auricularia, cantharellus cibarius, agaricus bisporus, shimeji, turkey tail, chicken of the woods, wood ear, black truffle, white truffle, summer truffle, truffle oil,
      mycoprotein, koji, leghemoglobin`,
  },
  // Cultures
  {
    ...MICROBE,
    phrases: `culture, bacteria, bacterium, probiotic, acidophilus, animalis, aspergillus, bacillus, bifidobacteria, bifidobacterium, bifido, bifidum, bifidus, bulgaricus,
      candidum, casei, cerevisiae, coagulans, cremoris, delbrueckii, lactis, lactobacillus, lactobacilli, lactococcus, leuconostoc, longum, oligosporus, oryzae,
      paracasei, penicillium, plantarum, reuteri, rhamnosus, rhizopus, roqueforti, saccharomyces, streptococcus, subtilis, salivarius, fermentum, helveticus, brevis, breve, infantis, lactobacillus gasseri, pediococcus, acetobacter, brettanomyces, boulardii, geotrichum, propionibacterium, diacetylactis, sojae, scoby, freudenreichii, shermanii, marxianus, kluyveromyces, thermophilus, mother of vinegar`,
  },
  // Products of fermentation, and enzymes that food makers obtain only from microbes or plants
  {
    ...MICROBE,
    phrases: `xanthan, xantham, gellan, curdlan, pullulan, natamycin, nisin, amylase, glucoamylase, cellulase, glucanase, hemicellulase, invertase, lactase, pectinase,
      phytase, xylanase, glucose oxidase, lactase enzyme`,
  },
];
