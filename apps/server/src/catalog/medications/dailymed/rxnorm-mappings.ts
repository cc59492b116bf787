import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline, type Readable } from 'node:stream';

import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import yauzl from 'yauzl';

import type { SplLabel } from './parse-spl-label.ts';
import { checkSize } from './zip-entries.ts';

const MAX_MAPPINGS_MEGABYTES = 500;
const REQUIRED_COLUMN_NAMES = ['SETID', 'SPL_VERSION', 'RXCUI'];

type MappingRow = { SETID: string; SPL_VERSION: string; RXCUI: string };

export type RxcuiLookup = (label: SplLabel) => string | null;

/** The lookup returns null for a label version that maps to no RxNorm concept, or to several. */
export async function readRxnormMappings(filePaths: string[]): Promise<RxcuiLookup> {
  const rxcuiByVersion = new Map<string, string | null>();
  for (const filePath of filePaths) {
    try {
      for await (const { SETID, SPL_VERSION, RXCUI } of parseRows(await openMappings(filePath))) {
        const key = `${SETID.toLowerCase()} ${SPL_VERSION}`;
        const isAmbiguous = rxcuiByVersion.has(key) && rxcuiByVersion.get(key) !== RXCUI;
        rxcuiByVersion.set(key, isAmbiguous ? null : RXCUI);
      }
    } catch (error) {
      throw new Error(`${path.basename(filePath)} cannot be read`, { cause: error });
    }
  }
  return ({ setId, version }) => rxcuiByVersion.get(`${setId} ${version}`) ?? null;
}

async function openMappings(filePath: string): Promise<Readable> {
  if (!/\.zip$/i.test(filePath)) return createReadStream(filePath);
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    if (path.basename(entry.fileName) !== 'rxnorm_mappings.txt') continue;
    checkSize(entry.uncompressedSize, MAX_MAPPINGS_MEGABYTES);
    return await archive.openReadStreamPromise(entry);
  }
  throw new Error('the archive has no rxnorm_mappings.txt');
}

function parseRows(input: Readable): AsyncIterable<MappingRow> {
  const parser = parse<MappingRow>({
    delimiter: '|',
    quote: false,
    bom: true,
    trim: true,
    skipEmptyLines: true,
    // A drug name, in a later column, can hold the delimiter.
    relaxColumnCountMore: true,
    columns: parseHeader,
    onRecord: checkRow,
  });
  return pipeline(input, parser, noop);
}

function checkRow(row: MappingRow, { lines }: { lines: number }): MappingRow {
  for (const name of ['SPL_VERSION', 'RXCUI'] as const) {
    if (!/^\d+$/.test(row[name]))
      throw new Error(`line ${lines}: ${name} must be a whole number, received ${JSON.stringify(row[name])}`);
  }
  return row;
}

function parseHeader(header: string[]): string[] {
  const columnNames = header.map((name) => name.toUpperCase());
  if (!REQUIRED_COLUMN_NAMES.every((name) => columnNames.includes(name))) {
    throw new Error(`line 1 must name the columns ${REQUIRED_COLUMN_NAMES.join('|')}`);
  }
  return columnNames;
}
