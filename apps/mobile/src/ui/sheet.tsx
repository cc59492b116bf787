import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { radii, SCREEN_MARGIN, spacing } from './tokens.ts';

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
          accessibilityViewIsModal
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
