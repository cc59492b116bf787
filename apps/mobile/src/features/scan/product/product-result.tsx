import {
  describeProduct,
  formatGtin,
  isProductOutdated,
  isStoreAssignedGtin,
  type ProductRecord,
} from '@alpha-gal/domain';
import { attempt, compact } from 'es-toolkit';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useCurrentDate, useOpenUrl, useServices } from '../../../services/index.ts';
import { CacheNotice, useAppDispatch } from '../../../store/index.ts';
import { formatMonth, ListCard, ListRow, Notice, Section } from '../../../ui/index.ts';
import { openLabelCheck } from '../navigation.ts';
import { type FoodCheck, saveCheck } from '../records.ts';
import { CheckResult } from '../result/check-result.tsx';

type ProductResultProps = { product: ProductRecord; cachedAt: string | null };

export function ProductResult({ product, cachedAt }: ProductResultProps): ReactElement {
  const { gtin, source, sourceDate } = product;
  const check = useSavedCheck(product, cachedAt);
  const openUrl = useOpenUrl();
  const isOutdated = isProductOutdated(product, useCurrentDate());
  const isAmbiguous = isStoreAssignedGtin(gtin);
  const age = isOutdated
    ? `Label data from ${sourceDate.slice(0, 4)}. It may have changed.`
    : `Label data from ${formatMonth(sourceDate)}`;

  const notices = (
    <>
      <CacheNotice cachedAt={cachedAt} />
      {isAmbiguous && (
        <Notice
          title="Is this your product?"
          message="Stores reuse this kind of barcode, so it can belong to a different food. Photograph the label to be sure."
        />
      )}
      {isOutdated && (
        <Notice
          icon={ClockCounterClockwiseIcon}
          message="Recipes change. Photograph the label to check the package in your hand."
        />
      )}
    </>
  );

  return (
    <CheckResult
      check={check}
      details={compact([describeProduct(product).subtitle, age])}
      needsPhoto={isOutdated || isAmbiguous || check.text === ''}
      notices={notices}
    >
      <Section title="Source">
        <ListCard>
          <ListRow
            title={source.title}
            subtitle={`Supplied by the maker, ${formatMonth(sourceDate)}. It often leaves out the “Contains” and “May contain” lines.`}
            onPress={() => openUrl(source.url)}
          />
          <ListRow title="Barcode" subtitle={formatGtin(gtin)} />
          <ListRow
            title="Does your package say something else?"
            subtitle="Check its label instead."
            onPress={() => openLabelCheck({ gtin })}
          />
        </ListCard>
      </Section>
    </CheckResult>
  );
}

/** Adds the product to the recent checks. The user did not ask for that, so a failed write is silent. */
function useSavedCheck(product: ProductRecord, cachedAt: string | null): FoodCheck {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const check = useMemo<FoodCheck>(
    () => ({
      id: product.gtin,
      method: 'barcode',
      text: product.ingredientText ?? '',
      gtin: product.gtin,
      product,
      readAt: cachedAt ?? clock.getCurrentDate().toISOString(),
    }),
    [product, cachedAt, clock],
  );
  useEffect(() => void attempt(() => dispatch(saveCheck(check))), [check, dispatch]);
  return check;
}
