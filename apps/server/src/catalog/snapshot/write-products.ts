import type { IngredientList, MedicationRecord } from '@alpha-gal/domain';
import { chunk, difference, isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { fetchBatches } from './fetch-batches.ts';
import { createNumbering, type Numbering, type Row, type SnapshotWriter } from './snapshot-writer.ts';

const BATCH_SIZE = 250;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Returns the number of products. */
export async function writeProducts(
  database: Database,
  writer: SnapshotWriter,
  getProductNumber: Numbering,
): Promise<number> {
  const getFormulationNumber = createNumbering();
  const getSubstitutionNumber = createNumbering();
  // One labeler's products share names, codes and ingredients, so this order compresses well.
  const products = database
    .selectFrom('medications')
    .orderBy('labeler')
    .orderBy('searchName')
    .orderBy('medications.id');
  const ids = (await products.select('id').execute()).map(({ id }) => id);

  const batches = fetchBatches(chunk(ids, BATCH_SIZE), (batchIds) =>
    products
      .innerJoin('medicationSummaries', 'medicationSummaries.id', 'medications.id')
      .leftJoin('medicationAlternatives', 'medicationId', 'medications.id')
      .select(['record', 'ingredientList', 'labelerCount', 'labels'])
      // The driver parses JSON several times faster than an array.
      .select(sql<string[]>`to_json(codes)`.as('codes'))
      .select(['medications.summary', 'medications.formulationId', 'medications.substitutionId'])
      .where(sql<boolean>`medications.id = any(${batchIds})`)
      .execute(),
  );
  for await (const rows of batches) {
    for (const row of rows) {
      const { record, summary, substitutionId, labelerCount, labels } = row;
      writer.insertRow('products', {
        number: getProductNumber(record.sourceId),
        ...encodeRecord(writer, record, row.ingredientList),
        other_codes: JSON.stringify(difference(row.codes, record.barcodes)),
        assessment_ref: writer.shareValue({ isEmergency: summary.isEmergency, digest: summary.digest }),
        formulation_number: getFormulationNumber(row.formulationId),
        labeler_count: labelerCount,
        substitution_number: substitutionId === null ? null : getSubstitutionNumber(substitutionId),
        is_alternative: Number(labels !== null),
        labels: labels && labelerCount > 1 ? JSON.stringify(labels) : null,
      });
    }
  }
  return ids.length;
}

/** A field that has no column of its own goes into the shared attributes, so none is lost. */
function encodeRecord(writer: SnapshotWriter, record: MedicationRecord, list: IngredientList): Row {
  const { sourceId, setId, name, labeler, strength, rxcui, sourceDate, packageNdcs, barcodes, ...rest } =
    record;
  const { activeIngredientNames, inactiveIngredientNames, uniiByIngredientName, ...attributes } = rest;
  return {
    ...encodeIds(sourceId, setId),
    name,
    labeler,
    strength,
    rxcui,
    source_date: sourceDate,
    package_ndcs: JSON.stringify(packageNdcs),
    barcodes: JSON.stringify(barcodes),
    attributes_ref: writer.shareValue(attributes),
    composition_number: writeComposition(
      writer,
      { activeIngredientNames, inactiveIngredientNames, uniiByIngredientName },
      list,
    ),
  };
}

function encodeIds(sourceId: string, setId: string | null): Row {
  if (setId === null || !UUID_PATTERN.test(setId) || !sourceId.startsWith(setId))
    return { set_uuid: null, source_id_suffix: sourceId, other_set_id: setId };
  return {
    set_uuid: Buffer.from(setId.replaceAll('-', ''), 'hex'),
    source_id_suffix: sourceId.slice(setId.length),
    other_set_id: null,
  };
}

type IngredientNames = Pick<
  MedicationRecord,
  'activeIngredientNames' | 'inactiveIngredientNames' | 'uniiByIngredientName'
>;

/** Stores the server's resolved entries, so that the app's own vocabulary version cannot change a verdict. */
function writeComposition(
  writer: SnapshotWriter,
  { activeIngredientNames, inactiveIngredientNames, uniiByIngredientName }: IngredientNames,
  { ingredients, unrecognizedNames, completeness }: IngredientList,
): number {
  const resolvedRefs = ingredients.map(writer.shareValue);
  // A name refers to its resolved entry, so the resolved list can usually be derived from the other two.
  const shareName = (name: string): number =>
    resolvedRefs[ingredients.findIndex((entry) => entry.name === name)] ?? writer.shareValue({ name });
  const activeRefs = activeIngredientNames.map(shareName);
  const inactiveRefs = inactiveIngredientNames.map(shareName);
  const isConcatenation =
    activeRefs.length > 0 &&
    inactiveRefs.length > 0 &&
    isEqual(resolvedRefs, [...activeRefs, ...inactiveRefs]);
  return writer.insertDistinctRow('compositions', {
    active_refs: JSON.stringify(activeRefs),
    inactive_refs: JSON.stringify(inactiveRefs),
    other_resolved_refs: isConcatenation ? null : JSON.stringify(resolvedRefs),
    unrecognized_refs: JSON.stringify(unrecognizedNames.map(writer.shareValue)),
    completeness,
    unii_refs: uniiByIngredientName
      ? JSON.stringify(Object.entries(uniiByIngredientName).map(writer.shareValue))
      : null,
  });
}
