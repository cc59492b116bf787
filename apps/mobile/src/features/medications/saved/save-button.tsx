import type { Medication } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';

import { useServices } from '../../../services/index.ts';
import { useAppSelector, useWrite } from '../../../store/index.ts';
import { IconButton, useShowToast } from '../../../ui/index.ts';
import { type SavedMedication, savedMedications, saveMedication } from './records.ts';

export function SaveButton({ medication }: { medication: Medication }): ReactElement {
  const { haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const saved = useAppSelector((state) => savedMedications.selectById(state, medication.record.sourceId));

  function addMedication(): void {
    if (!write(saveMedication(medication))) return;
    haptics.playSuccess();
    showToast({
      message: 'Saved to My medications',
      action: { label: 'View', onPress: () => router.push('/medications/saved') },
    });
  }

  function removeMedication(entry: SavedMedication): void {
    if (!write(savedMedications.remove(entry.id))) return;
    showToast({
      message: 'Removed from My medications',
      action: { label: 'Undo', onPress: () => write(savedMedications.save(entry)) },
    });
  }

  return (
    <IconButton
      icon={BookmarkSimpleIcon}
      isFilled={saved !== undefined}
      label={saved ? 'Remove from My medications' : 'Save to My medications'}
      onPress={saved ? () => removeMedication(saved) : addMedication}
    />
  );
}
