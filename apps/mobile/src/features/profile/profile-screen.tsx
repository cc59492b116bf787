import type { ReactElement } from 'react';

import { Disclaimer, ListCard, Screen, Section, StackHeader } from '../../ui/index.ts';
import { AboutSection } from '../about/index.ts';
import { AccountCard } from '../account/index.ts';
import { EmergencyNumberRow, ExactAlarmNotice } from '../emergency/index.ts';
import { CalibrationRow, ExportRow, TrendsRow } from '../insights/index.ts';
import { CheckInRow } from '../log/index.ts';
import { MyMedicationsRow } from '../medications/index.ts';
import { OfflineCatalogRow } from '../offline-catalog/index.ts';
import { PremiumRow } from '../premium/index.ts';
import { SensitivitySection, TolerancesSection } from '../sensitivity/index.ts';
import { WatchStatusRow } from '../watch/index.ts';
import { DataSection } from './data-section.tsx';

export function ProfileScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Profile" />}>
      <AccountCard />
      <SensitivitySection />
      <TolerancesSection />
      <Section title="In an emergency">
        <ListCard>
          <EmergencyNumberRow />
          <MyMedicationsRow />
        </ListCard>
        <ExactAlarmNotice />
      </Section>
      <Section title="Reminders and watch">
        <ListCard>
          <CheckInRow />
          <WatchStatusRow />
        </ListCard>
      </Section>
      <Section title="Premium">
        <ListCard>
          <PremiumRow />
          <OfflineCatalogRow />
          <TrendsRow />
          <CalibrationRow />
          <ExportRow />
        </ListCard>
      </Section>
      <AboutSection />
      <DataSection />
      <Disclaimer />
    </Screen>
  );
}
