import type { Icon } from 'phosphor-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Text } from './text.tsx';
import { createThemedStyles, useColors } from './theme.ts';
import { radii, SCREEN_MARGIN, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

type FilterChipProps = { label: string; icon?: Icon; isSelected?: boolean; onPress: () => void };

export function FilterChip({ label, icon: ChipIcon, isSelected, onPress }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {ChipIcon && <ChipIcon size={17} color={colors[color]} weight="bold" />}
      <Text variant="detailStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A scrolling row of chips that runs to the screen's edges from inside its margin. */
export function FilterChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  barContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
}));
