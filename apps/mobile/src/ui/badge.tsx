import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors.ts';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { radii, spacing } from './tokens.ts';

type BadgeProps = { label: string; icon?: Icon; color?: ColorName; tint?: ColorName };

export function Badge({
  label,
  icon: BadgeIcon,
  color = 'brand',
  tint = 'brandTint',
}: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {BadgeIcon && <BadgeIcon size={15} color={colors[color]} weight="fill" style={{ flexShrink: 0 }} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    borderRadius: radii.tile,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
