import {
  type AlternativeRanking,
  getSubstitution,
  type MedicationRecord,
  type MissingFact,
  rankAlternatives,
} from '@alpha-gal/domain';
import { useMemo } from 'react';

import { isErrorKind } from '../../../store/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { useListAlternativesQuery } from '../queries.ts';

export type AlternativesState =
  | { status: 'unmatchable'; missingFact: MissingFact }
  | { status: 'loading' }
  | { status: 'failed'; isOffline: boolean; retry: () => void }
  | ({ status: 'loaded'; cachedAt: string | null } & AlternativeRanking);

export function useAlternatives(record: MedicationRecord): AlternativesState {
  const profile = useSensitivityProfile();
  const { missingFact } = getSubstitution(record);
  const { currentData, error, isFetching, refetch } = useListAlternativesQuery(record.sourceId, {
    skip: missingFact !== undefined,
  });
  const ranking = useMemo(
    () => currentData && rankAlternatives(record, currentData.value, profile),
    [record, currentData, profile],
  );

  if (missingFact) return { status: 'unmatchable', missingFact };
  if (ranking) return { status: 'loaded', cachedAt: currentData?.cachedAt ?? null, ...ranking };
  if (!error || isFetching) return { status: 'loading' };
  return { status: 'failed', isOffline: isErrorKind(error, 'offline'), retry: refetch };
}
