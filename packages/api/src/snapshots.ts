import { z } from 'zod';

/** Raise it with every change to the tables below or to the meaning of their values. */
export const SNAPSHOT_FORMAT_VERSION = 1;

export const snapshotChecksumSchema = z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 digest');

/** Read before the manifest, whose other fields a later format may change. */
export const snapshotFormatSchema = z.object({ formatVersion: z.int() });

export const snapshotManifestSchema = snapshotFormatSchema.extend({
  /** The SHA-256 digest of the uncompressed file, which also identifies the snapshot. */
  checksum: snapshotChecksumSchema,
  builtAt: z.iso.datetime(),
  downloadBytes: z.int(),
  fileBytes: z.int(),
  medicationCount: z.int(),
  restaurantCount: z.int(),
  dishCount: z.int(),
});
export type SnapshotManifest = z.infer<typeof snapshotManifestSchema>;

/** Coordinates are stored as 4-byte integers, in units of about 1 cm. */
export const SNAPSHOT_UNITS_PER_DEGREE = 10_000_000;

/**
 * The tables of a snapshot. A column that ends in `_ref` or `_refs` holds numbers of `shared_values`.
 * There is no secondary index, since the phone builds those faster than it would download them.
 */
export const SNAPSHOT_TABLES_SQL = `
  create table shared_values (number integer primary key, json text not null);

  create table compositions (
    number integer primary key,
    active_refs text not null,
    inactive_refs text not null,
    -- Null when the resolved entries are the active ones and then the inactive ones, as they usually are.
    other_resolved_refs text,
    resolved_refs text as (coalesce(other_resolved_refs, replace(active_refs || inactive_refs, '][', ','))),
    unrecognized_refs text not null,
    completeness text not null,
    unii_refs text
  );

  create table products (
    number integer primary key,
    -- The id of a label is usually a UUID that starts its products' ids. It is then stored once, as 16 bytes.
    set_uuid blob,
    source_id_suffix text not null,
    other_set_id text,
    set_id text as (
      iif(set_uuid is null, other_set_id, lower(
        hex(substr(set_uuid, 1, 4)) || '-' || hex(substr(set_uuid, 5, 2)) || '-' || hex(substr(set_uuid, 7, 2)) || '-' ||
        hex(substr(set_uuid, 9, 2)) || '-' || hex(substr(set_uuid, 11))
      ))
    ),
    source_id text as (iif(set_uuid is null, '', set_id) || source_id_suffix),
    name text not null,
    labeler text,
    strength text,
    rxcui text,
    source_date text not null,
    package_ndcs text not null,
    barcodes text not null,
    -- The codes that find the product, besides its barcodes.
    other_codes text not null,
    attributes_ref integer not null,
    assessment_ref integer not null,
    composition_number integer not null,
    formulation_number integer not null,
    labeler_count integer not null,
    substitution_number integer,
    -- True for the one product that stands for its formulation in a list of alternatives.
    is_alternative integer not null,
    -- The first labels of that formulation; null when it has one labeler.
    labels text
  );

  create table candidates (
    number integer primary key,
    product_number integer not null,
    search_name text not null,
    word_weights text not null,
    numbers text not null,
    score integer not null
  );

  create table words (
    word text primary key,
    product_count integer not null,
    score integer not null
  ) without rowid;

  create table chains (
    number integer primary key,
    chain_key text not null,
    name text not null,
    cuisine text,
    has_complete_dishes integer not null,
    location_count integer not null,
    record text not null,
    dish_groups text not null
  );

  create table menus (chain_number integer primary key, items text not null);

  create table restaurants (
    id text not null,
    chain_number integer not null,
    lat integer not null,
    lng integer not null,
    address text,
    city text,
    state text,
    phone text,
    source_date text not null,
    rating real,
    review_count integer not null
  );

  create table cities (
    id integer primary key,
    name text not null,
    search_name text not null,
    state text not null,
    lat real not null,
    lng real not null,
    population integer not null
  );
`;
