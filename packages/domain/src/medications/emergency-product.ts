import { splitWords } from '../text/split-words.ts';
import { getExposure } from './exposure.ts';
import type { MedicationRecord } from './types.ts';

const KIT_NAME_PATTERN = /\b(epinephrine|epipen|adrenalin\b|auvi|symjepi|neffy)/i;
const ANESTHETIC_NAME_PATTERN = /caine/i;
/** Antiseptic swabs that a kit packs beside the epinephrine. */
const KIT_ANTISEPTIC_PATTERN = /^(isopropyl alcohol|alcohol|povidone-iodine)$/i;

/** True for single-ingredient epinephrine by injection or nasal spray, kits included. */
export function isEmergencyProduct(record: MedicationRecord): boolean {
  const isKit = record.form?.toLowerCase() === 'kit';
  const drugNames = record.activeIngredientNames.filter(
    (name) => !(isKit && KIT_ANTISEPTIC_PATTERN.test(name)),
  );
  const isEpinephrine =
    drugNames.length > 0
      ? drugNames.every((name) => splitWords(name)[0] === 'epinephrine')
      : isKit && KIT_NAME_PATTERN.test(record.name);
  return isEpinephrine && !ANESTHETIC_NAME_PATTERN.test(record.name) && hasEmergencyRoute(record);
}

function hasEmergencyRoute({ route, form }: MedicationRecord): boolean {
  if (/nasal/i.test(route ?? '')) return /spray/i.test(form ?? '');
  return getExposure(route) === 'injected' && !/inhalation|intraocular/i.test(route ?? '');
}
