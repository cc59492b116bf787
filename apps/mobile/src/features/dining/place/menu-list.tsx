import type { Menu } from '@alpha-gal/api';
import { type Bucket, type RatedDish, splitWords } from '@alpha-gal/domain';
import clipboardEmoji from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  ListCardItem,
  SCREEN_MARGIN,
  SearchField,
  Section,
  spacing,
  Text,
  VERDICTS,
} from '../../../ui/index.ts';
import { BUCKETS_BEST_FIRST } from '../descriptions.ts';
import { useRatedDishes } from '../use-rated-dishes.ts';
import { DishRow } from './dish-row.tsx';
import { MenuSummary } from './menu-summary.tsx';

type MenuRow =
  | { kind: 'heading'; key: string; title: string; count: number }
  | { kind: 'dish'; key: string; dish: RatedDish; isFirst: boolean; isLast: boolean };

/** The rated menu; `children` scroll above it. */
export function MenuList({ menu, children }: { menu: Menu; children: ReactNode }): ReactElement {
  const dishes = useRatedDishes(menu.menuItems);
  const [term, setTerm] = useState('');
  const [selectedBucket, setSelectedBucket] = useState<Bucket | null>(null);
  const rows = useMemo(
    () =>
      createRows(
        filterDishes(dishes, term).filter(
          ({ rating }) => !selectedBucket || rating.bucket === selectedBucket,
        ),
      ),
    [dishes, term, selectedBucket],
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={({ key }) => key}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="lg">
          {children}
          {dishes.length > 0 && (
            <>
              <MenuSummary
                dishes={dishes}
                selectedBucket={selectedBucket}
                onSelectBucket={setSelectedBucket}
              />
              <SearchField label="Search this menu" value={term} onChangeText={setTerm} />
            </>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          emoji={clipboardEmoji}
          title={dishes.length > 0 ? 'No dish matches' : 'We don’t have this menu'}
          message="Show your chef card, and ask what is in the dish and how it is cooked."
        />
      }
      renderItem={({ item: row }) =>
        row.kind === 'heading' ? (
          <Column style={styles.heading}>
            <Section title={row.title} accessory={<Text color="secondaryText">{row.count}</Text>} />
          </Column>
        ) : (
          <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
            <DishRow dish={row.dish} restaurantName={menu.chain.name} />
          </ListCardItem>
        )
      }
    />
  );
}

function filterDishes(dishes: RatedDish[], term: string): RatedDish[] {
  const termWords = splitWords(term);
  if (termWords.length === 0) return dishes;
  return dishes.filter(({ item }) => {
    const text = splitWords(`${item.name} ${item.category ?? ''}`).join(' ');
    return termWords.every((word) => text.includes(word));
  });
}

function createRows(dishes: RatedDish[]): MenuRow[] {
  const selectDishes = (bucket: Bucket, isDrink: boolean): RatedDish[] =>
    dishes.filter(({ item, rating }) => rating.bucket === bucket && item.isDrink === isDrink);
  return [
    ...BUCKETS_BEST_FIRST.flatMap((bucket) =>
      createGroup(VERDICTS[bucket].labels.food, selectDishes(bucket, false)),
    ),
    ...createGroup(
      'Drinks',
      BUCKETS_BEST_FIRST.flatMap((bucket) => selectDishes(bucket, true)),
    ),
  ];
}

function createGroup(title: string, dishes: RatedDish[]): MenuRow[] {
  if (dishes.length === 0) return [];
  return [
    { kind: 'heading', key: title, title, count: dishes.length },
    ...dishes.map((dish, index): MenuRow => ({
      kind: 'dish',
      key: dish.item.id,
      dish,
      isFirst: index === 0,
      isLast: index === dishes.length - 1,
    })),
  ];
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
