export type Source = { title: string; url: string };

export const SOURCES = {
  cdc: {
    title: 'CDC',
    url: 'https://cdc.gov/alpha-gal-syndrome/products-that-contain-alpha-gal/index.html',
  },
  commins: { title: 'Commins 2020', url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8344025' },
  patientGuide: {
    title: 'Alpha-gal Information, a patient site',
    url: 'https://alphagalinformation.org/what-is-ags/',
  },
  crossContactGuide: {
    title: 'Alpha-gal Information, a patient site',
    url: 'https://alphagalinformation.org/cross-contamination/',
  },
  ingredientGuide: {
    title: 'Vegetarian Resource Group, guide to food ingredients',
    url: 'https://www.vrg.org/ingredients/',
  },
  vitaminDRegulation: {
    title: 'US regulation on vitamin D, 21 CFR 184.1950',
    url: 'https://web.archive.org/web/20071225112219/http://www.accessdata.fda.gov/scripts/cdrh/cfdocs/cfcfr/CFRSearch.cfm?fr=184.1950',
  },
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
  cdcAdditives: { title: 'CDC', url: 'https://www.cdc.gov/ticks/alpha-gal/products.html' },
  cdcFactSheet: { title: 'CDC fact sheet', url: 'https://stacks.cdc.gov/view/cdc/131347' },
  antivenomStudy: {
    title: 'Study of reactions to antivenom',
    url: 'https://www.em-consulte.com/article/1755981/complements/prevalence-of-adverse-drug-reactions-comparing-cro',
  },
  amphadaseLabel: {
    title: 'Amphadase label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=8396ea96-7cb5-4e26-87a4-90bca9c3c6dd',
  },
  defitelioLabel: {
    title: 'Defitelio label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=2c3db989-d7ad-41ed-9ebf-698dcf6c24ec',
  },
  ruconestLabel: {
    title: 'Ruconest label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=66d3fecb-32a4-7781-e053-2a91aa0a83ca',
  },
  cortrophinLabel: {
    title: 'Cortrophin Gel label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=f27544ee-a0e2-4d84-b193-1c9efdf9e34c',
  },
  armourThyroidLabel: {
    title: 'Armour Thyroid label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=56b41079-60db-4256-9695-202b3a65d13d',
  },
  premarinLabel: {
    title: 'Premarin label',
    url: 'https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=258e1602-a3cf-4ccc-ca80-73dbbfb812ff',
  },
} as const satisfies Record<string, Source>;

export type SourceKey = keyof typeof SOURCES;
