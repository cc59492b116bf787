import { isEmergencyProduct } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isErrorKind } from '../../../store/index.ts';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  radii,
  Screen,
  Skeleton,
  StackHeader,
} from '../../../ui/index.ts';
import { EmergencyProduct } from '../../emergency/index.ts';
import { useGetMedicationQuery } from '../queries.ts';
import { QuotaGate } from '../quota/quota-gate.tsx';
import { MedicationVerdict } from './medication-verdict.tsx';

export function MedicationDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData, error, isFetching, refetch } = useGetMedicationQuery(id);

  if (currentData) {
    const { record } = currentData.value;
    if (isEmergencyProduct(record)) return <EmergencyProduct record={record} />;
    return (
      <QuotaGate key={id} record={record}>
        <MedicationVerdict medication={currentData.value} cachedAt={currentData.cachedAt} />
      </QuotaGate>
    );
  }

  return (
    <Screen header={<StackHeader />}>
      {!error || isFetching ? (
        <>
          <Skeleton height={150} radius={radii.card} />
          <ListSkeleton label="Loading the ingredients" rowCount={4} />
        </>
      ) : isErrorKind(error, 'not-found') ? (
        <EmptyState
          emoji={searchEmoji}
          title="No longer in our catalog"
          message="Its label may have been replaced. Search for it by name or NDC."
        >
          <Button label="Search" onPress={() => router.dismissTo('/medications')} />
        </EmptyState>
      ) : (
        <ErrorState
          isOffline={isErrorKind(error, 'offline')}
          offlineMessage="We can’t load this product right now. It hasn’t used one of your searches."
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
