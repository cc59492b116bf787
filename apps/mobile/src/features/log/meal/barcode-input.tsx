import { MAX_ITEM_NAME_LENGTH } from '@alpha-gal/api';
import {
  createMealItem,
  describeProduct,
  type GtinResult,
  type MealItem,
  parseGtin,
  resolveProduct,
} from '@alpha-gal/domain';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Column, formatMonth, ListSkeleton, Notice } from '../../../ui/index.ts';
import { BarcodeScanner, GTIN_ERROR_MESSAGES, useProductLookup } from '../../scan/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';

type BarcodeInputProps = {
  onAddItem: (item: MealItem) => void;
  onUnavailable: (cause: 'not-found' | 'offline' | 'failed') => void;
};

/** Adds each product that the catalog knows as soon as it is scanned. */
export function BarcodeInput({ onAddItem, onUnavailable }: BarcodeInputProps): ReactElement {
  const profile = useSensitivityProfile();
  const [scan, setScan] = useState<GtinResult | null>(null);
  const lookup = useProductLookup(scan?.gtin);

  const reportLookup = useEffectEvent(() => {
    if (lookup.status === 'found') {
      const { product } = lookup;
      const name = describeProduct(product).title.slice(0, MAX_ITEM_NAME_LENGTH);
      onAddItem({ ...createMealItem(name, resolveProduct(product), profile), barcode: product.gtin });
    } else if (lookup.status !== 'idle' && lookup.status !== 'loading') {
      onUnavailable(lookup.status);
    }
  });
  useEffect(() => reportLookup(), [scan, lookup.status]);

  return (
    <Column gap="md">
      <BarcodeScanner
        onScan={({ value }) => setScan(parseGtin(value))}
        error={scan?.error && GTIN_ERROR_MESSAGES[scan.error]}
      />
      {lookup.status === 'loading' && <ListSkeleton label="Looking up the barcode" rowCount={1} />}
      {lookup.status === 'found' && (
        <Notice
          tone="brand"
          message={`Added from a label dated ${formatMonth(lookup.product.sourceDate)}. Recipes change, so check the package too.`}
        />
      )}
    </Column>
  );
}
