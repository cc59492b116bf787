import { filterMatches, formatCount, type MedicationFilter } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { ReactElement } from 'react';

import { CacheNotice } from '../../../store/index.ts';
import { Button, EmptyState, ScreenContent, Text } from '../../../ui/index.ts';
import { MedicationList } from '../medication-list.tsx';
import { RatedMatches } from './rated-matches.tsx';

type FilteredResultsProps = {
  term: string;
  filter: MedicationFilter;
  /** `cachedAt` is the age of the matches, which can differ from that of the first page. */
  renderHeader: (cachedAt: string | null) => ReactElement;
  onClear: () => void;
};

export function FilteredResults({ term, filter, renderHeader, onClear }: FilteredResultsProps): ReactElement {
  return (
    <RatedMatches
      term={term}
      renderStatus={(status) => <ScreenContent>{status}</ScreenContent>}
      onClear={onClear}
    >
      {(matches, cachedAt) => {
        const items = filterMatches(matches, filter);
        const matchCount = formatCount(matches.length, 'match', 'matches');
        return items.length > 0 ? (
          <MedicationList
            key={JSON.stringify([term, filter])}
            items={items}
            header={renderHeader(cachedAt)}
            footer={
              <Text variant="detail" color="secondaryText" isCentered>
                {items.length.toLocaleString('en-US')} of {matchCount}
              </Text>
            }
          />
        ) : (
          <ScreenContent>
            <CacheNotice cachedAt={cachedAt} />
            <EmptyState
              emoji={searchEmoji}
              title="None fits these filters"
              message={`We checked ${matchCount}. Open your product to see the closest alternatives and what to ask your pharmacist.`}
            >
              <Button label="Clear filters" onPress={onClear} />
            </EmptyState>
          </ScreenContent>
        );
      }}
    </RatedMatches>
  );
}
