import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../../services/index.ts';
import { useAppSelector, useWrite } from '../../../store/index.ts';
import {
  Button,
  Column,
  DiscardGuard,
  PageTitle,
  Screen,
  StackHeader,
  TextField,
  useShowToast,
} from '../../../ui/index.ts';
import { MAX_TYPED_NAME_LENGTH, MAX_TYPED_NOTE_LENGTH, typedMedications } from './records.ts';

export function TypedMedicationScreen(): ReactElement {
  const { id = '', suggestedName = '' } = useLocalSearchParams<{ id?: string; suggestedName?: string }>();
  const { idGenerator } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const existing = useAppSelector((state) => typedMedications.selectById(state, id));
  const initialName = existing?.name ?? suggestedName.slice(0, MAX_TYPED_NAME_LENGTH);
  const [name, setName] = useState(initialName);
  const [note, setNote] = useState(existing?.note ?? '');
  const [error, setError] = useState<string>();
  const [isFinished, setIsFinished] = useState(false);

  function saveMedication(): void {
    if (isFinished) return;
    if (name.trim() === '') return setError('Enter the medication’s name.');
    const medication = { id: existing?.id ?? idGenerator.createId(), name: name.trim(), note: note.trim() };
    if (!write(typedMedications.save(medication))) return;
    showToast({ message: 'Saved to My medications' });
    setIsFinished(true);
  }

  function removeMedication(): void {
    if (!existing || !write(typedMedications.remove(id))) return;
    showToast({
      message: 'Removed from My medications',
      action: { label: 'Undo', onPress: () => write(typedMedications.save(existing)) },
    });
    setIsFinished(true);
  }

  return (
    <Screen header={<StackHeader />} footer={<Button label="Save" onPress={saveMedication} />}>
      <PageTitle
        title={existing ? 'Edit medication' : 'Type in a medication'}
        description="For a supplement, or anything that our catalog lacks. It goes on your list and your medical card, but we can’t rate it. Ask your pharmacist about its ingredients."
      />
      <Column gap="lg">
        <TextField
          label="Name and strength"
          maxLength={MAX_TYPED_NAME_LENGTH}
          value={name}
          error={error}
          onChangeText={setName}
        />
        <TextField
          label="Note (optional)"
          placeholder="Such as when you take it"
          multiline
          maxLength={MAX_TYPED_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </Column>
      {existing && <Button variant="plain" label="Remove from My medications" onPress={removeMedication} />}
      <DiscardGuard
        hasChanges={name !== initialName || note !== (existing?.note ?? '')}
        isFinished={isFinished}
      />
    </Screen>
  );
}
