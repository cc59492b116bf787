import { CURATED_MEDICATIONS } from '@alpha-gal/catalog';
import type { MedicationRecord } from '@alpha-gal/domain';
import { isEqual, uniq } from 'es-toolkit';

import { omitsTriggerOf } from './omitted-triggers.ts';

const curatedRecordsBySetId = Map.groupBy(CURATED_MEDICATIONS, ({ setId }) => setId);

/**
 * Gives each product that is also curated the curated id, so that users see it once. A curated
 * record that looks safer than the label is outdated, and must not hide the label's product.
 */
export function applyCuratedIds(labelRecords: MedicationRecord[]): MedicationRecord[] {
  return labelRecords.map((record) => {
    const curatedRecord = curatedRecordsBySetId
      .get(record.setId)
      ?.find((other) => isSameProduct(record, other));
    const isNdcRepeated = labelRecords.some((other) => other !== record && isSameProduct(record, other));
    if (!curatedRecord || isNdcRepeated) return record;
    if (!looksSafer(curatedRecord, record)) return { ...record, sourceId: curatedRecord.sourceId };
    console.warn(
      `The curated record ${curatedRecord.sourceId} is outdated; compare it with ${record.sourceId}`,
    );
    return record;
  });
}

function isSameProduct(record: MedicationRecord, otherRecord: MedicationRecord): boolean {
  return record.packageNdcs.length > 0 && isEqual(getProductNdcs(record), getProductNdcs(otherRecord));
}

function getProductNdcs({ packageNdcs }: MedicationRecord): string[] {
  return uniq(packageNdcs.map((ndc) => ndc.slice(0, ndc.lastIndexOf('-'))));
}

function looksSafer(curatedRecord: MedicationRecord, labelRecord: MedicationRecord): boolean {
  return (
    omitsTriggerOf(curatedRecord, labelRecord) ||
    (curatedRecord.ingredientCompleteness === 'complete' && labelRecord.ingredientCompleteness !== 'complete')
  );
}
