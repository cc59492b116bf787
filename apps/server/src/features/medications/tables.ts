import type { Alternative, IngredientList, MedicationRecord, MedicationSummary } from '@alpha-gal/domain';

export type MedicationTables = {
  medications: {
    id: string;
    /** The importer that wrote the row, or "curated". */
    source: string;
    formulationId: string;
    /** Equal for products that can be alternatives of each other. */
    substitutionId: string | null;
    /** Equal for the same active ingredients; the number of products that share it measures popularity. */
    drugId: string;
    searchName: string;
    words: string[];
    /** The weight of each of `words`. */
    wordWeights: number[];
    numbers: string[];
    codes: string[];
    prominence: number;
    labeler: string | null;
    productNdc: string | null;
    summary: MedicationSummary;
    record: MedicationRecord;
    ingredientList: IngredientList;
  };
  medicationFormulations: {
    id: string;
    /** Null when the formulation is not offered as an alternative. */
    substitutionId: string | null;
    labelerCount: number;
    summary: MedicationSummary;
    labels: Alternative['labels'];
  };
  /** One product for each pair of formulation and name. */
  medicationCandidates: {
    number: number;
    id: string;
    formulationId: string;
    searchName: string;
    words: string[];
    numbers: string[];
    score: number;
  };
  medicationPostings: { word: string; score: number; candidateNumber: number };
  medicationWords: { word: string; productCount: number; score: number };
  medicationCodes: { code: string; medicationIds: string[] };
  medicationStatistics: { productCount: number };
};
