import { buildMedicationRecord } from '../../test/builders.ts';
import { isNsaid, isUrgentTreatment } from './treatment-notes.ts';

function buildRecord(activeIngredientName: string) {
  return buildMedicationRecord({ activeIngredientNames: [activeIngredientName] });
}

test.each(['HEPARIN SODIUM', "CROTALIDAE IMMUNE F(AB')2 (EQUINE)", 'RABIES VACCINE'])(
  '%s is an urgent treatment',
  (name) => {
    expect(isUrgentTreatment(buildRecord(name))).toBe(true);
  },
);

test('pancrelipase is not an urgent treatment', () => {
  expect(isUrgentTreatment(buildRecord('PANCRELIPASE'))).toBe(false);
});

test.each(['IBUPROFEN', 'naproxen sodium', 'Aspirin'])('%s is an NSAID', (name) => {
  expect(isNsaid(buildRecord(name))).toBe(true);
});

test('acetaminophen is not an NSAID', () => {
  expect(isNsaid(buildRecord('ACETAMINOPHEN'))).toBe(false);
});
