import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/index.ts';
import { Button, Column, Notice } from '../../ui/index.ts';
import { useEmergencyNumber } from './records.ts';

export function getCallFailureAdvice(emergencyNumber: string): string {
  return `Dial ${emergencyNumber} on any other phone, and shout for someone nearby. In parts of the US you can text 911. Don’t drive yourself.`;
}

type CallButtonProps = { variant: 'emergency' | 'onEmergencyBand' };

export function CallButton({ variant }: CallButtonProps): ReactElement {
  return <CallNumberButton variant={variant} emergencyNumber={useEmergencyNumber()} />;
}

export function CallNumberButton({
  variant,
  emergencyNumber,
}: CallButtonProps & { emergencyNumber: string }): ReactElement {
  const { dialer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function callEmergencyServices(): void {
    setHasFailed(false);
    dialer.openDialer(emergencyNumber).catch(() => setHasFailed(true));
  }

  return (
    <Column gap="sm">
      <Button
        variant={variant}
        icon={PhoneIcon}
        label={`Call ${emergencyNumber}`}
        onPress={callEmergencyServices}
      />
      {hasFailed && (
        <Notice tone="avoid" title="The call didn’t start" message={getCallFailureAdvice(emergencyNumber)} />
      )}
    </Column>
  );
}
