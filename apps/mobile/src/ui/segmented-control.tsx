import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text.tsx';
import { createThemedStyles, useColors } from './theme.ts';
import { radii, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <option.icon size={14} color={colors[color]} weight="fill" />}
            <Text variant="detailStrong" color={color} isCentered maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.tile - 3,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
}));
