import { formatCount, hasIngredientData } from '@alpha-gal/domain';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import type { ReactElement } from 'react';

import { Badge, Column, EmojiTile, ListRow, Row, Text, VERDICTS } from '../../../ui/index.ts';
import { getCuisineEmoji } from '../cuisine-emoji.ts';
import { describeRestaurant, describeSafeCount, joinFacts } from '../descriptions.ts';
import { openChain, openRestaurant } from '../navigation.ts';
import type { Place, RatedChain } from './use-dining-search.ts';

export function PlaceRow({ place: { chain, restaurant, distanceMiles } }: { place: Place }): ReactElement {
  const chainFacts = [chain.cuisine, chain.locationCount > 0 && formatCount(chain.locationCount, 'location')];
  return (
    <ListRow
      leading={<EmojiTile source={getCuisineEmoji(chain.cuisine)} />}
      title={chain.name}
      subtitle={restaurant ? describeRestaurant(restaurant, distanceMiles) : joinFacts(chainFacts)}
      onPress={() => (restaurant ? openRestaurant(restaurant.id, distanceMiles) : openChain(chain.chainKey))}
    >
      <Column gap="xs" style={{ maxWidth: '100%' }}>
        {restaurant?.address && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {restaurant.address}
          </Text>
        )}
        <Row gap="xs" isWrapping>
          <SafeCountBadge chain={chain} />
          <MammalFatBadge chain={chain} />
        </Row>
      </Column>
    </ListRow>
  );
}

function SafeCountBadge({ chain }: { chain: RatedChain }): ReactElement {
  const { icon, color, tint } = VERDICTS[chain.counts.safe > 0 ? 'safe' : 'unknown'];
  const isZero = chain.counts.safe === 0 && hasIngredientData(chain);
  return (
    <Badge label={describeSafeCount(chain)} icon={isZero ? undefined : icon} color={color} tint={tint} />
  );
}

export function MammalFatBadge({ chain: { fryingFat } }: { chain: RatedChain }): ReactElement | null {
  if (fryingFat?.origin !== 'mammal') return null;
  return <Badge label={`Fries in ${fryingFat.name}`} icon={DropIcon} color="avoidText" tint="avoidTint" />;
}
