import type { ReactElement } from 'react';

import { useCurrentDate, useIsOnline } from '../services/index.ts';
import { formatRelativeTime, OfflineNotice } from '../ui/index.ts';

/** States the age of a response that came from the cache; renders nothing for a fresh one. */
export function CacheNotice({ cachedAt }: { cachedAt: string | null }): ReactElement | null {
  const currentDate = useCurrentDate();
  const isOnline = useIsOnline();
  if (cachedAt === null) return null;
  // With a connection, the request timed out or the server failed.
  const cause = isOnline ? 'We couldn’t get the latest version.' : 'No connection.';
  return (
    <OfflineNotice
      message={`${cause} This copy was saved ${formatRelativeTime(new Date(cachedAt), currentDate)}.`}
    />
  );
}
