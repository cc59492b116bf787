import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useAppDispatch } from '../../../store/index.ts';
import { checkDetailAccess, type QuotaSubject } from './quota.ts';
import { QuotaPaywall } from './quota-paywall.tsx';

type MedicationOpener = { openMedication: (product: QuotaSubject) => void; paywall: ReactElement | null };

/** Opens a product's detail, or the paywall when the quota is used up. The caller renders `paywall`. */
export function useOpenMedication(): MedicationOpener {
  const dispatch = useAppDispatch();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  return {
    openMedication(product) {
      if (dispatch(checkDetailAccess(product)))
        router.push({ pathname: '/medications/[id]', params: { id: product.sourceId } });
      else setIsPaywallOpen(true);
    },
    paywall: isPaywallOpen ? <QuotaPaywall onClose={() => setIsPaywallOpen(false)} /> : null,
  };
}
