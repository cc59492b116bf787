import {
  getDistinctMeals,
  getHistoryInterval,
  getLogEntries,
  getMealBucket,
  type Meal,
  repeatMealItem,
} from '@alpha-gal/domain';
import { type ReactElement, useMemo } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { useAppSelector } from '../../../store/index.ts';
import { EmojiTile, formatRelativeTime, ListCard, ListRow, Section, VerdictChip } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { getMealTitle } from '../entries/describe-entry.ts';
import { getMealEmoji } from '../entries/entry-emoji.ts';
import { selectLogRecords } from '../records.ts';

const RECENT_MEAL_COUNT = 4;

/** `onRepeat` receives the meal with the verdicts that its row shows, which follow the current profile. */
export function RecentMeals({ onRepeat }: { onRepeat: (meal: Meal) => void }): ReactElement | null {
  const currentDate = useCurrentDate();
  const profile = useSensitivityProfile();
  const records = useAppSelector(selectLogRecords);
  const recentMeals = useMemo(() => {
    const entries = getLogEntries(records, getHistoryInterval(currentDate, false));
    const meals = entries.flatMap(({ kind, record }) => (kind === 'meal' ? record : []));
    return getDistinctMeals(meals, RECENT_MEAL_COUNT).map((meal) => ({
      ...meal,
      items: meal.items.map((item) => repeatMealItem(item, profile)),
    }));
  }, [records, currentDate, profile]);

  if (recentMeals.length === 0) return null;
  return (
    <Section title="Tap to log again">
      <ListCard>
        {recentMeals.map((meal) => (
          <ListRow
            key={meal.id}
            leading={<EmojiTile source={getMealEmoji(meal)} />}
            title={getMealTitle(meal)}
            subtitle={`Last logged ${formatRelativeTime(new Date(meal.eatenAt), currentDate)}`}
            trailing={<VerdictChip bucket={getMealBucket(meal)} subject="food" />}
            onPress={() => onRepeat(meal)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
