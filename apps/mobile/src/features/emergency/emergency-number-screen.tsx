import { getEmergencyNumber, parsePhoneNumber } from '@alpha-gal/domain';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../services/index.ts';
import { useWrite } from '../../store/index.ts';
import { Button, DiscardGuard, PageTitle, Screen, StackHeader, TextField } from '../../ui/index.ts';
import { customEmergencyNumber, useEmergencyNumber } from './records.ts';

export function EmergencyNumberScreen(): ReactElement {
  const { dialer } = useServices();
  const write = useWrite();
  const savedNumber = useEmergencyNumber();
  const regionalNumber = getEmergencyNumber(dialer.getRegionCode());
  const [text, setText] = useState(savedNumber);
  const [error, setError] = useState<string>();
  const [isFinished, setIsFinished] = useState(false);

  function saveNumber(): void {
    const phoneNumber = parsePhoneNumber(text);
    if (phoneNumber === null) {
      setError(`Enter a phone number, such as ${regionalNumber}.`);
      return;
    }
    setIsFinished(
      write(
        phoneNumber === regionalNumber
          ? customEmergencyNumber.remove()
          : customEmergencyNumber.save(phoneNumber),
      ),
    );
  }

  return (
    <Screen header={<StackHeader />} footer={<Button label="Save" onPress={saveNumber} />}>
      <PageTitle
        title="Emergency number"
        description={`The call button dials this. For your phone’s region it is ${regionalNumber}; that does not change by itself when you travel.`}
      />
      <TextField
        label="Number"
        inputMode="tel"
        maxLength={24}
        value={text}
        error={error}
        onChangeText={setText}
      />
      {text !== regionalNumber && (
        <Button variant="plain" label={`Use ${regionalNumber}`} onPress={() => setText(regionalNumber)} />
      )}
      <DiscardGuard hasChanges={text !== savedNumber} isFinished={isFinished} />
    </Screen>
  );
}
