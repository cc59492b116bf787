import type { ReactElement } from 'react';

import { PaywallSheet } from '../../premium/index.ts';

export function QuotaPaywall(props: { onClose: () => void; onActivated: () => void }): ReactElement {
  return (
    <PaywallSheet
      title="No searches left today"
      message="They reset at midnight. Emergency lookups and high-risk warnings are always free."
      {...props}
    />
  );
}
