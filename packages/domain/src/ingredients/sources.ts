export type Source = { title: string; url: string };

export const SOURCES = {
  cdc: {
    title: 'CDC',
    url: 'https://cdc.gov/alpha-gal-syndrome/products-that-contain-alpha-gal/index.html',
  },
  commins: { title: 'Commins 2020', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8344025' },
  comminsIngredients: {
    title: 'Commins 2020, table 2',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8344025/table/T2',
  },
  comminsAdvice: {
    title: 'Commins 2020, table 3',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8344025/table/T3',
  },
  vaccineStudy: { title: 'Study of gelatin in vaccines', url: 'https://doi.org/10.1159/000514263' },
  heparinStudy: {
    title: 'Study of heparin in heart surgery',
    url: 'https://doi.org/10.1016/j.athoracsur.2020.07.050',
  },
  ustekinumabReport: {
    title: 'Ustekinumab case series',
    url: 'https://doi.org/10.1002/jgh3.70374',
  },
  enzymeStudy: {
    title: 'Report on pancreatic enzymes',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7217730',
  },
  perioperativeReview: {
    title: 'Review of surgical products',
    url: 'https://www.pubmed.gov/38425598/',
  },
} as const satisfies Record<string, Source>;

export type SourceKey = keyof typeof SOURCES;
