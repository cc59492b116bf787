import type { Bucket, BucketCounts } from '@alpha-gal/domain';
import type { ReactElement } from 'react';

import { Badge, Row, Touchable, VERDICTS } from '../../../ui/index.ts';
import { BUCKETS_BEST_FIRST } from '../descriptions.ts';

type BucketFilterProps = {
  counts: BucketCounts;
  value: Bucket | null;
  onChange: (bucket: Bucket | null) => void;
};

/** The number of dishes with each verdict. A tap keeps only those dishes, and a second tap shows all again. */
export function BucketFilter({ counts, value, onChange }: BucketFilterProps): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      {BUCKETS_BEST_FIRST.filter((bucket) => bucket === 'safe' || counts[bucket] > 0).map((bucket) => {
        const { labels, icon } = VERDICTS[bucket];
        const { color, tint } = VERDICTS[counts[bucket] > 0 ? bucket : 'unknown'];
        const isSelected = bucket === value;
        const fullLabel = `${counts[bucket]} ${labels.food}`;
        return (
          <Touchable
            key={bucket}
            role="checkbox"
            aria-label={fullLabel}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : bucket)}
          >
            <Badge
              label={bucket === 'safe' || isSelected ? fullLabel : String(counts[bucket])}
              icon={icon}
              color={isSelected ? tint : color}
              tint={isSelected ? color : tint}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}
