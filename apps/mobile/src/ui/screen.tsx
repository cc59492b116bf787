import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from './theme.ts';
import { SCREEN_MARGIN, spacing } from './tokens.ts';

type ScreenProps = {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** True when the children are their own scrolling list, or fill the screen. */
  isFixed?: boolean;
  /** True inside the tab navigator, whose bar already clears the home indicator. */
  isTab?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, isFixed, isTab, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>{header}</View>
      {isFixed ? (
        <View style={styles.fixedContent}>{children}</View>
      ) : (
        <ScreenContent bottomInset={footer || isTab ? 0 : insets.bottom}>{children}</ScreenContent>
      )}
      {footer && <ScreenFooter isTab={isTab}>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen; a fixed screen uses it for its states that are not a list. */
export function ScreenContent({
  bottomInset = 0,
  children,
}: {
  bottomInset?: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a screen that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.xxl + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(isTab ? 0 : insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md, gap: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, gap: spacing.xxl },
  fixedContent: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
