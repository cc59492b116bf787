import {
  getDistinctMeals,
  getHistoryInterval,
  getLogEntries,
  type Meal,
  repeatMealItem,
} from '@alpha-gal/domain';
import { type ReactElement, useMemo } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { formatRelativeTime, ListCard, Section } from '../../../ui/index.ts';
import { useSensitivityProfile } from '../../sensitivity/index.ts';
import { EntryRow } from '../entries/entry-row.tsx';
import { useLogRecords } from '../use-log-records.ts';

const RECENT_MEAL_COUNT = 4;

/** `onRepeat` receives the meal with the verdicts that its row shows, which follow the current profile. */
export function RecentMeals({ onRepeat }: { onRepeat: (meal: Meal) => void }): ReactElement | null {
  const currentDate = useCurrentDate();
  const profile = useSensitivityProfile();
  const records = useLogRecords(getHistoryInterval(currentDate, false));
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
          <EntryRow
            key={meal.id}
            entry={{ kind: 'meal', time: Date.parse(meal.eatenAt), record: meal }}
            timeLabel={formatRelativeTime(new Date(meal.eatenAt), currentDate)}
            onPress={() => onRepeat(meal)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
