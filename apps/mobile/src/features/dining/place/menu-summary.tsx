import { countDishes, isSourceOutdated, type RatedDish } from '@alpha-gal/domain';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { Badge, Column, formatMonth, Notice, Row, Text, VERDICTS } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { BucketBar } from '../bucket-bar.tsx';
import { BUCKETS_BEST_FIRST, describeCounts } from '../descriptions.ts';

export function MenuSummary({ dishes }: { dishes: RatedDish[] }): ReactElement {
  const { sensitivityLevel } = useSensitivityProfile();
  const currentDate = useCurrentDate();
  const counts = countDishes(dishes);
  const sourceDates = dishes.map(({ item }) => item.sourceDate).sort();
  const [oldestDate = ''] = sourceDates;
  const isOutdated = isSourceOutdated(oldestDate, currentDate);
  const subject = oldestDate === sourceDates.at(-1) ? 'This menu' : 'Part of this menu';

  return (
    <Column gap="md">
      <BucketBar counts={counts} />
      <Row accessible aria-label={describeCounts(counts)} gap="xs" isWrapping>
        {BUCKETS_BEST_FIRST.filter((bucket) => bucket === 'safe' || counts[bucket] > 0).map((bucket) => {
          const { labels, icon } = VERDICTS[bucket];
          const { color, tint } = VERDICTS[counts[bucket] > 0 ? bucket : 'unknown'];
          return (
            <Badge
              key={bucket}
              label={bucket === 'safe' ? `${counts.safe} ${labels.food}` : String(counts[bucket])}
              icon={icon}
              color={color}
              tint={tint}
            />
          );
        })}
      </Row>
      <Text variant="caption" color="secondaryText">
        {`At your level ${sensitivityLevel}, without drinks.${isOutdated ? '' : ` Menu from ${formatMonth(oldestDate)}.`}`}
      </Text>
      {isOutdated && (
        <Notice
          icon={ClockCounterClockwiseIcon}
          message={`${subject} is from ${oldestDate.slice(0, 4)}. Dishes and recipes may have changed.`}
        />
      )}
    </Column>
  );
}
