import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { isErrorKind } from '../../store/index.ts';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  radii,
  Screen,
  Skeleton,
  StackHeader,
} from '../../ui/index.ts';
import { openChefCard } from './navigation.ts';

export type RequestState = { error?: unknown; isFetching: boolean; refetch: () => unknown };

export function DiningError({ request }: { request: RequestState }): ReactElement {
  return (
    <ErrorState
      isOffline={isErrorKind(request.error, 'offline')}
      offlineMessage="We can’t load this right now. Your chef card works without a connection."
      onRetry={request.refetch}
    >
      <Button variant="plain" label="Show chef card" onPress={openChefCard} />
    </ErrorState>
  );
}

/** Stands in for a restaurant or dish screen until its request has succeeded. */
export function PendingScreen({ request }: { request: RequestState }): ReactElement {
  if (isErrorKind(request.error, 'not-found')) return <NotListedScreen />;
  return (
    <Screen header={<StackHeader />}>
      {request.error && !request.isFetching ? (
        <DiningError request={request} />
      ) : (
        <>
          <Skeleton height={150} radius={radii.card} />
          <ListSkeleton label="Loading the menu" rowCount={4} />
        </>
      )}
    </Screen>
  );
}

export function NotListedScreen(): ReactElement {
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        emoji={searchEmoji}
        title="No longer listed"
        message="The restaurant may have closed or changed its menu."
      >
        <Button label="Find a restaurant" onPress={() => router.dismissTo('/dining')} />
      </EmptyState>
    </Screen>
  );
}
