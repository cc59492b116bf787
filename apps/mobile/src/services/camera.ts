import type { ScannedCode } from '@alpha-gal/domain';
import type { ComponentType } from 'react';

export type BarcodeViewProps = {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so many times a second. */
  onScan: (code: ScannedCode) => void;
  /** The camera could not start. */
  onError: () => void;
};

export type Camera = {
  /** Never asks the user. */
  hasPermission(): Promise<boolean>;
  /** Asks the user if needed, and resolves to whether the camera is allowed. */
  requestPermission(): Promise<boolean>;
  /** The live picture. It fills its parent, and needs the permission. */
  BarcodeView: ComponentType<BarcodeViewProps>;
};
