import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import mapEmoji from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CacheNotice } from '../../../store/index.ts';
import {
  Button,
  Column,
  Disclaimer,
  EmptyState,
  ListCardItem,
  ListSkeleton,
  Row,
  SCREEN_MARGIN,
  Section,
  spacing,
  Text,
  TextLink,
} from '../../../ui/index.ts';
import { openChefCard } from '../navigation.ts';
import { DiningError } from '../request-state.tsx';
import { PlaceRow } from './place-row.tsx';
import type { DiningFilters, DiningSearch, Place, SearchArea } from './use-dining-search.ts';

type PlaceListProps = {
  search: DiningSearch;
  area: SearchArea | null;
  term: string;
  filters: DiningFilters;
  onShowChains: () => void;
  onClearFilters: () => void;
  /** Scrolls above the rows. */
  children: ReactNode;
};

export function PlaceList(props: PlaceListProps): ReactElement {
  const { search, area, term, filters, onShowChains, children } = props;
  // A chain that is searched by name shows its menu even when none of its locations is near, or they fail to load.
  const isChainList = !area || (term !== '' && search.places.length === 0);
  const chainPlaces = search.chains.map((chain): Place => ({
    id: chain.chainKey,
    chain,
    distanceMiles: null,
  }));
  const readyPlaces: Place[] = isChainList ? chainPlaces : search.places;
  const hasFailed = Boolean(search.pendingRequest?.error);
  const places = !search.pendingRequest || (hasFailed && isChainList) ? readyPlaces : [];
  const chainListTitle = hasFailed ? 'Menus, as we can’t load locations' : 'Menus without a location nearby';

  const heading =
    !area || isChainList ? (
      <Section title={area ? chainListTitle : 'Restaurants A to Z'} />
    ) : (
      <Row isSpaced>
        <Text variant="detail" color="secondaryText">
          {search.isWidened && `Nothing within ${filters.radiusMiles} mi. `}
          Within {search.searchedRadiusMiles} mi of {area.name}
        </Text>
        <Column>
          <TextLink size="detail" label="All menus" onPress={onShowChains} />
        </Column>
      </Row>
    );

  return (
    <FlatList
      data={places}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      onEndReached={search.fetchNextPage}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          <CacheNotice cachedAt={search.cachedAt} />
          {places.length > 0 && heading}
        </Column>
      }
      ListEmptyComponent={<NoPlaces {...props} />}
      ListFooterComponent={
        <Column gap="sm" style={styles.footer}>
          {search.fetchNextPage && (
            <Button variant="plain" label="Look further" onPress={search.fetchNextPage} />
          )}
          {places.length > 0 && (
            <>
              <Button variant="plain" label="Not listed? Show your chef card" onPress={openChefCard} />
              <Disclaimer />
            </>
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === places.length - 1}>
          <PlaceRow place={item} />
        </ListCardItem>
      )}
    />
  );
}

function NoPlaces({
  search,
  area,
  term,
  filters,
  onShowChains,
  onClearFilters,
}: PlaceListProps): ReactElement | null {
  const { pendingRequest, cityRequest } = search;
  if (search.cities.length > 0) return null;
  const request = pendingRequest ?? (cityRequest.isFetching || cityRequest.error ? cityRequest : null);
  if (request) {
    return request.error && !request.isFetching ? (
      <DiningError request={request} />
    ) : (
      <ListSkeleton label="Loading restaurants" />
    );
  }

  if (filters.cuisine || filters.minRating || filters.hasSafeDishes) {
    return (
      <EmptyState
        emoji={searchEmoji}
        title="Nothing matches your filters"
        message="Few restaurants publish every ingredient, and many have no reviews yet."
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return term === '' && area ? (
    <EmptyState
      emoji={mapEmoji}
      title="No restaurants here yet"
      message={`We list none within ${search.searchedRadiusMiles} mi of ${area.name}. Your chef card works anywhere.`}
    >
      <Button label="Show chef card" onPress={openChefCard} />
      <Button variant="plain" label="Browse all menus" onPress={onShowChains} />
    </EmptyState>
  ) : (
    <EmptyState
      emoji={searchEmoji}
      title="No restaurant or city found"
      message="Check the spelling, or try a larger US town nearby. Your chef card works in any restaurant."
    >
      <Button label="Show chef card" onPress={openChefCard} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
