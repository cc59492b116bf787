import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { ListCard } from './card.tsx';
import { Column, Row } from './layout.tsx';
import { useColors } from './theme.ts';
import { radii, spacing } from './tokens.ts';

type SkeletonProps = { width?: DimensionValue; height: number; radius?: number };

export function Skeleton({ width = '100%', height, radius = radii.tile }: SkeletonProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

export function ListSkeleton({ label, rowCount = 5 }: { label: string; rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListCard>
        {range(rowCount).map((index) => (
          <Row key={index} gap="md" style={{ paddingVertical: spacing.lg }}>
            <Skeleton width={48} height={48} />
            <Column gap="sm" isFlexible>
              <Skeleton width="62%" height={14} />
              <Skeleton width="84%" height={12} />
              <Skeleton width="38%" height={18} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}
