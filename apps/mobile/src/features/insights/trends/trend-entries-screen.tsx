import { groupEntriesByDay } from '@alpha-gal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Column,
  Disclaimer,
  EmptyState,
  navigateBack,
  PageTitle,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../../ui/index.ts';
import { TimelineList } from '../../log/index.ts';
import { parseDayCount } from '../day-ranges.ts';
import { TRENDS } from '../insight-tools.ts';
import { PremiumGate } from '../premium-gate.tsx';
import { useTrends } from './use-trends.ts';

export function TrendEntriesScreen(): ReactElement {
  return (
    <PremiumGate tool={TRENDS}>
      <TrendEntries />
    </PremiumGate>
  );
}

function TrendEntries(): ReactElement {
  const params = useLocalSearchParams<{ id: string; dayCount: string }>();
  const insets = useSafeAreaInsets();
  const dayCount = parseDayCount(params.dayCount);
  const { counts } = useTrends(dayCount);
  const count = Object.values(counts)
    .flat()
    .find(({ id }) => id === params.id);
  const groups = count?.groups ?? [];
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Editing an entry can remove the selected group.
  const group = groups[selectedIndex] ?? groups[0];
  const days = groupEntriesByDay(group?.entries ?? []);

  return (
    <Screen isFixed header={<StackHeader title={`Last ${dayCount} days`} />}>
      <TimelineList
        days={days}
        hasDayTitles
        header={
          <Column gap="lg">
            {count && <PageTitle title={count.title} description={count.description} />}
            {groups.length > 1 && (
              <SegmentedControl
                label="Meals"
                options={groups.map(({ label }, index) => ({ value: index, label }))}
                value={selectedIndex}
                onChange={setSelectedIndex}
              />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            emoji={TRENDS.emoji}
            title="This count has changed"
            message="Your log no longer has enough entries for it."
          >
            <Button label="Go back" onPress={navigateBack} />
          </EmptyState>
        }
        footer={
          <Column style={{ paddingBottom: insets.bottom }}>
            <Disclaimer />
          </Column>
        }
      />
    </Screen>
  );
}
