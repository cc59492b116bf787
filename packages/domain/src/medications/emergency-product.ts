import { splitWords } from '../text/split-words.ts';
import type { MedicationRecord } from './types.ts';

const EPINEPHRINE_NAME_PATTERN = /\b(epinephrine|epipen|adrenalin\b|auvi|symjepi|neffy)/i;
const ANESTHETIC_NAME_PATTERN = /caine/i;
/** Antiseptic swabs that a kit packs beside the epinephrine. */
const KIT_ANTISEPTIC_PATTERN = /^(isopropyl alcohol|alcohol|povidone-iodine)$/i;
const INJECTION_ROUTE_PATTERN = /^(intramuscular|subcutaneous|intravenous|intracardiac|parenteral)/i;

/** True for single-ingredient epinephrine by injection or nasal spray, kits included. */
export function isEmergencyProduct(record: MedicationRecord): boolean {
  const isKit = record.form?.toLowerCase() === 'kit';
  const drugNames = record.activeIngredientNames.filter(
    (name) => !(isKit && KIT_ANTISEPTIC_PATTERN.test(name)),
  );
  const isEpinephrine =
    drugNames.length > 0
      ? drugNames.every((name) => splitWords(name)[0] === 'epinephrine')
      : EPINEPHRINE_NAME_PATTERN.test(record.name);
  return isEpinephrine && !ANESTHETIC_NAME_PATTERN.test(record.name) && hasEmergencyRoute(record);
}

/** Epinephrine also comes as an inhaler, an eye solution and a gum retraction cord. */
function hasEmergencyRoute({ route, form }: MedicationRecord): boolean {
  if (route === null) return form === null || /inject|kit/i.test(form);
  if (/nasal/i.test(route)) return /spray/i.test(form ?? '');
  return INJECTION_ROUTE_PATTERN.test(route);
}
