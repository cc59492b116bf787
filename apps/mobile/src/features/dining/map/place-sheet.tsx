import type { ReactElement } from 'react';

import { Button, Column, Disclaimer, EmojiTile, Row, Sheet, Text } from '../../../ui/index.ts';
import { BucketBar } from '../bucket-bar.tsx';
import { getCuisineEmoji } from '../cuisine-emoji.ts';
import { describeCounts, describeRestaurant, formatAddress } from '../descriptions.ts';
import { openRestaurant } from '../navigation.ts';
import { MammalFatBadge } from '../search/place-row.tsx';
import type { LocatedPlace } from '../search/use-dining-search.ts';

export function PlaceSheet({ place, onClose }: { place: LocatedPlace; onClose: () => void }): ReactElement {
  const { chain, restaurant, distanceMiles } = place;
  const hasMenu = chain.dishGroups.length > 0;

  function openDetail(): void {
    onClose();
    openRestaurant(restaurant.id, distanceMiles);
  }

  return (
    <Sheet isBackdropClear onClose={onClose}>
      <Column gap="md">
        <Row gap="md">
          <EmojiTile source={getCuisineEmoji(chain.cuisine)} />
          <Column isFlexible>
            <Text role="heading" variant="section">
              {chain.name}
            </Text>
            <Text variant="detail" color="secondaryText">
              {describeRestaurant(restaurant, distanceMiles)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatAddress(restaurant)}
            </Text>
          </Column>
        </Row>
        {chain.fryingFat?.origin === 'mammal' && (
          <Row>
            <MammalFatBadge chain={chain} />
          </Row>
        )}
        {hasMenu && <BucketBar counts={chain.counts} />}
        <Text variant="detail" color="secondaryText">
          {hasMenu ? describeCounts(chain.counts) : 'We don’t have this menu.'}
        </Text>
        <Button label={hasMenu ? 'See the menu' : 'See the details'} onPress={openDetail} />
        <Disclaimer />
      </Column>
    </Sheet>
  );
}
