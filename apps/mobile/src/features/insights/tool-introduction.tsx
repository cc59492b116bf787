import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';

import { Card, Column, EmptyState, Row, Text, useColors } from '../../ui/index.ts';
import type { InsightTool } from './insight-tools.ts';

export function ToolIntroduction({ tool }: { tool: InsightTool }): ReactElement {
  const colors = useColors();
  return (
    <Column>
      <EmptyState emoji={tool.emoji} title={tool.headline} message={tool.description} />
      <Card>
        <Column gap="md">
          {tool.highlights.map((highlight) => (
            <Row key={highlight} gap="md" align="flex-start">
              <CheckCircleIcon size={22} color={colors.brand} duotoneColor={colors.brand} weight="duotone" />
              <Column isFlexible>
                <Text>{highlight}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Column>
  );
}
