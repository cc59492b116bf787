import { type ReactElement, useEffect, useState } from 'react';

import { useAppDispatch } from '../../../store/index.ts';
import { navigateBack, Screen, StackHeader } from '../../../ui/index.ts';
import { checkDetailAccess, type QuotaSubject, recordDetailOpened } from './quota.ts';
import { QuotaPaywall } from './quota-paywall.tsx';

/** Counts a detail once it has loaded, so that a failed request costs nothing, and covers deep links. */
export function QuotaGate({
  product,
  children,
}: {
  product: QuotaSubject;
  children: ReactElement;
}): ReactElement {
  const dispatch = useAppDispatch();
  // Decided once, so that neither midnight nor a refetch closes or recounts an open detail.
  const [admittedProduct, setAdmittedProduct] = useState(() =>
    dispatch(checkDetailAccess(product)) ? product : null,
  );
  useEffect(() => {
    if (admittedProduct) dispatch(recordDetailOpened(admittedProduct));
  }, [dispatch, admittedProduct]);

  if (admittedProduct) return children;
  return (
    <Screen header={<StackHeader />}>
      <QuotaPaywall onClose={navigateBack} onActivated={() => setAdmittedProduct(product)} />
    </Screen>
  );
}
