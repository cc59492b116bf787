import { type Bucket, countDishes, isSourceOutdated, type RatedDish } from '@alpha-gal/domain';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { Column, formatMonth, Notice, Text } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { BucketBar } from '../bucket-bar.tsx';
import { BucketFilter } from './bucket-filter.tsx';

type MenuSummaryProps = {
  dishes: RatedDish[];
  selectedBucket: Bucket | null;
  onSelectBucket: (bucket: Bucket | null) => void;
};

export function MenuSummary({ dishes, selectedBucket, onSelectBucket }: MenuSummaryProps): ReactElement {
  const { sensitivityLevel } = useSensitivityProfile();
  const currentDate = useCurrentDate();
  const counts = countDishes(dishes);
  const sourceDates = dishes.map(({ item }) => item.sourceDate).sort();
  const [oldestDate = ''] = sourceDates;
  const isOutdated = isSourceOutdated(oldestDate, currentDate);
  const subject = oldestDate === sourceDates.at(-1) ? 'This menu' : 'Part of this menu';

  return (
    <Column gap="sm">
      <BucketBar counts={counts} />
      <BucketFilter counts={counts} value={selectedBucket} onChange={onSelectBucket} />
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
