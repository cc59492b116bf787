import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { ReactElement } from 'react';

import { isErrorKind } from '../../store/index.ts';
import { EmptyState, ErrorState } from '../../ui/index.ts';

export function RequestFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  if (isErrorKind(error, 'not-found'))
    return <EmptyState emoji={searchEmoji} title="No longer available" message="It was deleted or hidden." />;
  return (
    <ErrorState
      isOffline={isErrorKind(error, 'offline')}
      offlineMessage="The community loads when you’re back online."
      onRetry={() => void onRetry()}
    />
  );
}
