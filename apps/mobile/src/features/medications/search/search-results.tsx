import { formatCount, type MedicationRecord } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CacheNotice, isErrorKind, useAppDispatch } from '../../../store/index.ts';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListCardItem,
  ListSkeleton,
  Notice,
  OfflineNotice,
  Row,
  SCREEN_MARGIN,
  ScreenContent,
  spacing,
  Text,
} from '../../../ui/index.ts';
import { type SearchPage, useSearchMedicationsInfiniteQuery } from '../queries.ts';
import { checkDetailAccess } from '../quota/quota.ts';
import { QuotaBadge } from '../quota/quota-badge.tsx';
import { QuotaPaywall } from '../quota/quota-paywall.tsx';
import { MedicationRow } from './medication-row.tsx';

export function SearchResults({ term }: { term: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const { currentData, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useSearchMedicationsInfiniteQuery(term);
  const firstPage = currentData?.pages[0];
  const results = currentData?.pages.flatMap((page) => page.value.results) ?? [];

  function openDetail(record: MedicationRecord): void {
    if (dispatch(checkDetailAccess(record)))
      router.push({ pathname: '/medications/[id]', params: { id: record.sourceId } });
    else setIsPaywallOpen(true);
  }

  if (!firstPage) {
    return (
      <ScreenContent>
        {error && !isFetching ? (
          <ErrorState
            isOffline={isErrorKind(error, 'offline')}
            offlineMessage="We can’t search the catalog right now. Epinephrine products and high-risk warnings still work offline."
            onRetry={refetch}
          >
            <Button variant="plain" label="Emergency lookup" onPress={() => router.push('/emergency')} />
          </ErrorState>
        ) : (
          <ListSkeleton label="Searching" />
        )}
      </ScreenContent>
    );
  }
  if (results.length === 0) return <NoResults page={firstPage} />;

  return (
    <>
      <FlashList
        key={term}
        data={results}
        keyExtractor={({ record }) => record.sourceId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ResultsHeader page={firstPage} />}
        ListFooterComponent={
          isFetchNextPageError ? (
            <Button variant="plain" label="Couldn’t load more. Try again" onPress={fetchNextPage} />
          ) : null
        }
        onEndReached={hasNextPage ? fetchNextPage : undefined}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            <MedicationRow result={item} onPress={() => openDetail(item.record)} />
          </ListCardItem>
        )}
      />
      {isPaywallOpen && <QuotaPaywall onClose={() => setIsPaywallOpen(false)} />}
    </>
  );
}

function ResultsHeader({ page }: { page: SearchPage }): ReactElement {
  const { correctedTerm, isStrengthIgnored } = page.value;
  return (
    <Column gap="md" style={styles.header}>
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
      <Row isSpaced isWrapping>
        <Text variant="detail" color="secondaryText">
          Ingredients differ by manufacturer
        </Text>
        <QuotaBadge />
      </Row>
    </Column>
  );
}

function NoResults({ page }: { page: SearchPage }): ReactElement {
  return (
    <ScreenContent>
      <CacheNotice cachedAt={page.cachedAt} />
      <EmptyState
        emoji={searchEmoji}
        title="Not in our catalog"
        message={`It covers ${formatCount(page.value.catalogProductCount, 'US medical product')}, but not supplements. Not being listed says nothing about safety. Try the active ingredient or the NDC, or ask your pharmacist for the ingredient list.`}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
});
