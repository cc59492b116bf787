import { differenceBy, uniqBy } from 'es-toolkit';

import type { MedicationRecord } from '../medications/types.ts';
import { getSubstitution } from './substitution-key.ts';

export type IngredientChange = { addedNames: string[]; removedNames: string[] };

export type RefillOutcome =
  | 'same-product'
  | 'same-ingredients'
  | 'different-ingredients'
  /** The listed ingredients agree, but a list is incomplete. */
  | 'incomplete'
  /** Another active ingredient, strength, route or release type. */
  | 'different-medicine';

export type RefillComparison = IngredientChange & {
  outcome: RefillOutcome;
  /** False when a record lacks the strength or release type, so that the user must compare the labels. */
  isDoseCompared: boolean;
};

export function listIngredientNames(record: MedicationRecord): string[] {
  return uniqBy([...record.activeIngredientNames, ...record.inactiveIngredientNames], toComparableName);
}

/** Ignores order and letter case. Returns null when the lists name the same ingredients. */
export function compareIngredients(previousNames: string[], currentNames: string[]): IngredientChange | null {
  const addedNames = differenceBy(currentNames, previousNames, toComparableName);
  const removedNames = differenceBy(previousNames, currentNames, toComparableName);
  return addedNames.length + removedNames.length > 0 ? { addedNames, removedNames } : null;
}

export function compareRefill(saved: MedicationRecord, refill: MedicationRecord): RefillComparison {
  const change = compareIngredients(listIngredientNames(saved), listIngredientNames(refill));
  const [savedKey, refillKey] = [saved, refill].map((record) => getSubstitution(record).key);
  const isDoseCompared = savedKey !== undefined && refillKey !== undefined;

  function getOutcome(): RefillOutcome {
    const hasOtherActives =
      compareIngredients(saved.activeIngredientNames, refill.activeIngredientNames) !== null;
    if (isDoseCompared ? savedKey !== refillKey : hasOtherActives) return 'different-medicine';
    if (change) return 'different-ingredients';
    if (saved.sourceId === refill.sourceId) return 'same-product';
    return hasCompleteList(saved) && hasCompleteList(refill) ? 'same-ingredients' : 'incomplete';
  }

  return { addedNames: [], removedNames: [], ...change, outcome: getOutcome(), isDoseCompared };
}

function hasCompleteList(record: MedicationRecord): boolean {
  return record.ingredientCompleteness === 'complete' && record.inactiveIngredientNames.length > 0;
}

function toComparableName(name: string): string {
  return name.toLowerCase();
}
