import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';

import { Card, Column, EmptyState, FactList } from '../../ui/index.ts';
import type { InsightTool } from './insight-tools.ts';

export function ToolIntroduction({ tool }: { tool: InsightTool }): ReactElement {
  return (
    <Column>
      <EmptyState emoji={tool.emoji} title={tool.headline} message={tool.description} />
      <Card>
        <FactList facts={tool.highlights.map((text) => ({ icon: CheckCircleIcon, text }))} />
      </Card>
    </Column>
  );
}
