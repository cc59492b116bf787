import cameraEmoji from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../../services/index.ts';
import { Button, Card, Column, Emoji, spacing, Text } from '../../../ui/index.ts';

type CameraUnavailableCardProps = { isDenied: boolean; onRetry: () => void; children?: ReactNode };

export function CameraUnavailableCard({
  isDenied,
  onRetry,
  children,
}: CameraUnavailableCardProps): ReactElement {
  const { linkOpener } = useServices();
  return (
    <Card>
      <Column gap="sm" style={{ alignItems: 'center', paddingVertical: spacing.sm }}>
        <Emoji source={cameraEmoji} size={64} />
        <Text role="heading" variant="section" isCentered>
          {isDenied ? 'Camera access is off' : 'The camera didn’t start'}
        </Text>
        <Text color="secondaryText" isCentered>
          {isDenied ? 'Allow it in Settings to scan' : 'Another app may be using it. Try again'}, or type the
          number below.
        </Text>
      </Column>
      {children}
      {isDenied ? (
        <Button label="Open Settings" variant="plain" onPress={() => void linkOpener.openAppSettings()} />
      ) : (
        <Button label="Try again" variant="plain" onPress={onRetry} />
      )}
    </Card>
  );
}
