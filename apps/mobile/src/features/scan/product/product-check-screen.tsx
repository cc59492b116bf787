import { formatGtin, parseGtin, type ScannedCode } from '@alpha-gal/domain';
import searchEmoji from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { useLocalSearchParams } from 'expo-router';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  radii,
  Screen,
  Skeleton,
  StackHeader,
} from '../../../ui/index.ts';
import { GTIN_ERROR_MESSAGES } from '../barcode/gtin-error-messages.ts';
import { openLabelCheck, openMedicationCode, returnToScanTab } from '../navigation.ts';
import { ProductResult } from './product-result.tsx';
import { useProductLookup } from './use-product-lookup.ts';

export function ProductCheckScreen(): ReactElement {
  const { value = '', symbology = 'typed' } = useLocalSearchParams<Partial<ScannedCode>>();
  const { gtin, error } = parseGtin(value);
  const lookup = useProductLookup(gtin);
  const photographLabel = (): void => openLabelCheck({ source: 'camera', gtin });

  if (lookup.status === 'found') return <ProductResult product={lookup.product} cachedAt={lookup.cachedAt} />;
  return (
    <Screen header={<StackHeader title={gtin && `Barcode ${formatGtin(gtin)}`} />}>
      {error && (
        <EmptyState emoji={searchEmoji} title="Check the barcode" message={GTIN_ERROR_MESSAGES[error]}>
          <Button label="Scan again" onPress={returnToScanTab} />
        </EmptyState>
      )}
      {lookup.status === 'loading' && (
        <>
          <Skeleton height={150} radius={radii.card} />
          <ListSkeleton label="Looking up the product" rowCount={3} />
        </>
      )}
      {lookup.status === 'not-found' && (
        <EmptyState
          emoji={searchEmoji}
          title="Not in our food catalog"
          message="That doesn’t mean it’s safe. The ingredient list on the package gives you an answer."
        >
          <Button label="Photograph the label" icon={CameraIcon} onPress={photographLabel} />
          <Button label="Type the ingredients" variant="secondary" onPress={() => openLabelCheck({ gtin })} />
          <Button
            label="It’s a medicine"
            variant="plain"
            onPress={() => openMedicationCode({ value, symbology })}
          />
        </EmptyState>
      )}
      {'retry' in lookup && (
        <ErrorState
          isOffline={lookup.status === 'offline'}
          offlineMessage="We can’t look up this barcode right now. A photo of the label works without a connection."
          onRetry={lookup.retry}
        >
          <Button
            label="Photograph the label"
            icon={CameraIcon}
            variant="secondary"
            onPress={photographLabel}
          />
        </ErrorState>
      )}
    </Screen>
  );
}
