import { router } from 'expo-router';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/index.ts';
import { IconTile, ListCard, ListRow } from '../../../ui/index.ts';
import { savedMedications } from './records.ts';

export function openRefillScanner(savedId: string): void {
  router.push({ pathname: '/medications/scan', params: { savedId } });
}

/** Renders nothing for a product that is not saved. */
export function RefillRow({ id }: { id: string }): ReactElement | null {
  const isSaved = useAppSelector((state) => savedMedications.selectById(state, id) !== undefined);
  if (!isSaved) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={BarcodeIcon} />}
        title="Check my refill"
        subtitle="A refill can come from another maker"
        onPress={() => openRefillScanner(id)}
      />
    </ListCard>
  );
}
