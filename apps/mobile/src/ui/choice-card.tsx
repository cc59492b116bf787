import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactElement } from 'react';

import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles, useColors } from './theme.ts';
import { Emoji, type EmojiSource } from './tile.tsx';
import { radii, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const INDICATOR_ICONS = {
  radio: { selected: CheckCircleIcon, unselected: CircleIcon },
  checkbox: { selected: CheckSquareIcon, unselected: SquareIcon },
};

type ChoiceCardProps = {
  title: string;
  overline?: string;
  description?: string;
  emoji?: EmojiSource;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function ChoiceCard({
  title,
  overline,
  description,
  emoji,
  role = 'radio',
  isSelected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const Indicator = INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {emoji !== undefined && <Emoji source={emoji} size={44} />}
      <Column isFlexible>
        {overline && (
          <Text variant="caption" color="secondaryText">
            {overline}
          </Text>
        )}
        <Text variant="bodyStrong">{title}</Text>
        {description && (
          <Text variant="detail" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      <Indicator
        size={26}
        color={isSelected ? colors.brand : colors.secondaryText}
        weight={isSelected ? 'fill' : 'regular'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    padding: spacing.lg - 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
}));
