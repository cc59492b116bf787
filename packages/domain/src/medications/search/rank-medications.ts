import { orderBy, uniqBy } from 'es-toolkit';

export type MedicationCandidate = {
  id: string;
  formulationId: string;
  searchName: string;
  /** The matched word's weight plus the product's prominence and popularity. */
  score: number;
};

/** Orders candidates, exact names first, and keeps the best product of each formulation. */
export function rankMedications(
  candidates: MedicationCandidate[],
  exactNames: string[],
): MedicationCandidate[] {
  const rankedCandidates = orderBy(
    candidates,
    [
      ({ searchName }) => exactNames.includes(searchName),
      'score',
      ({ searchName }) => searchName.length,
      'searchName',
      'id',
    ],
    ['desc', 'desc', 'asc', 'asc', 'asc'],
  );
  return uniqBy(rankedCandidates, ({ formulationId }) => formulationId);
}
