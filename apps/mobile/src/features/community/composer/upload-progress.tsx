import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Column, createThemedStyles, radii, Text } from '../../../ui/index.ts';

export function UploadProgress({
  progress,
  onCancel,
}: {
  progress: number;
  onCancel: () => void;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <>
      <Column
        accessible
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        gap="sm"
      >
        <Text variant="detailStrong">
          {percentage < 100 ? `Uploading, ${percentage}%` : 'Removing location data…'}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
      </Column>
      <Button label="Cancel upload" variant="plain" onPress={onCancel} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
