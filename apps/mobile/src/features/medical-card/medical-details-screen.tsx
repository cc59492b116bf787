import { parsePhoneNumber } from '@alpha-gal/domain';
import { isEqual, mapValues } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useWrite } from '../../store/index.ts';
import {
  Button,
  Column,
  DiscardGuard,
  PageTitle,
  Screen,
  Section,
  StackHeader,
  TextField,
} from '../../ui/index.ts';
import {
  MAX_ALLERGIES_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  type MedicalDetails,
  medicalDetails,
  useMedicalDetails,
} from './records.ts';

export function MedicalDetailsScreen(): ReactElement {
  const write = useWrite();
  const savedDetails = useMedicalDetails();
  const [details, setDetails] = useState(savedDetails);
  const [phoneError, setPhoneError] = useState<string>();
  const [isFinished, setIsFinished] = useState(false);

  function getFieldProps(field: keyof MedicalDetails): {
    value: string;
    onChangeText: (text: string) => void;
  } {
    return {
      value: details[field],
      onChangeText: (text) => setDetails((current) => ({ ...current, [field]: text })),
    };
  }

  function saveDetails(): void {
    const trimmedDetails = mapValues(details, (text) => text.trim());
    const { contactName, contactPhone } = trimmedDetails;
    const hasContact = contactName !== '' || contactPhone !== '';
    if (hasContact && parsePhoneNumber(contactPhone) === null)
      setPhoneError('Enter your contact’s phone number, with the area code.');
    else setIsFinished(write(medicalDetails.save(trimmedDetails)));
  }

  return (
    <Screen header={<StackHeader />} footer={<Button label="Save" onPress={saveDetails} />}>
      <PageTitle
        title="Your details"
        description="All optional. They stay on this phone, unless you share the card."
      />
      <Column gap="lg">
        <TextField
          label="Your name"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          {...getFieldProps('fullName')}
        />
        <TextField
          label="Other allergies"
          placeholder="Such as penicillin or latex, or “none”"
          multiline
          maxLength={MAX_ALLERGIES_LENGTH}
          {...getFieldProps('otherAllergies')}
        />
      </Column>
      <Section title="Emergency contact">
        <TextField label="Contact’s name" maxLength={MAX_NAME_LENGTH} {...getFieldProps('contactName')} />
        <TextField
          label="Contact’s phone"
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
          error={phoneError}
          {...getFieldProps('contactPhone')}
        />
      </Section>
      <DiscardGuard hasChanges={!isEqual(details, savedDetails)} isFinished={isFinished} />
    </Screen>
  );
}
