import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';

import { CacheNotice, isErrorKind } from '../../../store/index.ts';
import { Badge, FilterChip } from '../../../ui/index.ts';
import type { DiningSearch } from '../search/use-dining-search.ts';

/** Says what the pins leave out; renders nothing when they show everything. */
export function MapStatus({ search }: { search: DiningSearch }): ReactElement | null {
  const { pendingRequest, places } = search;
  if (pendingRequest?.error && !pendingRequest.isFetching) {
    const cause = isErrorKind(pendingRequest.error, 'offline') ? 'Needs connection' : 'Something went wrong';
    return (
      <FilterChip icon={ArrowClockwiseIcon} label={`${cause}. Try again`} onPress={pendingRequest.refetch} />
    );
  }
  if (pendingRequest) return <Badge label="Finding restaurants…" />;
  if (search.fetchNextPage) {
    return <FilterChip label={`The nearest ${places.length}. Show more`} onPress={search.fetchNextPage} />;
  }
  // The suggested cities are the answer then.
  if (places.length === 0 && search.cities.length > 0) return null;
  if (places.length === 0) return <Badge label={`No match within ${search.searchedRadiusMiles} mi`} />;
  if (search.isWidened) return <Badge label={`Widened to ${search.searchedRadiusMiles} mi`} />;
  return <CacheNotice cachedAt={search.cachedAt} />;
}
