import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, ListRow, radii, spacing } from '../../../ui/index.ts';
import type { TrendCount } from './trend-counts.ts';

type CountRowProps = { count: TrendCount; onOpen: (count: TrendCount) => void };

export function CountRow({ count, onOpen }: CountRowProps): ReactElement {
  const styles = useStyles();
  if (count.groups.length === 0) return <ListRow isPlain title={count.title} subtitle="None" />;
  return (
    <ListRow title={count.title} subtitle={count.description} onPress={() => onOpen(count)}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${count.share * 100}%` }]} />
      </View>
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
