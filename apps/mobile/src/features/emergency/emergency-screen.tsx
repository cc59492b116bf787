import { router } from 'expo-router';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/index.ts';
import {
  bandColors,
  BandScreen,
  Button,
  Card,
  Column,
  Disclaimer,
  ListCard,
  Section,
  spacing,
  StackHeader,
  Text,
} from '../../ui/index.ts';
import { selectBundledRecords } from './bundled-records.ts';
import { CallButton, getCallFailureAdvice } from './call-button.tsx';
import { DoseTimer } from './dose-timer.tsx';
import { EmergencySteps, EmergencySymptoms } from './emergency-guidance.tsx';
import { EmergencyNumberRow } from './emergency-number-row.tsx';
import { EmergencyProductRow } from './emergency-product-row.tsx';
import { useEmergencyNumber } from './records.ts';

const bandTextStyle = { color: bandColors.emergency.text };

export function EmergencyScreen(): ReactElement {
  const emergencyNumber = useEmergencyNumber();
  const products = useAppSelector(selectBundledRecords).emergency;
  return (
    <BandScreen
      colors={bandColors.emergency}
      header={
        <StackHeader isClose>
          <Text variant="detailStrong" maxFontSizeMultiplier={1.3} style={bandTextStyle}>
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
        <Button
          variant="secondary"
          icon={IdentificationCardIcon}
          label="Medical card"
          onPress={() => router.push('/medical-card')}
        />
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
          {products.map((record) => (
            <EmergencyProductRow key={record.sourceId} record={record} />
          ))}
        </ListCard>
      </Section>
      <Disclaimer />
    </BandScreen>
  );
}
