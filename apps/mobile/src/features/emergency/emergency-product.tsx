import { formatIngredientName, formatMedicationTitle, type MedicationRecord } from '@alpha-gal/domain';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useOpenUrl } from '../../services/index.ts';
import {
  bandColors,
  BandScreen,
  Button,
  describeMedicationOrigin,
  Disclaimer,
  Footnote,
  ListCard,
  ListRow,
  MedicationFacts,
  Section,
  StackHeader,
  Text,
} from '../../ui/index.ts';
import { CallButton } from './call-button.tsx';

const bandTextStyle = { color: bandColors.emergency.text };

type EmergencyProductProps = { record: MedicationRecord; headerActions?: ReactNode };

/** An epinephrine product. It is never rated, so that nothing on screen can delay its use. */
export function EmergencyProduct({ record, headerActions }: EmergencyProductProps): ReactElement {
  const openUrl = useOpenUrl();
  const ingredientNames = uniq([...record.activeIngredientNames, ...record.inactiveIngredientNames]);
  return (
    <BandScreen
      colors={bandColors.emergency}
      header={<StackHeader>{headerActions}</StackHeader>}
      band={
        <>
          <Text role="heading" variant="title" style={bandTextStyle}>
            Do not delay epinephrine
          </Text>
          <Text variant="section" style={bandTextStyle}>
            {formatMedicationTitle(record)}
          </Text>
          <Text variant="detail" style={bandTextStyle}>
            {describeMedicationOrigin(record)}
          </Text>
        </>
      }
      footer={
        <>
          <CallButton variant="emergency" />
          <Disclaimer />
        </>
      }
    >
      <Section title="Ingredients">
        {ingredientNames.length > 0 && (
          <ListCard>
            {ingredientNames.map((name) => (
              <ListRow
                key={name}
                isPlain
                title={formatIngredientName(name)}
                trailing={
                  record.activeIngredientNames.includes(name) && (
                    <Text variant="detail" color="secondaryText">
                      Active
                    </Text>
                  )
                }
              />
            ))}
          </ListCard>
        )}
        {record.ingredientCompleteness !== 'complete' && (
          <Footnote message="The package has the full list." />
        )}
        <Footnote message="In a severe reaction, no ingredient is a reason to wait. Ask your pharmacist about them on a calm day." />
      </Section>
      <Button
        variant="secondary"
        label="See the emergency steps"
        onPress={() => router.dismissTo('/emergency')}
      />
      <MedicationFacts record={record} onOpenUrl={openUrl} />
    </BandScreen>
  );
}
