import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useServices } from '../../services/index.ts';
import { Button, Card, Footnote, PageTitle, Screen, StackHeader, useShowToast } from '../../ui/index.ts';
import { useIsPremium } from './entitlement.ts';
import { PremiumBenefits } from './premium-benefits.tsx';
import { usePremiumStatusText } from './premium-row.tsx';
import { PurchasePanel } from './purchase-panel.tsx';

export function PremiumScreen(): ReactElement {
  const { purchases } = useServices();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const statusText = usePremiumStatusText();

  function openManagement(): void {
    purchases.openManagement().catch(() => showToast({ message: 'We can’t open the store right now.' }));
  }

  return (
    <Screen header={<StackHeader />}>
      <PageTitle title={isPremium ? 'You have Premium' : 'Premium'} description={statusText} />
      <Card>
        <PremiumBenefits />
      </Card>
      {isPremium ? (
        <Button label="Manage subscription" onPress={openManagement} />
      ) : (
        <PurchasePanel onActivated={noop} />
      )}
      <Footnote message="When Premium ends, nothing is deleted. Emergency help, food checks and logging are always free." />
    </Screen>
  );
}
