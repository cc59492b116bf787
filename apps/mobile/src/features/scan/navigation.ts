import type { ScannedCode } from '@alpha-gal/domain';
import { router } from 'expo-router';

import type { PhotoSource } from './label/use-label-photo.ts';

export type LabelCheckParams = {
  /** Opens this recent check's result instead of an empty form. */
  id?: string;
  source?: PhotoSource;
  /** The barcode of the package whose label is checked. */
  gtin?: string;
};

export function openLabelCheck(params: LabelCheckParams = {}): void {
  router.push({ pathname: '/check/label', params });
}

export function openProductCheck(code: ScannedCode): void {
  router.push({ pathname: '/check/product', params: code });
}

export function openMedicationCode(code: ScannedCode): void {
  router.push({ pathname: '/medications/code', params: code });
}

export function returnToScanTab(): void {
  router.dismissTo('/scan');
}
