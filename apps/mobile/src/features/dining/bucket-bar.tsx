import type { BucketCounts } from '@alpha-gal/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { bandColors, radii, useColors, useIsDarkTheme, VERDICTS } from '../../ui/index.ts';
import { BUCKETS_BEST_FIRST } from './descriptions.ts';

/** Shows proportions only; the counts always stand beside it as text. */
export function BucketBar({ counts }: { counts: BucketCounts }): ReactElement {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {BUCKETS_BEST_FIRST.filter((bucket) => counts[bucket] > 0).map((bucket) => (
        <View
          key={bucket}
          style={[
            styles.segment,
            bucket === 'unknown' && styles.faded,
            {
              flex: counts[bucket],
              backgroundColor: isDarkTheme ? colors[VERDICTS[bucket].color] : bandColors[bucket].background,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 10 },
  segment: { minWidth: 10, borderRadius: radii.pill },
  faded: { opacity: 0.4 },
});
