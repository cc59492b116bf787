import { type ReactElement, useEffect, useState } from 'react';

import type { HealthAccess } from '../../services/health.ts';
import { useServices } from '../../services/index.ts';
import { Button, navigateBack, Notice, Screen, StackHeader, useShowToast } from '../../ui/index.ts';
import { ConnectHealthButton } from './connect-health-button.tsx';
import { ACCESS_INSTRUCTIONS } from './vital-labels.ts';
import { VitalsRationale } from './vitals-rationale.tsx';

export function VitalsAccessScreen(): ReactElement {
  const { health } = useServices();
  const showToast = useShowToast();
  const [access, setAccess] = useState<HealthAccess | null>(null);
  useEffect(() => {
    health.getAccess().then(setAccess, () => setAccess('unavailable'));
  }, [health]);

  function openSettings(): void {
    health.openSettings().catch(() => showToast({ message: `Couldn’t open ${health.storeName}.` }));
  }

  const hasAnswered = access === 'requested' || access === 'denied';
  return (
    <Screen
      header={<StackHeader />}
      footer={
        (access === 'not-requested' && <ConnectHealthButton onFinish={navigateBack} />) ||
        (hasAnswered && <Button label={`Open ${health.storeName}`} onPress={openSettings} />)
      }
    >
      <VitalsRationale />
      {hasAnswered && (
        <Notice tone="brand" title="To allow access" message={ACCESS_INSTRUCTIONS[health.storeName]} />
      )}
      {access === 'unavailable' && (
        <Notice
          message={`${health.storeName} is missing or out of date on this phone. Install or update it, then come back.`}
        />
      )}
    </Screen>
  );
}
