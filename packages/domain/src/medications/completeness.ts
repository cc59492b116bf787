import type { IngredientCompleteness, ResolvedIngredient } from '../ingredients/types.ts';
import { hasNonGelatinShell } from './implied-ingredients.ts';
import type { MedicationRecord } from './types.ts';

const GUMMY_PATTERN = /\b(chewable gel|gumm(y|ies))\b/i;
const GELLING_AGENT_PATTERN = /\b(gelatin|pectin|carrageenan|agar|gellan)\b/i;
const NON_LIQUID_FORM_PATTERN =
  /tablet|lozenge|chewable|suppository|cream|ointment|paste|lotion|emulsion|gel/i;
const WATER_PATTERN = /^(purified )?(water|aqua)$/i;
const FILLER_OR_LUBRICANT_PATTERN = /sucrose|lactose|dextrose|starch|cellulose|stear/i;

/** Lowers the record's own completeness where its form shows that the list omits something. */
export function getCompleteness(
  record: MedicationRecord,
  ingredients: ResolvedIngredient[],
): IngredientCompleteness {
  // A list of completeness `none` is never rated, which would hide a trigger in a kit's name.
  if (record.ingredientCompleteness === 'none') {
    return ingredients.some(({ role }) => role === 'implied') ? 'partial' : 'none';
  }
  const isKnownIncomplete =
    record.activeIngredientNames.length === 0 ||
    record.inactiveIngredientNames.length === 0 ||
    hasUnknownShell(record, ingredients) ||
    hasUnknownGellingAgent(record) ||
    listsOnlyWater(record) ||
    listsOnlyOneAdditive(record);
  return isKnownIncomplete ? 'partial' : record.ingredientCompleteness;
}

function hasUnknownShell(record: MedicationRecord, ingredients: ResolvedIngredient[]): boolean {
  const isCapsule = /capsule/i.test(record.form ?? '') || /\bcapsules?\b/i.test(record.name);
  return (
    isCapsule && !ingredients.some(({ key }) => key.startsWith('gelatin')) && !hasNonGelatinShell(record)
  );
}

function hasUnknownGellingAgent({ name, form, inactiveIngredientNames }: MedicationRecord): boolean {
  return (
    GUMMY_PATTERN.test(`${name} ${form ?? ''}`) &&
    !inactiveIngredientNames.some((ingredientName) => GELLING_AGENT_PATTERN.test(ingredientName))
  );
}

/** Water alone makes no lozenge or cream, so the labeler entered only part of the list. */
function listsOnlyWater({ form, inactiveIngredientNames }: MedicationRecord): boolean {
  return (
    inactiveIngredientNames.every((name) => WATER_PATTERN.test(name)) &&
    NON_LIQUID_FORM_PATTERN.test(form ?? '')
  );
}

/** A tablet can be a drug and one filler or lubricant, but not a drug and only a dye, a wax or a preservative. */
function listsOnlyOneAdditive({ form, inactiveIngredientNames: names }: MedicationRecord): boolean {
  return (
    /tablet/i.test(form ?? '') &&
    names.length === 1 &&
    !names.some((name) => FILLER_OR_LUBRICANT_PATTERN.test(name))
  );
}
