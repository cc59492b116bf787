import saladEmoji from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import testTubeEmoji from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import bandageEmoji from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createThemedStyles, Emoji, radii, Row, spacing, Text, Touchable } from '../../ui/index.ts';

const ACTIONS = [
  { label: 'Log a meal', emoji: saladEmoji, path: '/log/meal' },
  { label: 'Check a label', emoji: testTubeEmoji, path: '/scan' },
  { label: 'Log a reaction', emoji: bandageEmoji, path: '/log/reaction' },
] as const;

export function ActionTiles(): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {ACTIONS.map(({ label, emoji, path }) => (
        <Touchable key={path} onPress={() => router.navigate(path)} style={styles.tile}>
          <Emoji source={emoji} size={44} />
          <Text variant="detailStrong" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
