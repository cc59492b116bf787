import path from 'node:path';

import { restaurantRecordSchema } from '@alpha-gal/api';
import type { RestaurantRecord } from '@alpha-gal/domain';
import { sql } from 'kysely';
import yauzl from 'yauzl';
import { z } from 'zod';

import type { Database } from '../../database/connection.ts';
import { fetchResource } from '../download/fetch-resource.ts';
import { openCatalogFile } from '../open-catalog-file.ts';
import { replaceSource } from '../replace-source.ts';
import type { CatalogDownload, Importer, ImportReporter, ReadResult } from '../types.ts';
import { validateRecord } from '../validate-record.ts';
import { type ChainDirectory, createChainDirectory, normalizeChainName } from './chain-names.ts';
import { type Place, readPlaces } from './read-places.ts';
import { createRestaurantTarget, getRestaurantId, rebuildChainSummaries } from './write-dining.ts';

const SOURCE = 'alltheplaces';
const ARCHIVE_NAME = 'alltheplaces.zip';
const LATEST_RUN_URL = 'https://data.alltheplaces.xyz/runs/latest.json';
/** About 100 m. */
const DUPLICATE_DISTANCE_DEGREES = 0.001;

export async function findAllThePlacesDownload(): Promise<CatalogDownload> {
  const response = await fetchResource(LATEST_RUN_URL);
  const run = z.object({ output_url: z.url({ protocol: /^https$/ }) }).parse(await response.json());
  return { url: run.output_url, fileName: ARCHIVE_NAME };
}

export const allThePlacesImporter: Importer = {
  source: SOURCE,
  fileNamePattern: /^alltheplaces.*\.zip$|\.geojson(\.gz)?$/i,
  exampleFileName: ARCHIVE_NAME,
  async importFiles(database, filePaths, options) {
    const results = readRestaurants(
      filePaths,
      await createChainDirectory(database, SOURCE),
      options.reporter,
    );
    const summary = await replaceSource(database, createRestaurantTarget(database, SOURCE), results, options);
    await removeDuplicateLocations(database);
    await rebuildChainSummaries(database);
    return summary;
  },
};

async function* readRestaurants(
  filePaths: string[],
  directory: ChainDirectory,
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<RestaurantRecord>> {
  const seenIds = new Set<string>();
  for (const filePath of filePaths) {
    const places = /\.zip$/i.test(filePath)
      ? readArchive(filePath, directory, reporter)
      : readPlaces(openCatalogFile(filePath, reporter), path.basename(filePath));
    for await (const place of places) {
      if ('rejectionCause' in place) {
        yield place;
        continue;
      }
      const { brand, ...location } = place.record;
      const chainKey = normalizeChainName(brand) && (await directory.findOrAddChain(brand)).chainKey;
      const result = validateRecord({ ...location, chainKey }, restaurantRecordSchema, place.location);
      if ('record' in result) {
        // Two spiders can cover one place, which is no fault of the file.
        if (seenIds.has(getRestaurantId(result.record))) continue;
        seenIds.add(getRestaurantId(result.record));
      }
      yield result;
    }
  }
}

/** The archive holds every kind of business, so only the spiders and brands of known chains are read. */
async function* readArchive(
  filePath: string,
  directory: ChainDirectory,
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<Place>> {
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    reporter.reportProgress(path.basename(filePath), archive.entriesRead / archive.entryCount);
    const spiderName = normalizeChainName(path.basename(entry.fileName));
    const isChainSpider =
      entry.fileName.endsWith('.geojson') &&
      entry.uncompressedSize > 0 &&
      directory.normalizedNames.some((name) => spiderName.startsWith(name));
    if (!isChainSpider) continue;

    for await (const result of readPlaces(await archive.openReadStreamPromise(entry), entry.fileName)) {
      if ('rejectionCause' in result || directory.findChain(result.record.brand)) yield result;
    }
  }
}

/** A location that another source already lists keeps that source's id, and so its reviews. */
async function removeDuplicateLocations(database: Database): Promise<void> {
  await sql`
    delete from restaurants as place
    where source = ${SOURCE} and exists (
      select from restaurants as other
      where other.chain_key = place.chain_key and other.source <> ${SOURCE}
        and other.lat between place.lat - ${DUPLICATE_DISTANCE_DEGREES} and place.lat + ${DUPLICATE_DISTANCE_DEGREES}
        and abs(other.lng - place.lng) < ${DUPLICATE_DISTANCE_DEGREES}
      offset 0 -- Keeps the subquery an index probe; a hash join would compare all pairs of a chain.
    )
  `.execute(database);
}
