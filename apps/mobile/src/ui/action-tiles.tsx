import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { Emoji, type EmojiSource } from './tile.tsx';
import { radii, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useIsSingleColumn } from './use-text-width.ts';

export type TileAction = { label: string; emoji: EmojiSource; onPress: () => void };

/** Equal tiles side by side, or one under another at large text sizes. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={[styles.tiles, !isSingleColumn && styles.sideBySide]}>
      {actions.map(({ label, emoji, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, isSingleColumn ? styles.wideTile : styles.squareTile]}
        >
          <Emoji source={emoji} size={44} />
          <Text
            variant="detailStrong"
            isCentered={!isSingleColumn}
            maxFontSizeMultiplier={isSingleColumn ? undefined : 1.15}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  squareTile: { flex: 1, gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
  wideTile: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
}));
