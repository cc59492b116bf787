import { SYMBOLOGIES } from '@alpha-gal/domain';
import { type BarcodeScanningResult, CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeViewProps, Camera } from '../services/camera.ts';

const SCANNER_SETTINGS = { barcodeTypes: [...SYMBOLOGIES] };

export function createCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    BarcodeView,
  };
}

function BarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement {
  function handleResult({ type, data, raw }: BarcodeScanningResult): void {
    const symbology = SYMBOLOGIES.find((name) => name === type);
    // On Android `data` is a display value, which can lack the separators of a GS1 code.
    const value = raw ?? data;
    if (symbology && value) onScan({ value, symbology });
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleResult}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
