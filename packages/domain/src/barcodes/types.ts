/** The kinds of code that the camera reads, under expo-camera's names. */
export const SYMBOLOGIES = [
  'upc_a',
  'upc_e',
  'ean8',
  'ean13',
  'itf14',
  'datamatrix',
  'code128',
  'code39',
] as const;

export type Symbology = (typeof SYMBOLOGIES)[number] | 'typed';

/** A code exactly as the camera or the keyboard delivered it. */
export type ScannedCode = { value: string; symbology: Symbology };

export type GtinError = 'characters' | 'length' | 'check-digit';

export type GtinResult = { gtin: string; error?: never } | { gtin?: never; error: GtinError };
