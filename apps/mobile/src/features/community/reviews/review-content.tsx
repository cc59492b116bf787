import type { Review } from '@alpha-gal/api';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Column, Row, Text, Touchable } from '../../../ui/index.ts';
import { Stars } from './stars.tsx';

export function ReviewContent({ review, body }: { review: Review; body: string }): ReactElement {
  const { restaurantId, restaurantName, restaurantAddress, stars, dish, sensitivityLevel, hadReaction } =
    review;
  // A member's experience is not a verdict, so these stay grey.
  const facts = compact([
    hadReaction !== null && (hadReaction ? 'Had a reaction' : 'No reaction'),
    dish && `Ate: ${dish}`,
    sensitivityLevel && `Level ${sensitivityLevel}`,
  ]);
  return (
    <Column gap="sm">
      <Touchable
        role="link"
        onPress={() => router.navigate({ pathname: '/restaurants/[id]', params: { id: restaurantId } })}
      >
        <Row isWrapping>
          <Text variant="bodyStrong">{restaurantName}</Text>
          <Stars value={stars} />
        </Row>
        {restaurantAddress !== '' && (
          <Text variant="detail" color="secondaryText">
            {restaurantAddress}
          </Text>
        )}
      </Touchable>
      {body !== '' && <Text>{body}</Text>}
      {facts.length > 0 && (
        <Row isWrapping>
          {facts.map((fact) => (
            <Badge key={fact} label={fact} color="unknownText" tint="unknownTint" />
          ))}
        </Row>
      )}
    </Column>
  );
}
