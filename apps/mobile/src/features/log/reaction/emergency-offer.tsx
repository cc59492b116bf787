import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, Text } from '../../../ui/index.ts';

const MESSAGE = 'This could be anaphylaxis. If it’s happening now, use epinephrine.';

export function EmergencyOffer({ onPress }: { onPress: () => void }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);
  return (
    <>
      <Text role="alert" variant="bodyStrong" color="avoidText" maxFontSizeMultiplier={1.4}>
        {MESSAGE}
      </Text>
      <Button label="Open emergency help" variant="emergency" icon={FirstAidIcon} onPress={onPress} />
    </>
  );
}
