import { medicationSchema } from '@alpha-gal/api';
import {
  compareIngredients,
  type IngredientChange,
  listIngredientNames,
  type Medication,
  type MedicationDetail,
} from '@alpha-gal/domain';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import {
  type AppThunk,
  type Cached,
  defineCollection,
  type RootState,
  storedRecordSchema,
} from '../../../store/index.ts';

export const MAX_TYPED_NAME_LENGTH = 100;
export const MAX_TYPED_NOTE_LENGTH = 300;

/** The `id` is the product's `sourceId`. */
const savedMedicationSchema = storedRecordSchema.extend({
  ...medicationSchema.shape,
  /** The ingredients as the user last saw them, against which a catalog change is reported. */
  acknowledgedNames: z.array(z.string()),
  isDelisted: z.boolean(),
});
export type SavedMedication = z.infer<typeof savedMedicationSchema>;

export const savedMedications = defineCollection({
  name: 'saved-medications',
  label: 'your saved medications',
  schema: savedMedicationSchema,
});

/** Medications that the catalog lacks. They have no ingredient list, so they are never rated. */
export const typedMedications = defineCollection({
  name: 'typed-medications',
  label: 'the medications you typed in',
  schema: storedRecordSchema.extend({
    name: z.string().min(1).max(MAX_TYPED_NAME_LENGTH),
    note: z.string().max(MAX_TYPED_NOTE_LENGTH),
  }),
});

export function saveMedication({ record, ingredientList }: Medication): AppThunk {
  return savedMedications.save({
    id: record.sourceId,
    record,
    ingredientList,
    acknowledgedNames: listIngredientNames(record),
    isDelisted: false,
  });
}

/** Stores the catalog's current copy of a saved product, and ignores any other product. */
export function updateSavedMedication({ record, ingredientList }: Medication): AppThunk {
  return changeSavedMedication(record.sourceId, { record, ingredientList, isDelisted: false });
}

/** Keeps an older offline copy from undoing an ingredient change that the saved product already has. */
export function selectNewestCopy(state: RootState, copy: Cached<MedicationDetail>): Cached<MedicationDetail> {
  const saved = savedMedications.selectById(state, copy.value.record.sourceId);
  if (!saved || copy.cachedAt === null || saved.updatedAt <= copy.cachedAt) return copy;
  const { record, ingredientList, updatedAt } = saved;
  return isEqual(ingredientList, copy.value.ingredientList)
    ? copy
    : { value: { record, ingredientList, equivalentProducts: [] }, cachedAt: updatedAt };
}

export function markSavedMedicationDelisted(id: string): AppThunk {
  return changeSavedMedication(id, { isDelisted: true });
}

export function acknowledgeIngredientChange({ id, record }: SavedMedication): AppThunk {
  return changeSavedMedication(id, { acknowledgedNames: listIngredientNames(record) });
}

export function getIngredientChange({ acknowledgedNames, record }: SavedMedication): IngredientChange | null {
  return compareIngredients(acknowledgedNames, listIngredientNames(record));
}

function changeSavedMedication(id: string, changes: Partial<SavedMedication>): AppThunk {
  return (dispatch, getState) => {
    const saved = savedMedications.selectById(getState(), id);
    if (saved) dispatch(savedMedications.save({ ...saved, ...changes }));
  };
}
