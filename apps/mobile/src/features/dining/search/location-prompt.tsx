import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';

import { useServices } from '../../../services/index.ts';
import { Button, Card, Notice, Text, TextLink } from '../../../ui/index.ts';
import type { LocationStatus } from './use-user-position.ts';

type LocationPromptProps = { status: LocationStatus; onRequestPosition: () => void };

export function LocationPrompt({ status, onRequestPosition }: LocationPromptProps): ReactElement {
  const { linkOpener } = useServices();
  if (status === 'denied') {
    return (
      <Notice tone="brand" title="Location is off" message="Type a city above to see the restaurants there.">
        <TextLink size="detail" label="Open Settings" onPress={() => void linkOpener.openAppSettings()} />
      </Notice>
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice
        tone="brand"
        title="We couldn’t find you"
        message="Type a city above to see the restaurants there."
      >
        <TextLink size="detail" label="Try my location again" onPress={onRequestPosition} />
      </Notice>
    );
  }
  return (
    <Card>
      <Text role="heading" variant="subtitle">
        Find a place to eat
      </Text>
      <Text variant="detail" color="secondaryText">
        Use your location, or type a city above. We round your position to about a kilometer, and our server
        doesn’t keep it.
      </Text>
      <Button
        icon={NavigationArrowIcon}
        label={status === 'locating' ? 'Finding you' : 'Use my location'}
        isBusy={status === 'locating'}
        onPress={onRequestPosition}
      />
    </Card>
  );
}
