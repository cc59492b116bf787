import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from './tokens.ts';

type ColumnProps = ViewProps & { gap?: keyof typeof spacing; isFlexible?: boolean };

export function Column({ gap, isFlexible, style, ...props }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

type RowProps = ColumnProps & {
  isSpaced?: boolean;
  isWrapping?: boolean;
  align?: 'center' | 'flex-start' | 'stretch';
};

export function Row({
  gap = 'sm',
  align = 'center',
  isSpaced,
  isWrapping,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: align },
        isSpaced && { justifyContent: 'space-between' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}
