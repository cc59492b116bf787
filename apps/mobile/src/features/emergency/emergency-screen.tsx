import { EMERGENCY_MEDICATIONS } from '@alpha-gal/catalog';
import type { ReactElement } from 'react';

import {
  bandColors,
  BandScreen,
  Card,
  Column,
  Disclaimer,
  ListCard,
  Section,
  spacing,
  StackHeader,
  Text,
} from '../../ui/index.ts';
import { CallButton, getCallFailureAdvice } from './call-button.tsx';
import { DoseTimer } from './dose-timer.tsx';
import { EmergencySteps, EmergencySymptoms } from './emergency-guidance.tsx';
import { EmergencyNumberRow } from './emergency-number-row.tsx';
import { EmergencyProductRow } from './emergency-product-row.tsx';
import { useEmergencyNumber } from './records.ts';

const bandTextStyle = { color: bandColors.emergency.text };

export function EmergencyScreen(): ReactElement {
  const emergencyNumber = useEmergencyNumber();
  return (
    <BandScreen
      colors={bandColors.emergency}
      header={
        <StackHeader isClose>
          <Text variant="detailStrong" style={bandTextStyle}>
            Always free · Works offline
          </Text>
        </StackHeader>
      }
      band={
        <>
          <Text role="heading" variant="title" style={bandTextStyle}>
            {'Severe reaction?\nUse epinephrine now.'}
          </Text>
          <Text style={[bandTextStyle, { marginBottom: spacing.xs }]}>
            Trouble breathing, tight throat, faintness, hives all over, repeated vomiting or severe stomach
            pain.
          </Text>
          <CallButton variant="onEmergencyBand" />
        </>
      }
    >
      <Column gap="md">
        <DoseTimer />
        <EmergencySteps />
      </Column>
      <EmergencySymptoms />
      <Section title="If the call fails">
        <Card>
          <Text>{getCallFailureAdvice(emergencyNumber)}</Text>
        </Card>
        <ListCard>
          <EmergencyNumberRow />
        </ListCard>
      </Section>
      <Section title="Epinephrine products">
        <ListCard>
          {EMERGENCY_MEDICATIONS.map((record) => (
            <EmergencyProductRow key={record.sourceId} record={record} />
          ))}
        </ListCard>
      </Section>
      <Disclaimer />
    </BandScreen>
  );
}
