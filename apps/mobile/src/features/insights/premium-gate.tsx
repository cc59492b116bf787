import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { type ReactElement, useState } from 'react';

import { Button, Footnote, Screen, StackHeader } from '../../ui/index.ts';
import { PaywallSheet, useIsPremium } from '../premium/index.ts';
import type { InsightTool } from './insight-tools.ts';
import { ToolIntroduction } from './tool-introduction.tsx';

type PremiumGateProps = { tool: InsightTool; children: ReactElement };

export function PremiumGate({ tool, children }: PremiumGateProps): ReactElement {
  return useIsPremium() ? children : <LockedScreen tool={tool} />;
}

function LockedScreen({ tool }: { tool: InsightTool }): ReactElement {
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  return (
    <Screen
      header={<StackHeader title={tool.title} />}
      footer={
        <Button label="Unlock with Premium" icon={LockSimpleIcon} onPress={() => setIsPaywallOpen(true)} />
      }
    >
      <ToolIntroduction tool={tool} />
      <Footnote message="Logging, and choosing your level and tolerances yourself, are always free." />
      {isPaywallOpen && (
        <PaywallSheet
          title={tool.headline}
          message={tool.description}
          onClose={() => setIsPaywallOpen(false)}
        />
      )}
    </Screen>
  );
}
