import type { IngredientList, MedicationRecord } from '@alpha-gal/domain';
import { chunk, difference } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection.ts';
import { fetchBatches } from './fetch-batches.ts';
import { createNumbering, type Numbering, type Row, type SnapshotWriter } from './snapshot-writer.ts';

const BATCH_SIZE = 250;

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
      .innerJoin('medicationFormulations as formulation', 'formulation.id', 'formulationId')
      .select(['record', 'ingredientList', 'codes', 'formulationId', 'labelerCount', 'labels'])
      .select(['medications.summary', 'medications.substitutionId'])
      .select(
        sql<boolean>`formulation.substitution_id is not null and formulation.summary ->> 'sourceId' = medications.id`.as(
          'isAlternative',
        ),
      )
      .where(sql<boolean>`medications.id = any(${batchIds})`)
      .execute(),
  );
  for await (const rows of batches) {
    for (const { record, summary, substitutionId, labelerCount, isAlternative, ...row } of rows) {
      writer.insertRow('products', {
        number: getProductNumber(record.sourceId),
        ...encodeRecord(writer, record, row.ingredientList),
        other_codes: JSON.stringify(difference(row.codes, record.barcodes)),
        assessment_ref: writer.shareValue({ isEmergency: summary.isEmergency, digest: summary.digest }),
        formulation_number: getFormulationNumber(row.formulationId),
        labeler_count: labelerCount,
        substitution_number: substitutionId === null ? null : getSubstitutionNumber(substitutionId),
        is_alternative: Number(isAlternative),
        labels: isAlternative && labelerCount > 1 ? JSON.stringify(row.labels) : null,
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
  const isSetIdPrefix = setId !== null && sourceId.startsWith(setId);
  return {
    source_id: sourceId,
    set_id_length: isSetIdPrefix ? setId.length : null,
    other_set_id: isSetIdPrefix ? null : setId,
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
  // A name refers to its resolved entry, so the lists repeat each other and compress to about one.
  const shareName = (name: string): number =>
    resolvedRefs[ingredients.findIndex((entry) => entry.name === name)] ?? writer.shareValue({ name });
  return writer.insertDistinctRow('compositions', {
    active_refs: JSON.stringify(activeIngredientNames.map(shareName)),
    inactive_refs: JSON.stringify(inactiveIngredientNames.map(shareName)),
    resolved_refs: JSON.stringify(resolvedRefs),
    unrecognized_refs: JSON.stringify(unrecognizedNames.map(writer.shareValue)),
    completeness,
    unii_refs: uniiByIngredientName
      ? JSON.stringify(Object.entries(uniiByIngredientName).map(writer.shareValue))
      : null,
  });
}
