import { type Medication, rateIngredients } from '@alpha-gal/domain';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { useShare } from '../../../services/use-share.ts';
import {
  Button,
  Column,
  Disclaimer,
  OfflineNotice,
  PageTitle,
  Screen,
  StackHeader,
} from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { useAlternatives } from '../alternatives/use-alternatives.ts';
import { MedicationRoute } from '../detail/medication-route.tsx';
import { DocumentSectionCard, LargeText } from '../document/document-section-card.tsx';
import { formatAsText } from '../document/format-document.ts';
import { createPharmacistNote } from './create-note.ts';

export function PharmacistNoteScreen(): ReactElement {
  return <MedicationRoute>{({ value }) => <PharmacistNote medication={value} />}</MedicationRoute>;
}

function PharmacistNote({
  medication: { record, ingredientList },
}: {
  medication: Medication;
}): ReactElement {
  const profile = useSensitivityProfile();
  const alternatives = useAlternatives(record);
  const { share, isSharing } = useShare();
  const note = createPharmacistNote(record, rateIngredients(ingredientList, profile), profile, alternatives);
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <Button
            icon={ExportIcon}
            label="Share this note"
            isBusy={isSharing || alternatives.status === 'loading'}
            onPress={() => share((sharing) => sharing.shareText(formatAsText(note)))}
          />
          <Disclaimer />
        </>
      }
    >
      <Column gap="sm">
        <PageTitle title={note.title} />
        <LargeText>{note.introduction}</LargeText>
      </Column>
      <Column gap="md">
        {note.sections.map((section) => (
          <DocumentSectionCard key={section.title} section={section} />
        ))}
        {alternatives.status === 'failed' && (
          <OfflineNotice message="We couldn’t load the alternatives, so this note names none." />
        )}
      </Column>
    </Screen>
  );
}
