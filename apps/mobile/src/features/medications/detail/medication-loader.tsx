import type { MedicationDetail } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type Cached, isErrorKind, useAppSelector } from '../../../store/index.ts';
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
import { useGetMedicationQuery } from '../queries.ts';
import { savedMedications } from '../saved/records.ts';

type MedicationLoaderProps = { id: string; children: (medication: Cached<MedicationDetail>) => ReactElement };

/** Renders `children` with the product, from the catalog or else from My medications, and every other state itself. */
export function MedicationLoader({ id, children }: MedicationLoaderProps): ReactElement {
  const { currentData, error, isFetching, refetch } = useGetMedicationQuery(id);
  const saved = useAppSelector((state) => savedMedications.selectById(state, id));
  // Kept from the first render, so that removing the product while offline does not close its screen.
  const [savedCopy] = useState(saved);

  if (currentData) return children(currentData);
  if (savedCopy?.id === id) {
    const { record, ingredientList, updatedAt } = savedCopy;
    const isUnreachable = error !== undefined && !isErrorKind(error, 'not-found');
    return children({
      value: { record, ingredientList, equivalentProducts: [] },
      cachedAt: isUnreachable ? updatedAt : null,
    });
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
