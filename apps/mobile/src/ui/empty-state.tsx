import satelliteEmoji from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import toolsEmoji from '@lobehub/fluent-emoji-3d/assets/1f6e0-fe0f.webp';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { Emoji, type EmojiSource } from './tile.tsx';
import { radii, spacing } from './tokens.ts';

type EmptyStateProps = { emoji: EmojiSource; title: string; message: string; children?: ReactNode };

export function EmptyState({ emoji, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Emoji source={emoji} size={80} />
      </View>
      <Column gap="sm">
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </View>
  );
}

type ErrorStateProps = {
  isOffline: boolean;
  offlineMessage: string;
  onRetry: () => void;
  children?: ReactNode;
};

/** The state of a screen whose request failed. */
export function ErrorState({ isOffline, offlineMessage, onRetry, children }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      emoji={isOffline ? satelliteEmoji : toolsEmoji}
      title={isOffline ? 'Needs connection' : 'Something went wrong'}
      message={isOffline ? offlineMessage : 'The problem is on our side. Please try again in a moment.'}
    >
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 136,
    height: 136,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandTint,
  },
  actions: { minWidth: 180, marginTop: spacing.xs },
}));
