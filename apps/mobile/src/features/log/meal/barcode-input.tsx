import { MAX_ITEM_NAME_LENGTH } from '@alpha-gal/api';
import {
  createMealItem,
  describeProduct,
  type GtinResult,
  type MealItem,
  parseGtin,
  resolveProduct,
} from '@alpha-gal/domain';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { Column, formatMonth, ListSkeleton, Notice, Row, VerdictChip } from '../../../ui/index.ts';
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

  const product = lookup.status === 'found' ? lookup.product : null;
  const item = useMemo((): MealItem | null => {
    if (!product) return null;
    const name = describeProduct(product).title.slice(0, MAX_ITEM_NAME_LENGTH);
    return { ...createMealItem(name, resolveProduct(product), profile), barcode: product.gtin };
  }, [product, profile]);

  const reportLookup = useEffectEvent(() => {
    const { status } = lookup;
    if (item) onAddItem(item);
    else if (status === 'not-found' || status === 'offline' || status === 'failed') onUnavailable(status);
  });
  useEffect(() => reportLookup(), [scan, lookup.status]);

  return (
    <Column gap="md">
      <BarcodeScanner
        onScan={({ value }) => setScan(parseGtin(value))}
        error={scan?.error && GTIN_ERROR_MESSAGES[scan.error]}
      />
      {lookup.status === 'loading' && <ListSkeleton label="Looking up the barcode" rowCount={1} />}
      {product && item && (
        <Notice
          tone="brand"
          title={item.name}
          message={`Added from a label dated ${formatMonth(product.sourceDate)}. Recipes change, so check the package too.`}
        >
          <Row>
            <VerdictChip bucket={item.bucketShown} subject="food" />
          </Row>
        </Notice>
      )}
    </Column>
  );
}
