import type { ReactElement } from 'react';

import { Disclaimer, Footnote, ListCard, Screen, Section, StackHeader } from '../../ui/index.ts';
import { EmergencyNumberRow } from '../emergency/index.ts';
import { SensitivitySection, TolerancesSection } from '../sensitivity/index.ts';

export function ProfileScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Profile" />}>
      <SensitivitySection />
      <TolerancesSection />
      <Section title="In an emergency">
        <ListCard>
          <EmergencyNumberRow />
        </ListCard>
      </Section>
      <Footnote message="What you save is kept on this phone, and left out of its cloud backup." />
      <Disclaimer />
    </Screen>
  );
}
