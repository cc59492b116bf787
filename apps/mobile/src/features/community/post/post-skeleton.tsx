import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card, Column, radii, Row, Skeleton } from '../../../ui/index.ts';

export function PostSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading posts" gap="md">
      {range(count).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius={radii.pill} />
            <Column gap="sm" isFlexible>
              <Skeleton width="50%" height={14} />
              <Skeleton width="34%" height={12} />
            </Column>
          </Row>
          <Skeleton height={120} />
          <Skeleton width="70%" height={14} />
        </Card>
      ))}
    </Column>
  );
}
