import { uniq } from 'es-toolkit';

import type { IngredientList } from '../ingredients/types.ts';
import { isEmergencyProduct } from './emergency-product.ts';
import type { MedicationRecord } from './types.ts';

/**
 * Returns a key that is equal for products shown as one search result. It includes the resolved
 * keys, because a product's name can add a trigger that an otherwise equal product lacks.
 */
export function getFormulationKey(record: MedicationRecord, list: IngredientList): string {
  const { strength, form, route } = record;
  if (list.completeness !== 'complete' || !strength || !form || !route || isEmergencyProduct(record)) {
    return record.sourceId;
  }
  // Strengths are listed in the order of the active ingredients, so that order is significant.
  return JSON.stringify([
    record.activeIngredientNames,
    uniq(record.inactiveIngredientNames.map((name) => name.toLowerCase())).sort(),
    uniq(list.ingredients.map(({ key }) => key)).sort(),
    strength,
    form,
    route,
  ]).toLowerCase();
}
