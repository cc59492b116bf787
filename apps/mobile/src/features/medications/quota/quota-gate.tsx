import type { MedicationRecord } from '@alpha-gal/domain';
import { type ReactElement, useEffect, useState } from 'react';

import { useAppDispatch } from '../../../store/index.ts';
import { navigateBack, Screen, StackHeader } from '../../../ui/index.ts';
import { checkDetailAccess, recordDetailOpened } from './quota.ts';
import { QuotaPaywall } from './quota-paywall.tsx';

/** Counts a detail once it has loaded, so that a failed request costs nothing, and covers deep links. */
export function QuotaGate({
  record,
  children,
}: {
  record: MedicationRecord;
  children: ReactElement;
}): ReactElement {
  const dispatch = useAppDispatch();
  // Decided once, so that neither midnight nor a refetch closes or recounts an open detail.
  const [admittedRecord] = useState(() => (dispatch(checkDetailAccess(record)) ? record : null));
  useEffect(() => {
    if (admittedRecord) dispatch(recordDetailOpened(admittedRecord));
  }, [dispatch, admittedRecord]);

  if (admittedRecord) return children;
  return (
    <Screen header={<StackHeader />}>
      <QuotaPaywall onClose={navigateBack} />
    </Screen>
  );
}
