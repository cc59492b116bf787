import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useIsSingleColumn } from './use-text-width.ts';

type SectionProps = { title: string; accessory?: ReactNode; children?: ReactNode };

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Column gap="md">
      <Row isSpaced isWrapping={isSingleColumn}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

export function PageTitle({ title, description }: { title: string; description?: string }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description && <Text color="secondaryText">{description}</Text>}
    </Column>
  );
}
