import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { bandColors, type Colors } from './colors.ts';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useIsSingleColumn } from './use-text-width.ts';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'emergency' | 'onEmergencyBand';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isDisabled,
  isBusy,
  isFlexible,
}: ButtonProps): ReactElement {
  const { background, text } = getButtonColors(useColors())[variant];
  const isSingleColumn = useIsSingleColumn();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: background },
        variant === 'plain' && styles.plain,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} />
      ) : (
        ButtonIcon && !isSingleColumn && <ButtonIcon size={22} color={text} weight="bold" />
      )}
      <Text variant={variant === 'plain' ? 'bodyStrong' : 'button'} isCentered style={{ color: text }}>
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(colors: Colors): Record<ButtonVariant, { background: string; text: string }> {
  return {
    primary: { background: colors.brand, text: colors.onBrand },
    secondary: { background: colors.brandTint, text: colors.brand },
    plain: { background: 'transparent', text: colors.brand },
    emergency: bandColors.emergency,
    onEmergencyBand: { background: bandColors.emergency.text, text: bandColors.emergency.background },
  };
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  plain: { minHeight: MIN_TOUCH_SIZE },
  flexible: { flex: 1 },
});
