import { router } from 'expo-router';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactElement } from 'react';

import { Button } from '../../../ui/index.ts';

export function AskPharmacistButton({ id }: { id: string }): ReactElement {
  return (
    <Button
      icon={ChatCircleTextIcon}
      label="Ask your pharmacist"
      onPress={() => router.push({ pathname: '/medications/note', params: { id } })}
    />
  );
}
