import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput, type TextInputProps, View } from 'react-native';

import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles, useColors } from './theme.ts';
import { BUTTON_HEIGHT, radii, spacing, typography } from './tokens.ts';
import { useIsSingleColumn } from './use-text-width.ts';

type InputBoxProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered input shared by text and search fields. `label` is for screen readers. */
export function InputBox({ label, leading, trailing, ...props }: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isSingleColumn = useIsSingleColumn();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, trailing !== undefined && styles.withTrailing]}>
      {!isSingleColumn && leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function TextField({ error, ...props }: InputBoxProps & { error?: string }): ReactElement {
  return (
    <Field label={props.label} error={error}>
      <InputBox {...props} />
    </Field>
  );
}

/** A visible label above a control, and its error below. */
export function Field({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="detailStrong" color="secondaryText">
        {label}
      </Text>
      {children}
      {error && <FieldError message={error} />}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  // Unlike a browser, neither phone platform announces an alert by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="detailStrong" color="avoidText">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  withTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
