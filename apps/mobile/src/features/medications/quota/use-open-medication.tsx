import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useAppDispatch } from '../../../store/index.ts';
import { checkDetailAccess, type QuotaSubject } from './quota.ts';
import { QuotaPaywall } from './quota-paywall.tsx';

type MedicationOpener = { openMedication: (product: QuotaSubject) => void; paywall: ReactElement | null };

/** Opens a product's detail, or the paywall when the quota is used up. The caller renders `paywall`. */
export function useOpenMedication(): MedicationOpener {
  const dispatch = useAppDispatch();
  const [blockedProduct, setBlockedProduct] = useState<QuotaSubject | null>(null);

  function openMedication(product: QuotaSubject): void {
    const hasAccess = dispatch(checkDetailAccess(product));
    setBlockedProduct(hasAccess ? null : product);
    if (hasAccess) router.push({ pathname: '/medications/[id]', params: { id: product.sourceId } });
  }

  return {
    openMedication,
    paywall: blockedProduct && (
      <QuotaPaywall
        onClose={() => setBlockedProduct(null)}
        onActivated={() => openMedication(blockedProduct)}
      />
    ),
  };
}
