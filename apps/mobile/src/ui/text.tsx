import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors.ts';
import { useColors } from './theme.ts';
import { fonts, typography } from './tokens.ts';

/** Display type is already large; scaling it fully would break words on a narrow phone. */
const MAX_DISPLAY_SCALE = 1.3;

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const typeStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={typeStyle.fontFamily === fonts.display ? MAX_DISPLAY_SCALE : undefined}
      style={[
        typeStyle,
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
