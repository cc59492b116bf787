import { parsePhoneNumber } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { useServices } from '../../services/index.ts';
import { useShare } from '../../services/use-share.ts';
import {
  Button,
  Column,
  Disclaimer,
  IconButton,
  PageTitle,
  Screen,
  StackHeader,
  useShowToast,
} from '../../ui/index.ts';
import { DocumentSectionCard, formatAsHtml, LargeText } from '../medications/index.ts';
import { useMedicalDetails } from './records.ts';
import { CONTACT_SECTION_TITLE, useMedicalCard } from './use-medical-card.ts';

export function MedicalCardScreen(): ReactElement {
  const card = useMedicalCard();
  const { share, isSharing } = useShare();
  return (
    <Screen
      header={
        <StackHeader title="Medical card">
          <IconButton icon={PencilSimpleIcon} label="Edit my details" onPress={openDetails} />
        </StackHeader>
      }
      footer={
        <>
          <Button
            icon={ExportIcon}
            label="Share as PDF"
            isBusy={isSharing}
            onPress={() =>
              share((sharing) => sharing.sharePdf({ fileName: 'Medical card.pdf', html: formatAsHtml(card) }))
            }
          />
          <Disclaimer />
        </>
      }
    >
      <Column gap="sm">
        <PageTitle title={card.title} />
        <LargeText>{card.introduction}</LargeText>
      </Column>
      <Column gap="md">
        {card.sections.map((section) => (
          <DocumentSectionCard key={section.title} section={section}>
            {section.title === CONTACT_SECTION_TITLE && <ContactButton />}
          </DocumentSectionCard>
        ))}
      </Column>
    </Screen>
  );
}

function ContactButton(): ReactElement {
  const { dialer } = useServices();
  const showToast = useShowToast();
  const { contactName, contactPhone } = useMedicalDetails();
  const phoneNumber = parsePhoneNumber(contactPhone);
  if (phoneNumber === null) return <Button variant="secondary" label="Add a contact" onPress={openDetails} />;

  const callContact = (): void => {
    dialer
      .openDialer(phoneNumber)
      .catch(() => showToast({ message: `The call didn’t start. Dial ${contactPhone} on another phone.` }));
  };
  return (
    <Button
      variant="secondary"
      icon={PhoneIcon}
      label={`Call ${contactName || contactPhone}`}
      onPress={callContact}
    />
  );
}

function openDetails(): void {
  router.push('/medical-card/details');
}
