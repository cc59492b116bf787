import path from 'node:path';

import { medicationRecordSchema } from '@alpha-gal/api';
import type { MedicationRecord } from '@alpha-gal/domain';
import { partition } from 'es-toolkit';

import type { Database } from '../../../database/connection.ts';
import type { ImportReporter, ReadResult } from '../../types.ts';
import { validateRecord } from '../../validate-record.ts';
import { createLabelRecords } from './create-label-records.ts';
import { applyCuratedIds } from './curated-ids.ts';
import { readLabels } from './read-labels.ts';
import { readRxnormMappings } from './rxnorm-mappings.ts';
import { createStagingTable, readStagedLabels, stageLabel } from './staged-labels.ts';

/** Yields the products of each label's newest version. `database` must be a transaction. */
export async function* readDailyMed(
  database: Database,
  filePaths: string[],
  reporter: ImportReporter,
): AsyncGenerator<ReadResult<MedicationRecord>> {
  const [mappingPaths, labelPaths] = partition(filePaths, (filePath) =>
    /^rxnorm_mappings\.(zip|txt)$/i.test(path.basename(filePath)),
  );
  if (labelPaths.length === 0)
    throw new Error('rxnorm_mappings needs the label archives in the same directory');
  const findRxcui = await readRxnormMappings(mappingPaths);

  await createStagingTable(database);
  for await (const result of readLabels(labelPaths, reporter)) {
    if ('rejectionCause' in result) {
      yield result;
      continue;
    }
    const { location, record: label } = result;
    const records = createLabelRecords(label, findRxcui(label));
    await stageLabel(database, { setId: label.setId, version: label.version, location, records });
  }

  for await (const { location, records } of readStagedLabels(database)) {
    for (const [index, record] of applyCuratedIds(records).entries()) {
      yield validateRecord(record, medicationRecordSchema, `${location} product ${index + 1}`);
    }
  }
}
