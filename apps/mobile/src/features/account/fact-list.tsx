import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { Column, Row, Text, useColors } from '../../ui/index.ts';

export type Fact = { icon: Icon; text: string };

/** What an action does to the user's data, one statement a line. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="lg">
      {facts.map(({ icon: FactIcon, text }) => (
        <Row key={text} gap="md" align="flex-start">
          <FactIcon size={24} color={colors.brand} duotoneColor={colors.brand} weight="duotone" />
          <Column isFlexible>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
