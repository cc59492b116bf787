import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BandColors } from './colors.ts';
import { BandContext } from './icon-button.tsx';
import { ScreenFooter } from './screen.tsx';
import { createThemedStyles } from './theme.ts';
import { radii, SCREEN_MARGIN, spacing } from './tokens.ts';

/** Taller than any pull past the top, so that the band never detaches from the header. */
const OVERSCROLL_HEIGHT = 1000;

type BandScreenProps = {
  colors: BandColors;
  header: ReactNode;
  band: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen that opens with a solid band. The band scrolls with the content; the header stays. */
export function BandScreen({ colors, header, band, footer, children }: BandScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bandBackground = { backgroundColor: colors.background };
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={colors.statusBarStyle} />}
      <View style={[styles.header, bandBackground, { paddingTop: insets.top + spacing.sm }]}>
        <BandContext value={colors}>{header}</BandContext>
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) }}>
        <View style={[styles.overscroll, bandBackground]} />
        <View style={[styles.band, bandBackground]}>{band}</View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  overscroll: { height: OVERSCROLL_HEIGHT, marginTop: -OVERSCROLL_HEIGHT },
  band: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xl,
    gap: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xl, gap: spacing.xxl },
}));
