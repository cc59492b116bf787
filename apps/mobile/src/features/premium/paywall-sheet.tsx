import pillEmoji from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import type { ReactElement } from 'react';

import { Column, Emoji, Sheet, Text, useShowToast } from '../../ui/index.ts';
import { PremiumBenefits } from './premium-benefits.tsx';
import { PurchasePanel } from './purchase-panel.tsx';

type PaywallSheetProps = {
  title: string;
  message: string;
  onClose: () => void;
  /** Continues what the paywall interrupted; by default the sheet closes. */
  onActivated?: () => void;
};

export function PaywallSheet({
  title,
  message,
  onClose,
  onActivated = onClose,
}: PaywallSheetProps): ReactElement {
  const showToast = useShowToast();

  function handleActivated(): void {
    showToast({ message: 'Premium is on. Thank you.' });
    onActivated();
  }

  return (
    <Sheet onClose={onClose}>
      <Column gap="sm">
        <Emoji source={pillEmoji} size={56} />
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      <PremiumBenefits />
      <PurchasePanel onActivated={handleActivated} onDismiss={onClose} />
    </Sheet>
  );
}
