export type CatalogTables = {
  /** For each catalog section, the version of the curated records and rules that it was built with. */
  catalogVersions: { name: string; version: string };
};
