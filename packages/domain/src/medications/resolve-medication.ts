import { uniqBy } from 'es-toolkit';

import type {
  Exposure,
  IngredientList,
  IngredientRole,
  ResolvedIngredient,
  UnrecognizedName,
} from '../ingredients/types.ts';
import { classifyName } from './classify-name.ts';
import { getCompleteness } from './completeness.ts';
import { getProductExposure } from './exposure.ts';
import { findImpliedIngredients } from './implied-ingredients.ts';
import type { MedicationRecord } from './types.ts';

/** Keys that replace the swallowed key, so that a food tolerance or a low level cannot clear them. */
const KEYS_BY_EXPOSURE: Partial<Record<Exposure, Record<string, string>>> = {
  injected: { gelatin: 'gelatin-injected', dairy: 'dairy-injected' },
  mucosal: { gelatin: 'gelatin-mucosal' },
};

export function resolveMedication(record: MedicationRecord): IngredientList {
  const exposure = getProductExposure(record);
  const getExposureKey = (key: string): string => KEYS_BY_EXPOSURE[exposure]?.[key] ?? key;
  const ingredients: ResolvedIngredient[] = [];
  const unrecognizedNames: UnrecognizedName[] = [];

  for (const entry of listEntries(record)) {
    const { keys, isRecognized } = classifyName(entry.name);
    for (const key of keys) ingredients.push({ ...entry, key: getExposureKey(key), exposure });
    if (!isRecognized) unrecognizedNames.push(entry);
  }
  for (const implied of findImpliedIngredients(record)) {
    const key = getExposureKey(implied.key);
    const isListed = ingredients.some((ingredient) => ingredient.key === key);
    if (!isListed) ingredients.push({ name: implied.name, role: 'implied', key, exposure });
  }
  return { ingredients, unrecognizedNames, completeness: getCompleteness(record, ingredients) };
}

function listEntries(record: MedicationRecord): { name: string; role: IngredientRole }[] {
  const entries = [
    ...record.activeIngredientNames.map((name) => ({ name, role: 'active' as const })),
    ...record.inactiveIngredientNames.map((name) => ({ name, role: 'inactive' as const })),
  ];
  return uniqBy(entries, ({ name }) => name.trim().toLowerCase());
}
