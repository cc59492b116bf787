import type { ScannedCode } from '@alpha-gal/domain';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/index.ts';
import { darkColors, radii, spacing, Text, Touchable } from '../../../ui/index.ts';

/** A code counts as new once the camera has not reported it for this long. */
const REPEAT_INTERVAL_MS = 2000;
const OVERLAY_COLOR = 'rgba(19, 17, 28, 0.78)';

type ViewfinderProps = { hint: string; onScan: (code: ScannedCode) => void; onError: () => void };

/** The live picture with its frame, hint and torch. It reports a code once while the code stays in view. */
export function Viewfinder({ hint, onScan, onError }: ViewfinderProps): ReactElement {
  const { camera, clock, haptics } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenTimesRef = useRef(new Map<string, number>());

  function handleFrame(code: ScannedCode): void {
    const currentTime = clock.getCurrentDate().getTime();
    const lastSeenTime = lastSeenTimesRef.current.get(code.value) ?? -Infinity;
    lastSeenTimesRef.current.set(code.value, currentTime);
    if (currentTime - lastSeenTime < REPEAT_INTERVAL_MS) return;
    haptics.playSuccess();
    onScan(code);
  }

  return (
    <>
      <camera.BarcodeView isTorchOn={isTorchOn} onScan={handleFrame} onError={onError} />
      <View style={styles.frame}>
        <View style={[styles.corner, styles.topLeft]} />
        <View style={[styles.corner, styles.topRight]} />
        <View style={[styles.corner, styles.bottomLeft]} />
        <View style={[styles.corner, styles.bottomRight]} />
      </View>
      <View style={styles.hint}>
        <Text variant="detailStrong" isCentered maxFontSizeMultiplier={1.3} style={styles.hintText}>
          {hint}
        </Text>
      </View>
      <Touchable
        role="switch"
        aria-label="Flashlight"
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      >
        <FlashlightIcon
          size={22}
          color={isTorchOn ? darkColors.background : darkColors.text}
          weight={isTorchOn ? 'fill' : 'regular'}
        />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '66%', height: 140, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderColor: darkColors.text,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.button,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    maxWidth: '92%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: OVERLAY_COLOR,
    pointerEvents: 'none',
  },
  hintText: { color: darkColors.text },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: OVERLAY_COLOR,
  },
  torchOn: { backgroundColor: darkColors.text },
});
