import type { ReactElement } from 'react';

import { Text } from './text.tsx';
import { spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

type TextLinkProps = { label: string; onPress: () => void; size?: 'body' | 'detail' };

export function TextLink({ label, onPress, size = 'body' }: TextLinkProps): ReactElement {
  // The negative margin keeps the full touch target without adding height to the layout.
  return (
    <Touchable
      role="link"
      onPress={onPress}
      style={{
        alignSelf: 'flex-start',
        flexShrink: 1,
        marginVertical: -spacing.md,
        paddingVertical: spacing.md,
      }}
    >
      <Text variant={`${size}Strong`} color="brand">
        {label}
      </Text>
    </Touchable>
  );
}
