import { router } from 'expo-router';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { IconTile, ListRow } from '../../ui/index.ts';
import { useEmergencyNumber } from './records.ts';

export function EmergencyNumberRow(): ReactElement {
  const emergencyNumber = useEmergencyNumber();
  return (
    <ListRow
      leading={<IconTile icon={PhoneIcon} />}
      title="Emergency number"
      subtitle={`${emergencyNumber} · Change it when you travel`}
      onPress={() => router.push('/emergency/number')}
    />
  );
}
