import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { BUTTON_HEIGHT, radii, SCREEN_MARGIN, spacing } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const TOAST_DURATION_MS = 6000;
/** Clears a tab bar, or a footer with a button and the disclaimer. */
const BOTTOM_OFFSET = 108;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  /** The user has moved on, and the toast could cover an emergency warning. An undo stays. Never takes the touch. */
  function handleTouchStart(): boolean {
    if (toast && !toast.action) setToast(null);
    return false;
  }

  return (
    <ToastContext value={setToast}>
      <Column isFlexible collapsable={false} onStartShouldSetResponderCapture={handleTouchStart}>
        {children}
      </Column>
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Column isFlexible style={styles.message}>
            <Text role="alert" variant="detailStrong" color="background">
              {toast.message}
            </Text>
          </Column>
          {toast.action && (
            <Touchable onPress={handleAction}>
              <Text variant="button" color="brandTint">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  message: { paddingVertical: spacing.md },
}));
