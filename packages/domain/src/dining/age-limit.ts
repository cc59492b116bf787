import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import type { IngredientList } from '../ingredients/types.ts';
import { toLocalDay } from '../text/local-day.ts';
import type { DatedIngredientList } from './types.ts';

const MAX_AGE_MONTHS = 24;

/** The last day on which a source of `sourceDate` can support a safe verdict. */
export function getLastValidDay(sourceDate: string): string {
  return toLocalDay(addMonths(parseISO(sourceDate), MAX_AGE_MONTHS));
}

export function isSourceOutdated(sourceDate: string, currentDate: Date): boolean {
  return getLastValidDay(sourceDate) < toLocalDay(currentDate);
}

/** Applied on every read, so that stored and cached lists expire without being resolved again. */
export function applyAgeLimit(
  { ingredientList, completeUntil }: DatedIngredientList,
  currentDay: string,
): IngredientList {
  const isExpired = completeUntil !== null && completeUntil < currentDay;
  return isExpired ? { ...ingredientList, completeness: 'partial' } : ingredientList;
}
