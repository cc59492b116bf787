import { isHarmlessKey } from '../ingredients/reference.ts';
import { matchTerms } from './match-terms.ts';
import type { MedicationRecord } from './types.ts';
import { getProductTermIndex } from './vocabulary/term-index.ts';
import { splitName } from './vocabulary/term-list.ts';

type ImpliedIngredient = { name: string; key: string };

const FREE_FROM_PATTERN = /\b(?:no|non|without)[ -]\w+|\b\w+[ -]free\b/gi;
const ANTIBODY_NAME_PATTERN = /[iu]mab$/;
const GELATIN_SHELL_NAME_PATTERN = /\b(soft ?-?gels?|gel ?-?(caps?|tabs?)|liqui(d)? ?-?(gels?|caps?))\b/i;
const SOLID_DOSE_FORM_PATTERN = /capsule|tablet|pill|kit|insert/i;
const NON_GELATIN_SHELL_PATTERN =
  /\b(hypromellose|hpmc|pullulan|vegan|vegetable|vegetarian|veggie) (capsule|softgel)|\b(fish|marine) gelatin|gelatin\W+(type \w\W+)?(fish|marine)/i;

/** Returns the triggers that the product's name, form or combination of active ingredients establishes. */
export function findImpliedIngredients(record: MedicationRecord): ImpliedIngredient[] {
  const implied: ImpliedIngredient[] = [];
  if (hasThyroidHormonePair(record)) implied.push({ name: 'Desiccated thyroid', key: 'desiccated-thyroid' });
  if (hasGelatinShell(record)) implied.push({ name: 'Gelatin', key: 'gelatin' });
  return [...implied, ...findNameTriggers(record.name).filter(({ name }) => !isListed(name, record))];
}

/** Hypromellose alone does not count, because it is also a binder and a coating inside gelatin capsules. */
export function hasNonGelatinShell(record: MedicationRecord): boolean {
  return record.inactiveIngredientNames.some((name) => NON_GELATIN_SHELL_PATTERN.test(name));
}

function findNameTriggers(productName: string): ImpliedIngredient[] {
  const { terms, unknownWords } = matchTerms(
    productName.replaceAll(FREE_FROM_PATTERN, ''),
    getProductTermIndex(),
  );
  const antibodyNames = unknownWords.filter((word) => ANTIBODY_NAME_PATTERN.test(word));
  return [
    ...terms.flatMap((term) => ('key' in term ? { name: term.text, key: term.key } : [])),
    ...antibodyNames.map((name) => ({ name, key: 'mammal-cell-biologic' })),
  ].filter(({ key }) => !isHarmlessKey(key));
}

/** A listed ingredient is more exact than the name: "Collagen Cream" may list marine collagen. */
function isListed(phrase: string, record: MedicationRecord): boolean {
  return [...record.activeIngredientNames, ...record.inactiveIngredientNames].some((name) =>
    ` ${splitName(name).join(' ')} `.includes(` ${phrase} `),
  );
}

/** Labels of desiccated thyroid often list only its two hormones. */
function hasThyroidHormonePair({ name, activeIngredientNames }: MedicationRecord): boolean {
  const text = [name, ...activeIngredientNames].join(' ');
  return /levothyroxine/i.test(text) && /liothyronine/i.test(text);
}

function hasGelatinShell(record: MedicationRecord): boolean {
  if (/gelatin/i.test(record.form ?? '')) return true;
  const isSolidDose = record.form === null || SOLID_DOSE_FORM_PATTERN.test(record.form);
  return isSolidDose && GELATIN_SHELL_NAME_PATTERN.test(record.name) && !hasNonGelatinShell(record);
}
