import { type FormulationSummary, type Rated, rateSummary } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { type ReactElement, useMemo } from 'react';

import { isErrorKind } from '../../../store/index.ts';
import { Button, EmptyState, ErrorState, ListSkeleton } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { useListMedicationMatchesQuery } from '../queries.ts';

type RatedMatchesProps = {
  term: string;
  /** Places the loading, error or over-limit state. */
  renderStatus: (status: ReactElement) => ReactElement;
  onClear: () => void;
  children: (matches: Rated<FormulationSummary>[], cachedAt: string | null) => ReactElement;
};

/** Loads every match of `term` and rates it here, so that no request reveals the profile or the filter. */
export function RatedMatches({ term, renderStatus, onClear, children }: RatedMatchesProps): ReactElement {
  const profile = useSensitivityProfile();
  const { currentData, error, isFetching, refetch } = useListMedicationMatchesQuery(term, {
    refetchOnMountOrArgChange: false,
  });
  const matches = useMemo(
    () => currentData?.value.matches.map((summary) => rateSummary(summary, profile)),
    [currentData, profile],
  );
  const clearButton = <Button variant="plain" label="Show results without this filter" onPress={onClear} />;

  if (currentData?.value.isOverLimit) {
    return renderStatus(
      <EmptyState
        emoji={searchEmoji}
        title="Too many to filter"
        message="Type more of the name, and the filter will cover every match."
      >
        {clearButton}
      </EmptyState>,
    );
  }
  if (currentData && matches) return children(matches, currentData.cachedAt);
  if (!error || isFetching) return renderStatus(<ListSkeleton label="Checking every match" rowCount={3} />);
  return renderStatus(
    <ErrorState
      isOffline={isErrorKind(error, 'offline')}
      offlineMessage="A filter checks every match, and we can’t load them right now."
      onRetry={refetch}
    >
      {clearButton}
    </ErrorState>,
  );
}
