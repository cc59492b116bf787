import { findIngredient, isTrigger, type MedicationRecord, resolveMedication } from '@alpha-gal/domain';
import { isSubset } from 'es-toolkit';

const SENTENCE_END_PATTERN = /\.\s/;
const PHARMACOLOGY_PATTERN = /inhibit|catalyz|biosynthesis|agonist|lowering agent|molecular weight/i;
const COMPOSITION_PATTERN =
  /contain|ingredient|excipient|compos|consist|extract|origin|\b(?:from|made|with)\b/i;
const PHRASE_SEPARATOR_PATTERN = /[,;:•·]|\b(?:and|but|or|in|with)\b/i;
/** "Contains no gelatin", "does not contain lactose", "lactose-free". */
const DENIAL_PATTERN = /\b(?:no|not contain|without|free of|free from) \p{L}+|\p{L}+[- ]free\b/giu;

/** True when `otherRecord` resolves to a trigger that `record` does not. */
export function omitsTriggerOf(record: MedicationRecord, otherRecord: MedicationRecord): boolean {
  return !isSubset(getTriggerKeys(record), getTriggerKeys(otherRecord));
}

/** True when `prose` names a trigger that the ingredient list of `record` does not. */
export function omitsTriggerInProse(record: MedicationRecord, prose: string): boolean {
  const phrases = prose
    .replaceAll(DENIAL_PATTERN, ',')
    .split(SENTENCE_END_PATTERN)
    .filter((sentence) => !isOnlyPharmacology(sentence))
    .flatMap((sentence) => sentence.split(PHRASE_SEPARATOR_PATTERN))
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
  return omitsTriggerOf(record, {
    ...record,
    inactiveIngredientNames: [...record.inactiveIngredientNames, ...phrases],
  });
}

/** "This enzyme catalyzes a step in cholesterol biosynthesis" names two triggers and no ingredient. */
function isOnlyPharmacology(sentence: string): boolean {
  return PHARMACOLOGY_PATTERN.test(sentence) && !COMPOSITION_PATTERN.test(sentence);
}

function getTriggerKeys(record: MedicationRecord): string[] {
  return resolveMedication(record)
    .ingredients.map(({ key }) => key)
    .filter((key) => {
      const ingredient = findIngredient(key);
      return ingredient !== undefined && isTrigger(ingredient);
    });
}
