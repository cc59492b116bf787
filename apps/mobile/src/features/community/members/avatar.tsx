import type { Member } from '@alpha-gal/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, Text } from '../../../ui/index.ts';

export function Avatar({ member, isLarge }: { member: Member; isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  const size = isLarge ? 64 : 44;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={isLarge ? 'subtitle' : 'bodyStrong'} color="brand" maxFontSizeMultiplier={1.3}>
        {/[\p{L}\p{N}]/u.exec(member.displayName)?.[0].toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
}));
