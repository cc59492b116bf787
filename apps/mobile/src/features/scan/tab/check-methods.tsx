import memoEmoji from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import cameraEmoji from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createThemedStyles, Emoji, radii, Row, spacing, Text, Touchable } from '../../../ui/index.ts';
import { openLabelCheck } from '../navigation.ts';

const METHODS = [
  { label: 'Photograph a label', emoji: cameraEmoji, open: () => openLabelCheck({ source: 'camera' }) },
  { label: 'Type or paste a list', emoji: memoEmoji, open: () => openLabelCheck() },
  { label: 'Look up an ingredient', emoji: searchEmoji, open: () => router.push('/check/ingredient') },
];

export function CheckMethods(): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {METHODS.map(({ label, emoji, open }) => (
        <Touchable key={label} onPress={open} style={styles.method}>
          <Emoji source={emoji} size={40} />
          <Text variant="detailStrong" isCentered maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  method: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
