import type { Collection } from '../../store/index.ts';

export { BarcodeScanner } from './barcode/barcode-scanner.tsx';
export { GTIN_ERROR_MESSAGES } from './barcode/gtin-error-messages.ts';
export { LabelPhotoInput } from './label/label-photo-input.tsx';
export { useProductLookup } from './product/use-product-lookup.ts';

export const scanCollections: Collection[] = [];
