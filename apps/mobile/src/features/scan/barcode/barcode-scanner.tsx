import type { ScannedCode } from '@alpha-gal/domain';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, darkColors, FieldError, radii } from '../../../ui/index.ts';
import { CameraUnavailableCard } from './camera-unavailable-card.tsx';
import { TypedCodeField } from './typed-code-field.tsx';
import { useCameraPermission } from './use-camera-permission.ts';
import { Viewfinder } from './viewfinder.tsx';

type BarcodeScannerProps = {
  onScan: (code: ScannedCode) => void;
  /** Shown over the live picture. */
  hint?: string;
  typedEntryLabel?: string;
  /** Why the last code was refused. */
  error?: string;
  /** Buttons that offer another way while the camera is denied or broken. */
  fallbackActions?: ReactNode;
};

/** A live camera and a field for typed codes. The camera runs only while its screen is in front. */
export function BarcodeScanner({
  onScan,
  hint = 'Point at the barcode',
  typedEntryLabel = 'Type the barcode',
  error,
  fallbackActions,
}: BarcodeScannerProps): ReactElement {
  const isFocused = useIsFocused();
  const isPermitted = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Column gap="md">
      {isPermitted === false || hasFailed ? (
        <CameraUnavailableCard isDenied={!isPermitted} onRetry={() => setHasFailed(false)}>
          {fallbackActions}
        </CameraUnavailableCard>
      ) : (
        <View style={styles.picture}>
          {isPermitted && isFocused && (
            <Viewfinder hint={hint} onScan={onScan} onError={() => setHasFailed(true)} />
          )}
        </View>
      )}
      <TypedCodeField label={typedEntryLabel} onSubmit={(value) => onScan({ value, symbology: 'typed' })} />
      {error && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: 272,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surface,
  },
});
