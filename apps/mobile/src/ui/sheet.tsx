import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { radii, SCREEN_MARGIN, spacing } from './tokens.ts';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Hosts the sheets, and hides the screen behind an open one from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <Column
          isFlexible
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          // Without it, the view is flattened until a sheet opens, and the native screens are moved then.
          collapsable={false}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

type SheetProps = {
  onClose: () => void;
  /** Leaves the screen behind undimmed, as a map needs. */
  isBackdropClear?: boolean;
  children: ReactNode;
};

/**
 * A modal sheet that is open while it is mounted. Its children render outside the current screen,
 * so they navigate with `router` rather than with navigation hooks.
 */
export function Sheet({ onClose, isBackdropClear, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setOpenCount = use(OpenCountContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null;
    return () => {
      isMountedRef.current = false;
      subscription?.remove();
    };
  }, []);

  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  // The library also reports the dismissal that follows unmounting, when another sheet may be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      onDismiss={handleDismiss}
      backdropComponent={isBackdropClear ? ClearBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action; the safe choice is the primary button. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet onClose={onCancel}>
      <Column gap="sm">
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      <Column gap="sm">
        <Button label={cancelLabel} onPress={onCancel} />
        <Button label={confirmLabel} variant="plain" onPress={onConfirm} />
      </Column>
    </Sheet>
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function ClearBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.08} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.sheet },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    margin: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, gap: spacing.xl },
}));
