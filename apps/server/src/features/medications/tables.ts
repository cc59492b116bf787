import type { IngredientList, MedicationRecord } from '@alpha-gal/domain';

export type MedicationTables = {
  medications: {
    id: string;
    /** The importer that wrote the row, or "curated". */
    source: string;
    formulationId: string;
    /** The active ingredients; the number of products that share it measures popularity. */
    drugName: string;
    searchName: string;
    wordWeights: Record<string, number>;
    numbers: string[];
    paddedNdcs: string[];
    prominence: number;
    labeler: string | null;
    record: MedicationRecord;
    ingredientList: IngredientList;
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
  medicationNdcs: { paddedNdc: string; medicationId: string };
  medicationStatistics: { productCount: number };
};
