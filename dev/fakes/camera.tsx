import type { ScannedCode } from '@alpha-gal/domain';
import { type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import type { BarcodeViewProps, Camera } from '../../apps/mobile/src/services/camera.ts';
import { createListeners } from './listeners.ts';

const BAR_WIDTHS = [...'111321122211411123113121111113211141121221132311111'].map(Number);

export type FakeCamera = Camera & {
  isPermitted: boolean;
  /** What a tap on the picture scans. */
  sampleCode: ScannedCode;
  /** Shows a code to the camera; nothing happens while no camera view is mounted. */
  scan(code: ScannedCode): void;
  fail(): void;
};

export function createFakeCamera(): FakeCamera {
  const scans = createListeners<ScannedCode>();
  const failures = createListeners();

  function BarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => failures.subscribe(onError), [onError]);
    return (
      <Pressable
        role="button"
        aria-label="Scan the sample barcode"
        onPress={() => onScan(camera.sampleCode)}
        style={[StyleSheet.absoluteFill, { backgroundColor: '#241F33', opacity: isTorchOn ? 1 : 0.7 }]}
      >
        <SamplePackage />
      </Pressable>
    );
  }

  const camera: FakeCamera = {
    isPermitted: true,
    sampleCode: { value: '070470003177', symbology: 'upc_a' },
    hasPermission: async () => camera.isPermitted,
    requestPermission: async () => camera.isPermitted,
    scan: scans.notify,
    fail: failures.notify,
    BarcodeView,
  };
  return camera;
}

function SamplePackage(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 170" preserveAspectRatio="xMidYMid slice">
      <G transform="rotate(-4 100 85)">
        <Rect x={22} y={-30} width={156} height={230} rx={8} fill="#4A4166" />
        <Rect x={53} y={58} width={94} height={54} rx={4} fill="#F3F0EA" />
        {BAR_WIDTHS.map((width, index) => {
          const x = BAR_WIDTHS.slice(0, index).reduce((sum, previous) => sum + previous, 60);
          return index % 2 === 0 && <Rect key={x} x={x} y={65} width={width} height={40} fill="#1D1A2B" />;
        })}
      </G>
    </Svg>
  );
}
