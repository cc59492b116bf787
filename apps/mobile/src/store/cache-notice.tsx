import type { ReactElement } from 'react';

import { useCurrentDate } from '../services/index.ts';
import { formatRelativeTime, OfflineNotice } from '../ui/index.ts';

/** States the age of a response that came from the cache; renders nothing for a fresh one. */
export function CacheNotice({ cachedAt }: { cachedAt: string | null }): ReactElement | null {
  const currentDate = useCurrentDate();
  if (cachedAt === null) return null;
  return (
    <OfflineNotice
      message={`No connection. This copy was saved ${formatRelativeTime(new Date(cachedAt), currentDate)}.`}
    />
  );
}
