import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, radii, Row, Text } from '../../../ui/index.ts';
import type { DownloadProgress } from '../download/download-snapshot.ts';
import { formatPercentage } from './messages.ts';

export function DownloadProgressBar({ progress }: { progress: DownloadProgress }): ReactElement {
  const styles = useStyles();
  const isInstalling = progress.phase === 'installing';
  const label = isInstalling ? 'Checking and setting up…' : 'Downloading';
  const fraction = isInstalling ? 1 : progress.completedFraction;
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
    >
      <Row isSpaced>
        <Text variant="bodyStrong">{label}</Text>
        {!isInstalling && <Text color="secondaryText">{formatPercentage(fraction)}</Text>}
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
      <Text variant="detail" color="secondaryText">
        Keep the app open. You can leave this screen.
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.brand },
}));
