import { formatMedicationTitle, type MedicationRecord } from '@alpha-gal/domain';
import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import type { ReactElement } from 'react';

import {
  Disclaimer,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenContent,
  StackHeader,
} from '../../../ui/index.ts';
import { MedicationRoute } from '../detail/medication-route.tsx';
import { AskPharmacistButton } from '../note/ask-pharmacist-button.tsx';
import { AlternativeList } from './alternative-list.tsx';
import { MISSING_FACT_MESSAGES, NO_ALTERNATIVE_ADVICE } from './describe-alternatives.ts';
import { useAlternatives } from './use-alternatives.ts';

export function AlternativesScreen(): ReactElement {
  return (
    <MedicationRoute>
      {({ value: { record } }) => (
        <Screen
          isFixed
          header={<StackHeader title="Alternatives" />}
          footer={
            <>
              <AskPharmacistButton id={record.sourceId} />
              <Disclaimer />
            </>
          }
        >
          <Alternatives record={record} />
        </Screen>
      )}
    </MedicationRoute>
  );
}

function Alternatives({ record }: { record: MedicationRecord }): ReactElement {
  const state = useAlternatives(record);
  if (state.status === 'loaded' && state.alternatives.length > 0) {
    return <AlternativeList record={record} ranking={state} cachedAt={state.cachedAt} />;
  }
  return (
    <ScreenContent>
      {state.status === 'loading' && <ListSkeleton label="Checking other manufacturers" />}
      {state.status === 'failed' && (
        <ErrorState
          isOffline={state.isOffline}
          offlineMessage="We can’t check other manufacturers right now."
          onRetry={state.retry}
        />
      )}
      {state.status === 'unmatchable' && (
        <EmptyState
          emoji={pillEmoji}
          title="We can’t match this one"
          message={`${MISSING_FACT_MESSAGES[state.missingFact]} Your pharmacist can look for one.`}
        />
      )}
      {state.status === 'loaded' && (
        <EmptyState
          emoji={pillEmoji}
          title="No other version listed"
          message={`Our catalog has no ${formatMedicationTitle(record)} with other ingredients. ${NO_ALTERNATIVE_ADVICE}`}
        />
      )}
    </ScreenContent>
  );
}
