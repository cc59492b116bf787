import { medicationRecordSchema } from '@alpha-gal/api';
import { CURATED_MEDICATIONS, EMERGENCY_MEDICATIONS, HIGH_RISK_MEDICATIONS } from '@alpha-gal/catalog';
import {
  formatMedicationTitle,
  getFormulationKey,
  isEmergencyProduct,
  rateIngredients,
  resolveMedication,
} from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';

test('every curated record passes the schema, with no unknown field', () => {
  expect(medicationRecordSchema.array().parse(CURATED_MEDICATIONS)).toEqual(CURATED_MEDICATIONS);
});

test('curated ids are unique', () => {
  const ids = CURATED_MEDICATIONS.map(({ sourceId }) => sourceId);

  expect(ids).toEqual(uniq(ids));
});

test('every curated record cites a DailyMed label or another source', () => {
  expect(CURATED_MEDICATIONS.filter(({ setId, source }) => !setId && !source)).toEqual([]);
});

test('a record that does not come from a label is never complete', () => {
  const records = CURATED_MEDICATIONS.filter(({ setId }) => setId === null);

  expect(uniq(records.map((record) => record.ingredientCompleteness))).toEqual(['partial']);
});

test('the emergency list holds exactly the curated emergency products', () => {
  expect(CURATED_MEDICATIONS.filter(isEmergencyProduct)).toEqual(EMERGENCY_MEDICATIONS);
});

test('each emergency product has its own title', () => {
  const titles = EMERGENCY_MEDICATIONS.map(formatMedicationTitle);

  expect(titles).toEqual(uniq(titles));
});

test('ibuprofen has at least 8 different formulations', () => {
  const formulationKeys = CURATED_MEDICATIONS.filter(({ name }) => /ibuprofen/i.test(name)).map((record) =>
    getFormulationKey(record, resolveMedication(record)),
  );

  expect(uniq(formulationKeys).length).toBeGreaterThanOrEqual(8);
});

test.each(HIGH_RISK_MEDICATIONS)('the high-risk product $name is Flagged or Review at level 3', (record) => {
  const rating = rateIngredients(resolveMedication(record), { sensitivityLevel: 3, tolerances: [] });

  expect(rating.bucket).toBeOneOf(['avoid', 'caution']);
});
