import type { WordClass } from './types.ts';

export const ADDITIVE_CLASSES: WordClass[] = [
  {
    role: 'ingredient',
    key: 'mineral',
    phrases: `water, ice, salt, brine, mineral, sodium, disodium, monosodium, potassium, dipotassium, calcium, monocalcium, dicalcium, tricalcium, magnesium, ammonium, aluminum
      iron, ferrous, ferric, zinc, titanium, silicon, dioxide, oxide, chloride, carbonate, bicarbonate, phosphate, pyrophosphate, sulfate, sulfite, sulphite, bisulfite
      metabisulfite, sulfur dioxide, sulphur dioxide, baking soda, baking powder, alkali, nitrite, sodium nitrite, sodium nitrate, potassium nitrate, curing salt`,
  },
  {
    role: 'ingredient',
    key: 'synthetic',
    phrases: `vitamin, niacin, riboflavin, thiamin, thiamine, mononitrate, folic, ascorbic, citric, lactic, malic, sorbic, phosphoric, citrate, benzoate, sorbate, lactate, propionate
      glutamate, inosinate, guanylate, tocopherol, edta, bht, bha, tbhq, sucralose, aspartame, acesulfame, sorbitol, vanillin, artificial flavor, artificial flavoring
      color, colour, coloring, fd and c, red 40, red 3, yellow 5, yellow 6, blue 1, blue 2`,
  },
  {
    role: 'ingredient',
    key: 'plant',
    phrases: 'cultured celery, celery powder, celery juice powder, celery extract',
  },
];
