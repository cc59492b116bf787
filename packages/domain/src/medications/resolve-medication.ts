import type { Exposure, IngredientCompleteness, IngredientList } from '../ingredients/types.ts';
import { getExposure } from './exposure.ts';
import type { MedicationRecord } from './types.ts';
import { EXCIPIENT_NAMES } from './vocabulary/excipients.ts';

const GELATIN_KEY_BY_EXPOSURE: Record<Exposure, string> = {
  swallowed: 'gelatin',
  injected: 'gelatin-injected',
  mucosal: 'gelatin-mucosal',
  skin: 'gelatin',
};

const keyByName = new Map(
  Object.entries(EXCIPIENT_NAMES).flatMap(([key, names]) => names.map((name) => [name, key])),
);

export function resolveMedication(record: MedicationRecord): IngredientList {
  const exposure = getExposure(record.route);
  const entries = [
    ...record.activeIngredientNames.map((name) => ({ name, role: 'active' as const })),
    ...record.inactiveIngredientNames.map((name) => ({ name, role: 'inactive' as const })),
  ];

  const list: IngredientList = { ingredients: [], unrecognizedNames: [], completeness: 'none' };
  for (const entry of entries) {
    const key = keyByName.get(entry.name.toLowerCase());
    if (key === undefined) list.unrecognizedNames.push(entry);
    else
      list.ingredients.push({
        ...entry,
        key: key === 'gelatin' ? GELATIN_KEY_BY_EXPOSURE[exposure] : key,
        exposure,
      });
  }
  return { ...list, completeness: getCompleteness(record, list) };
}

function getCompleteness(record: MedicationRecord, list: IngredientList): IngredientCompleteness {
  if (record.ingredientCompleteness !== 'complete') return record.ingredientCompleteness;
  const hasUnknownShell =
    /capsule/i.test(record.form ?? '') && !list.ingredients.some(({ key }) => key.startsWith('gelatin'));
  return hasUnknownShell || record.inactiveIngredientNames.length === 0 ? 'partial' : 'complete';
}
