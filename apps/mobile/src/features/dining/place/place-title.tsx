import type { ChainRecord } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Column, Emoji, Row, Text } from '../../../ui/index.ts';
import { getCuisineEmoji } from '../cuisine-emoji.ts';

export function PlaceTitle({ chain, details }: { chain: ChainRecord; details: string[] }): ReactElement {
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text role="heading" variant="title">
          {chain.name}
        </Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="detail" color="secondaryText">
            {detail}
          </Text>
        ))}
      </Column>
      <Emoji source={getCuisineEmoji(chain.cuisine)} size={56} />
    </Row>
  );
}
