import { formatMedicationTitle, type MedicationSummary, type Rated, rateMedication } from '@alpha-gal/domain';
import { sortBy } from 'es-toolkit';

import { useAppSelector } from '../../../store/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { getIngredientChange, savedMedications, typedMedications } from './records.ts';

export type MyMedications = {
  /** Rated with the current profile; those whose ingredients changed come first. */
  saved: (Rated<MedicationSummary> & { hasChanged: boolean; isDelisted: boolean })[];
  typed: { id: string; name: string; note: string }[];
};

export function useMyMedications(): MyMedications {
  const profile = useSensitivityProfile();
  const saved = useAppSelector(savedMedications.selectAll).map((medication) => ({
    ...rateMedication(medication, profile),
    hasChanged: getIngredientChange(medication) !== null,
    isDelisted: medication.isDelisted,
  }));
  return {
    saved: sortBy(saved, [({ hasChanged }) => !hasChanged, ({ summary }) => formatMedicationTitle(summary)]),
    typed: sortBy(useAppSelector(typedMedications.selectAll), [({ name }) => name.toLowerCase()]),
  };
}
