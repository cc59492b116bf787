import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';

export type Fact = { icon: Icon; text: string };

/** Short statements, each beside an icon. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md">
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
