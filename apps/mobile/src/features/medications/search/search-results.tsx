import { formatCount, type MedicationFilter, rateMedication } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CacheNotice, isErrorKind } from '../../../store/index.ts';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Notice,
  OfflineNotice,
  Row,
  ScreenContent,
  Text,
  useIsSingleColumn,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { MedicationList } from '../medication-list.tsx';
import { type SearchPage, useSearchMedicationsInfiniteQuery } from '../queries.ts';
import { QuotaBadge } from '../quota/quota-badge.tsx';
import { FilterBar, isFilterActive } from './filter-bar.tsx';
import { FilteredResults } from './filtered-results.tsx';

export function SearchResults({ term }: { term: string }): ReactElement {
  const profile = useSensitivityProfile();
  const [selection, setSelection] = useState<{ term: string; filter: MedicationFilter }>({
    term,
    filter: {},
  });
  const { currentData, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useSearchMedicationsInfiniteQuery(term);
  const firstPage = currentData?.pages[0];
  const results = currentData?.pages.flatMap((page) => page.value.results) ?? [];
  // A form or strength belongs to one drug, so only the verdict outlives a new term.
  const filter = selection.term === term ? selection.filter : { verdict: selection.filter.verdict };
  const setFilter = (newFilter: MedicationFilter): void => setSelection({ term, filter: newFilter });

  if (!firstPage) {
    return (
      <ScreenContent>
        {error && !isFetching ? (
          <ErrorState
            isOffline={isErrorKind(error, 'offline')}
            offlineMessage="We can’t search the catalog right now. Your saved medications, epinephrine products and high-risk warnings still work offline."
            onRetry={refetch}
          >
            <Button
              variant="plain"
              label="My medications"
              onPress={() => router.push('/medications/saved')}
            />
            <Button variant="plain" label="Emergency lookup" onPress={() => router.push('/emergency')} />
          </ErrorState>
        ) : (
          <ListSkeleton label="Searching" />
        )}
      </ScreenContent>
    );
  }
  if (results.length === 0) return <NoResults term={term} page={firstPage} />;

  const canFilter = !firstPage.isBundledOnly;
  return (
    <>
      {canFilter && <FilterBar term={term} filter={filter} onChange={setFilter} />}
      {canFilter && isFilterActive(filter) ? (
        <FilteredResults
          term={term}
          filter={filter}
          renderHeader={(cachedAt) => <ResultsHeader page={{ ...firstPage, cachedAt }} />}
          onClear={() => setFilter({})}
        />
      ) : (
        <MedicationList
          key={term}
          items={results.map((result) => {
            const { summary, rating } = rateMedication(result, profile);
            return { summary: { ...summary, labelerCount: result.labelerCount }, rating };
          })}
          header={<ResultsHeader page={firstPage} />}
          footer={
            isFetchNextPageError ? (
              <Button variant="plain" label="Couldn’t load more. Try again" onPress={fetchNextPage} />
            ) : undefined
          }
          onEndReached={hasNextPage ? fetchNextPage : undefined}
        />
      )}
    </>
  );
}

function ResultsHeader({ page }: { page: SearchPage }): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const { correctedTerm, isStrengthIgnored } = page.value;
  return (
    <Column gap="md">
      <CacheNotice cachedAt={page.cachedAt} />
      {page.isBundledOnly && (
        <OfflineNotice message="Needs connection for the full catalog. These are the emergency and high-risk products that match." />
      )}
      {correctedTerm && (
        <Notice
          tone="brand"
          message={`Showing “${correctedTerm}”. Drug names look alike, so check the spelling on your package.`}
        />
      )}
      {isStrengthIgnored && (
        <Notice
          tone="brand"
          message="We don’t have that strength. These are other strengths, and their ingredients may differ."
        />
      )}
      <Row isSpaced isWrapping={isSingleColumn}>
        <Text variant="detail" color="secondaryText">
          Ingredients differ by manufacturer
        </Text>
        <QuotaBadge />
      </Row>
    </Column>
  );
}

function NoResults({ term, page }: { term: string; page: SearchPage }): ReactElement {
  return (
    <ScreenContent>
      <CacheNotice cachedAt={page.cachedAt} />
      <EmptyState
        emoji={searchEmoji}
        title="Not in our catalog"
        message={`It covers ${formatCount(page.value.catalogProductCount, 'US medical product')}, but no supplements and few vaccines. Not being listed says nothing about safety. Try the active ingredient or the NDC, or ask your pharmacist for the ingredient list.`}
      >
        <Button
          variant="secondary"
          label="Type it into My medications"
          onPress={() =>
            router.push({ pathname: '/medications/typed', params: { suggestedName: upperFirst(term) } })
          }
        />
      </EmptyState>
    </ScreenContent>
  );
}
