import type { Source } from '../ingredients/sources.ts';

export type Brand = { phrase: string; ingredientKeys: string[]; source: Source };

const MCDONALDS: Source = {
  title: 'McDonald’s ingredient statements, June 2026',
  url: 'https://www.mcdonalds.com/us/en-us/about-our-food/nutrition-calculator.html',
};

function citeUsda(fdcId: number): Source {
  return { title: `USDA FoodData Central, record ${fdcId}`, url: 'https://fdc.nal.usda.gov' };
}

/** A brand matches only as its whole phrase, so no phrase may be a common word. */
export const BRANDS: Brand[] = [
  { phrase: 'Big Mac', ingredientKeys: ['beef', 'dairy'], source: MCDONALDS },
  { phrase: 'Quarter Pounder', ingredientKeys: ['beef'], source: MCDONALDS },
  { phrase: 'McDouble', ingredientKeys: ['beef', 'dairy'], source: MCDONALDS },
  { phrase: 'McFlurry', ingredientKeys: ['dairy'], source: MCDONALDS },
  { phrase: 'Doritos', ingredientKeys: ['dairy'], source: citeUsda(2523103) },
  { phrase: 'Hidden Valley', ingredientKeys: ['dairy'], source: citeUsda(1297739) },
  { phrase: 'Jell-O', ingredientKeys: ['gelatin'], source: citeUsda(1435626) },
  { phrase: 'Kit Kat', ingredientKeys: ['dairy'], source: citeUsda(2632417) },
  { phrase: 'M&M’s', ingredientKeys: ['dairy'], source: citeUsda(1303486) },
  { phrase: 'M&M', ingredientKeys: ['dairy'], source: citeUsda(1303486) },
  { phrase: 'Reese’s', ingredientKeys: ['dairy'], source: citeUsda(1726811) },
  { phrase: 'Rice Krispies Treat', ingredientKeys: ['gelatin', 'dairy'], source: citeUsda(1663675) },
  { phrase: 'Rice Krispies Treats', ingredientKeys: ['gelatin', 'dairy'], source: citeUsda(1663675) },
  { phrase: 'Snickers', ingredientKeys: ['dairy'], source: citeUsda(1411632) },
  { phrase: 'Velveeta', ingredientKeys: ['dairy'], source: citeUsda(1300827) },
  {
    phrase: 'Spam',
    ingredientKeys: ['pork'],
    source: {
      title: 'Dunkin’ ingredient statements, June 2026',
      url: 'https://www.dunkindonuts.com/en/menu/nutrition',
    },
  },
];
