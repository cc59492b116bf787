import type { ReactElement } from 'react';

import { MedicationRoute } from './medication-route.tsx';
import { MedicationVerdict } from './medication-verdict.tsx';

export function MedicationDetailScreen(): ReactElement {
  return (
    <MedicationRoute>
      {({ value, cachedAt }) => <MedicationVerdict medication={value} cachedAt={cachedAt} />}
    </MedicationRoute>
  );
}
