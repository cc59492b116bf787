import type { IngredientList } from '../ingredients/types.ts';
import { isEmergencyProduct } from '../medications/emergency-product.ts';
import type { MedicationRecord } from '../medications/types.ts';
import { rateIngredients } from '../rating/rate-ingredients.ts';
import type { Rating, SensitivityProfile } from '../rating/types.ts';
import { createDigest, type IngredientDigest, rateDigest } from './ingredient-digest.ts';

/** What a list needs in order to show, filter and rate a product. */
export type MedicationSummary = Pick<
  MedicationRecord,
  'sourceId' | 'name' | 'labeler' | 'form' | 'strength'
> & {
  productNdc: string | null;
  isEmergency: boolean;
  digest: IngredientDigest;
};

/** One product that stands for all products with its ingredient list. */
export type FormulationSummary = MedicationSummary & { labelerCount: number };

export type Alternative = FormulationSummary & {
  /** One product of each of the formulation's first labelers. */
  labels: Pick<MedicationSummary, 'labeler' | 'productNdc'>[];
};

/** An emergency product has no rating, so that no warning can delay its use. */
export type Rated<Summary> = { summary: Summary; rating: Rating | null };

export function createSummary(record: MedicationRecord, list: IngredientList): MedicationSummary {
  const { sourceId, name, labeler, form, strength } = record;
  return {
    sourceId,
    name,
    labeler,
    form,
    strength,
    productNdc: getProductNdc(record),
    isEmergency: isEmergencyProduct(record),
    digest: createDigest(list),
  };
}

/** Returns the labeler and product segments of the NDC, or null when the packages do not share them. */
export function getProductNdc({ packageNdcs }: Pick<MedicationRecord, 'packageNdcs'>): string | null {
  const productNdc = packageNdcs[0]?.replace(/-\w+$/, '');
  return productNdc && packageNdcs.every((ndc) => ndc.startsWith(`${productNdc}-`)) ? productNdc : null;
}

export function rateMedication(
  { record, ingredientList }: { record: MedicationRecord; ingredientList: IngredientList },
  profile: SensitivityProfile,
): Rated<MedicationSummary> {
  const summary = createSummary(record, ingredientList);
  return { summary, rating: summary.isEmergency ? null : rateIngredients(ingredientList, profile) };
}

export function rateSummary<Summary extends MedicationSummary>(
  summary: Summary,
  profile: SensitivityProfile,
): Rated<Summary> {
  return { summary, rating: summary.isEmergency ? null : rateDigest(summary.digest, profile) };
}
