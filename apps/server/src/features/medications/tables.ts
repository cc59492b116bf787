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
    /** Equal for products that every profile rates alike. */
    digestId: string;
    isDiscontinued: boolean;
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
  medicationSummaries: { id: string; labelerCount: number; summary: MedicationSummary };
  /** The product that stands for each formulation that is offered as an alternative. */
  medicationAlternatives: {
    substitutionId: string;
    formulationId: string;
    medicationId: string;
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
  /** The two arrays are parallel, in descending order of score and then ascending order of number. */
  medicationPostings: { word: string; candidateNumbers: number[]; scores: number[] };
  medicationWords: { word: string; productCount: number; score: number };
  medicationCodes: { code: string; medicationIds: string[] };
  medicationStatistics: { productCount: number };
};
