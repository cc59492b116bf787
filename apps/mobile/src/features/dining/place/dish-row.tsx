import type { RatedDish } from '@alpha-gal/domain';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListRow, Row, spacing, Text, Touchable, useColors, VerdictChip } from '../../../ui/index.ts';
import { describeDish, describeNameMentions } from '../descriptions.ts';
import { logDish, openDish } from '../navigation.ts';

export function DishRow({ dish, restaurantName }: { dish: RatedDish; restaurantName: string }): ReactElement {
  const colors = useColors();
  const mentions = describeNameMentions(dish);

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          title={dish.item.name}
          subtitle={describeDish(dish)}
          status={<VerdictChip subject="food" bucket={dish.rating.bucket} />}
          onPress={() => openDish(dish)}
        >
          {mentions && <Text variant="detailStrong">{mentions}</Text>}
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
  logButton: { alignItems: 'center', marginRight: -spacing.sm },
});
