import { getEmergencyNumber } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { useServices } from '../../services/index.ts';
import { Section } from '../../ui/index.ts';
import { CallNumberButton } from './call-button.tsx';
import { EmergencySteps, EmergencySymptoms } from './emergency-guidance.tsx';

/** The essentials of the emergency screen, without the store or the navigator, for when those have failed. */
export function EmergencyFallback(): ReactElement {
  const { dialer } = useServices();
  return (
    <>
      <Section title="Severe reaction? Use epinephrine now.">
        <CallNumberButton variant="emergency" emergencyNumber={getEmergencyNumber(dialer.getRegionCode())} />
        <EmergencySteps />
      </Section>
      <EmergencySymptoms />
    </>
  );
}
