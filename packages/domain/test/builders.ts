import type { MedicationRecord, SensitivityLevel, SensitivityProfile } from '../src/index.ts';

type ProfileOptions = { level?: SensitivityLevel; tolerated?: string[]; reacts?: string[] };

export function buildProfile({
  level = 2,
  tolerated = [],
  reacts = [],
}: ProfileOptions = {}): SensitivityProfile {
  return {
    sensitivityLevel: level,
    tolerances: [
      ...tolerated.map((ingredientKey) => ({ ingredientKey, status: 'tolerated' as const })),
      ...reacts.map((ingredientKey) => ({ ingredientKey, status: 'reacts' as const })),
    ],
  };
}

/** A sample tablet with a complete list and no trigger. */
export function buildMedicationRecord(overrides: Partial<MedicationRecord> = {}): MedicationRecord {
  return {
    sourceId: 'sample:1',
    setId: 'sample',
    name: 'Sample',
    labeler: 'Sample Labs',
    productType: 'otc',
    form: 'TABLET',
    route: 'ORAL',
    strength: '200 mg',
    rxcui: null,
    packageNdcs: ['00000-000-01'],
    barcodes: [],
    activeIngredientNames: ['IBUPROFEN'],
    inactiveIngredientNames: ['STARCH, CORN', 'TALC'],
    ingredientCompleteness: 'complete',
    sourceDate: '2026-11-22',
    ...overrides,
  };
}
