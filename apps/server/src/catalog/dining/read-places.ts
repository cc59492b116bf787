import { pipeline, type Readable } from 'node:stream';

import { findStateCode, type RestaurantRecord, toLocalDay } from '@alpha-gal/domain';
import { noop } from 'es-toolkit';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import { z } from 'zod';

import type { ReadResult } from '../types.ts';
import { validateRecord } from '../validate-record.ts';

export type Place = Omit<RestaurantRecord, 'chainKey'> & { brand: string };

const textSchema = z.coerce.string().trim().nullish();

const datasetAttributesSchema = z.object({ 'spider:collection_time': z.string() });

const featureSchema = z.object({
  geometry: z
    .union([
      z.object({ type: z.literal('Point'), coordinates: z.tuple([z.number(), z.number()], z.number()) }),
      z.object({
        type: z.string().refine((type) => type !== 'Point', 'a Point needs two numbers as coordinates'),
      }),
    ])
    .nullish(),
  properties: z.object({
    '@place_id': textSchema,
    ref: textSchema,
    brand: textSchema,
    name: textSchema,
    '@addr:street_address': textSchema,
    'addr:street_address': textSchema,
    'addr:housenumber': textSchema,
    'addr:street': textSchema,
    'addr:full': textSchema,
    'addr:city': textSchema,
    'addr:state': textSchema,
    'addr:country': textSchema,
    phone: textSchema,
    end_date: textSchema,
    opening_date: textSchema,
  }),
});

/** Reads the open US places of one All The Places FeatureCollection, one feature at a time. */
export async function* readPlaces(input: Readable, fileName: string): AsyncGenerator<ReadResult<Place>> {
  const values: AsyncIterable<{ value: unknown }> = pipeline(
    input,
    pick.withParserAsStream({ filter: /^(dataset_attributes|features\.\d+)$/ }),
    streamValues.asStream(),
    noop,
  );
  let sourceDate = toLocalDay(new Date());
  let featureNumber = 0;
  try {
    for await (const { value } of values) {
      if (isDatasetAttributes(value)) {
        if (featureNumber > 0)
          throw new Error('dataset_attributes must precede features, which take its date');
        sourceDate =
          datasetAttributesSchema.safeParse(value).data?.['spider:collection_time'].slice(0, 10) ??
          sourceDate;
        continue;
      }
      featureNumber += 1;
      const result = validateRecord(value, featureSchema, `${fileName} feature ${featureNumber}`);
      if ('rejectionCause' in result) {
        yield result;
        continue;
      }
      const place = toPlace(result.record, sourceDate);
      if (place) yield { location: result.location, record: place };
    }
  } catch (error) {
    throw new Error(`${fileName} is corrupt or truncated after feature ${featureNumber}`, { cause: error });
  }
}

function isDatasetAttributes(value: unknown): boolean {
  return typeof value === 'object' && value !== null && '@spider' in value;
}

/** Returns undefined for a place that is closed, unopened, abroad, unnamed or without a point. */
function toPlace(
  { geometry, properties }: z.infer<typeof featureSchema>,
  sourceDate: string,
): Place | undefined {
  const brand = properties.brand || properties.name;
  const state = findStateCode(properties['addr:state'] ?? '');
  const country = properties['addr:country'];
  const isDomestic = country ? country.toUpperCase() === 'US' : state !== undefined;
  const isOpen = !properties.end_date && (properties.opening_date ?? '') <= sourceDate;
  if (!brand || !isDomestic || !isOpen || !geometry || !('coordinates' in geometry)) return undefined;

  const [lng, lat] = geometry.coordinates;
  const street = [properties['addr:housenumber'], properties['addr:street']].filter(Boolean).join(' ');
  return {
    brand,
    lat,
    lng,
    // The feature's own id is random when the spider has no `ref`.
    sourceId: properties['@place_id'] || properties.ref || undefined,
    phone: properties.phone?.split(';')[0] || undefined,
    address:
      properties['@addr:street_address'] ||
      properties['addr:street_address'] ||
      street ||
      properties['addr:full'] ||
      null,
    city: properties['addr:city'] || null,
    state: state ?? null,
    sourceDate,
  };
}
