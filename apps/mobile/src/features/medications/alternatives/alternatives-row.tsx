import { formatCount, type MedicationRecord } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import type { ReactElement } from 'react';

import { IconTile, ListCard, ListRow } from '../../../ui/index.ts';
import { type AlternativesState, useAlternatives } from './use-alternatives.ts';

export function AlternativesRow({ record }: { record: MedicationRecord }): ReactElement {
  const state = useAlternatives(record);
  const isTriggerFree = state.status === 'loaded' && state.isTriggerFree;
  return (
    <ListCard>
      <ListRow
        leading={
          isTriggerFree ? (
            <IconTile icon={SwapIcon} color="safeText" tint="safeTint" />
          ) : (
            <IconTile icon={SwapIcon} />
          )
        }
        {...describeState(state)}
        onPress={() =>
          router.push({ pathname: '/medications/alternatives', params: { id: record.sourceId } })
        }
      />
    </ListCard>
  );
}

function describeState(state: AlternativesState): { title: string; subtitle: string } {
  if (state.status === 'unmatchable')
    return { title: 'No alternatives to show', subtitle: 'See why, and what to do' };
  if (state.status === 'loading') return { title: 'Alternatives', subtitle: 'Checking other manufacturers…' };
  if (state.status === 'failed')
    return { title: 'Alternatives', subtitle: 'Couldn’t check other manufacturers' };

  const count = state.alternatives.length;
  if (count === 0) return { title: 'No other version listed', subtitle: 'See what you can do' };
  return state.isTriggerFree
    ? { title: formatCount(count, 'alternative'), subtitle: 'Same drug, no known trigger' }
    : { title: formatCount(count, 'other version'), subtitle: 'None is clear at your level' };
}
