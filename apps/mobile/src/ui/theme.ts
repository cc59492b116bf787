import { type TextStyle, useColorScheme, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors.ts';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = defineStyles(lightColors);
  const darkStyles = defineStyles(darkColors);
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
