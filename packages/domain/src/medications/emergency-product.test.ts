import { buildMedicationRecord } from '../../test/builders.ts';
import { isEmergencyProduct } from './emergency-product.ts';

type Case = [name: string, form: string | null, route: string | null, activeIngredientNames: string[]];

function checkCase(...[name, form, route, activeIngredientNames]: Case) {
  return isEmergencyProduct(buildMedicationRecord({ name, form, route, activeIngredientNames }));
}

test.each<Case>([
  ['EpiPen', 'INJECTION', 'INTRAMUSCULAR', ['EPINEPHRINE']],
  ['Epinephrine', 'INJECTION, SOLUTION', 'INTRAVENOUS', ['epinephrine bitartrate']],
  ['neffy', 'SPRAY', 'NASAL', ['EPINEPHRINE']],
  ['EpinephrineSnap-V', 'KIT', 'SUBCUTANEOUS', []],
  ['Convenience Kit', 'KIT', null, ['EPINEPHRINE', 'ISOPROPYL ALCOHOL']],
])('%s as %s is an emergency product', (...productCase) => {
  expect(checkCase(...productCase)).toBe(true);
});

test.each<Case>([
  ['Levophed', 'INJECTION', 'INTRAVENOUS', ['NOREPINEPHRINE BITARTRATE']],
  ['Septocaine', 'INJECTION', 'SUBMUCOSAL', ['ARTICAINE HYDROCHLORIDE', 'EPINEPHRINE']],
  ['Lidocaine and Epinephrine', 'KIT', 'SUBCUTANEOUS', []],
  ['Primatene Mist', 'AEROSOL', 'RESPIRATORY (INHALATION)', ['EPINEPHRINE']],
  ['Gingi-Pak', 'SOLUTION', 'PERIODONTAL', ['EPINEPHRINE HYDROCHLORIDE']],
  ['Adrenalin', 'SOLUTION', 'NASAL', ['EPINEPHRINE']],
])('%s as %s is not an emergency product', (...productCase) => {
  expect(checkCase(...productCase)).toBe(false);
});
