import type { ReactElement } from 'react';

import { PaywallSheet } from '../../premium/index.ts';

export function QuotaPaywall({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <PaywallSheet
      title="No searches left today"
      message="They reset at midnight. Emergency lookups and high-risk warnings are always free."
      onClose={onClose}
    />
  );
}
