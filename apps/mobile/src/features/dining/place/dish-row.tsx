import type { RatedDish } from '@alpha-gal/domain';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, ListRow, Row, spacing, Text, Touchable, useColors, VerdictChip } from '../../../ui/index.ts';
import { describeDish, describeNameMentions } from '../descriptions.ts';
import { logDish, openDish } from '../navigation.ts';

/** In a narrower row the chip would squeeze the name, and so goes under it. */
const MIN_WIDTH_FOR_TRAILING_CHIP = 360;

export function DishRow({ dish, restaurantName }: { dish: RatedDish; restaurantName: string }): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_CHIP;
  const mentions = describeNameMentions(dish);
  const chip = <VerdictChip subject="food" bucket={dish.rating.bucket} />;

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          title={dish.item.name}
          subtitle={describeDish(dish)}
          trailing={isNarrow ? <></> : chip}
          onPress={() => openDish(dish)}
        >
          {(mentions || isNarrow) && (
            <Column gap="xs" style={styles.notes}>
              {mentions && <Text variant="detailStrong">{mentions}</Text>}
              {isNarrow && chip}
            </Column>
          )}
        </ListRow>
      </Column>
      <Touchable
        aria-label={`Log ${dish.item.name}`}
        onPress={() => logDish(dish, restaurantName)}
        style={styles.logButton}
      >
        <PlusCircleIcon size={28} color={colors.brand} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'flex-start', maxWidth: '100%' },
  logButton: { alignItems: 'center', marginRight: -spacing.sm },
});
