import type { WordClass } from './types.ts';

export const MODIFIER_CLASSES: WordClass[] = [
  {
    role: 'generic',
    phrases: `oil, powder, extract, extractive, juice, concentrate, puree, paste, solid, blend, mix, acid, wax, piece, flake, chip, leaf, leaves, root, peel, kernel, meal, emulsifier
      stabilizer, thickener, agent, leavening, conditioner, solution`,
  },
  {
    role: 'modifier',
    phrases: `a, an, the, of, from, to, for, as, by, b, c, d, e, organic, natural, artificial, dried, dry, whole, pure, raw, fresh, roasted, cooked, ground, sea, red, yellow, blue, green, black
      white, brown, high, low, reduced, enriched, bleached, unbleached, modified, food, filtered, distilled, dehydrated, hydrogenated, partially, malted, sweet, extra, virgin, cultured
      pasteurized, nonfat, non fat, low fat, fat free, lowfat, skim, non, made, processed, cup, tsp, tbsp, free range, vegetarian fed, added
      cured, cure, uncured, rubbed, injected, basted, marinated, brined, coated with, prepared with, smoked with, seasoned with`,
  },
  {
    role: 'note',
    phrases: 'preservative, freshness, sifted, chopped, diced, sliced, minced, melted, to taste',
  },
];
