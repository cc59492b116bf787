import type { Database } from '../database/connection.ts';

/** The `source` of rows from `packages/catalog`. An import never overwrites them. */
export const CURATED_SOURCE = 'curated';

export type ImportSummary = { importedCount: number; rejectedCount: number; removedCount: number };

export type ImportReporter = {
  reportProgress(fileName: string, completedFraction: number): void;
  /** `location` names the file and the line or entry. */
  reportRejection(location: string, cause: string): void;
  reportSummary(source: string, summary: ImportSummary): void;
};

export type ImportOptions = {
  reporter: ImportReporter;
  /** Accepts an import that removes more than half of its source's records. */
  allowsRemovals: boolean;
};

/** What a reader yields for each record of a file. */
export type ReadResult<CatalogRecord> = { location: string } & (
  { record: CatalogRecord } | { rejectionCause: string }
);

/** Imports the files of one source. */
export type Importer = {
  source: string;
  fileNamePattern: RegExp;
  /** An example of a matching name, for the error that no file matches. */
  exampleFileName: string;
  /** Runs in the transaction `database`, so a thrown error leaves the previous catalog whole. */
  importFiles(database: Database, filePaths: string[], options: ImportOptions): Promise<ImportSummary>;
};

/** An official file that `catalog:download` saves under `fileName`, where an importer finds it. */
export type CatalogDownload = { url: string; fileName: string };

/** A part of the catalog with its own tables, such as medications. */
export type CatalogSection = {
  name: string;
  /** In the order in which they run. */
  importers: Importer[];
  /** May read a publisher's index page to find the current files. */
  listDownloads(): Promise<CatalogDownload[]>;
  /** Changes whenever `refresh` would produce different rows. */
  getVersion(): Promise<string>;
  /** Loads the curated records and resolves the stored ones again, in the transaction `database`. */
  refresh(database: Database): Promise<void>;
};
