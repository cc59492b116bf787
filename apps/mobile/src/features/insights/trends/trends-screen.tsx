import { LOOKBACK_HOURS, MIN_SAMPLE_SIZE, type Trends } from '@alpha-gal/domain';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';

import {
  Button,
  Disclaimer,
  EmptyState,
  FilterChip,
  Notice,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../../ui/index.ts';
import { DAY_RANGES, DEFAULT_DAY_COUNT } from '../day-ranges.ts';
import { EXPORT, TRENDS } from '../insight-tools.ts';
import { PremiumGate } from '../premium-gate.tsx';
import { CountSection } from './count-section.tsx';
import type { TrendCount } from './trend-counts.ts';
import { useTrends } from './use-trends.ts';
import { WeeklySection } from './weekly-section.tsx';

const FEW_REACTIONS_MESSAGE = `Counted once this period has at least ${MIN_SAMPLE_SIZE} reactions.`;
const INGREDIENT_SAMPLE_MESSAGE = `An ingredient that may come from a mammal is counted once it is in at least ${MIN_SAMPLE_SIZE} logged meals.`;

export function TrendsScreen(): ReactElement {
  return (
    <PremiumGate tool={TRENDS}>
      <TrendsOverview />
    </PremiumGate>
  );
}

function TrendsOverview(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { interval, trends, counts } = useTrends(dayCount);

  function openCount({ id }: TrendCount): void {
    router.push({ pathname: '/trends/entries', params: { id, dayCount } });
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title={TRENDS.title}>
            <FilterChip
              label={EXPORT.title}
              icon={EXPORT.icon}
              onPress={() => router.push({ pathname: '/export', params: { dayCount } })}
            />
          </StackHeader>
          <SegmentedControl label="Range" options={DAY_RANGES} value={dayCount} onChange={setDayCount} />
        </>
      }
    >
      {trends.entries.length === 0 ? (
        <EmptyState
          emoji={TRENDS.emoji}
          title="Nothing to count yet"
          message={`Your log has no entries in the last ${dayCount} days. Trends appear as you log meals and reactions.`}
        >
          <Button label="Log a meal" icon={PlusIcon} onPress={() => router.push('/log/meal')} />
        </EmptyState>
      ) : (
        <>
          <WeeklySection interval={interval} trends={trends} counts={counts.weeks} onOpen={openCount} />
          <Notice
            tone="brand"
            title="Counts, not causes"
            message="They can’t show what caused a reaction, or that a food is safe. Go through them with your clinician."
          />
          <CountSection
            title="Ingredients"
            counts={counts.ingredients}
            emptyMessage={describeIngredientSample(trends)}
            footnote={`“Followed” means within ${LOOKBACK_HOURS} hours, and one reaction counts for every meal in that time. ${describeIngredientSample(trends)}`}
            onOpen={openCount}
          />
          <CountSection
            title="Time from meal to reaction"
            counts={counts.delays}
            emptyMessage={FEW_REACTIONS_MESSAGE}
            footnote="Measured from the last meal you logged. An earlier meal may matter more."
            onOpen={openCount}
          />
          <CountSection
            title="Around that time"
            counts={counts.cofactors}
            emptyMessage={
              trends.cofactors
                ? 'You noted no alcohol, exercise, NSAID, illness or tick bite with these reactions.'
                : FEW_REACTIONS_MESSAGE
            }
            onOpen={openCount}
          />
          <Disclaimer />
        </>
      )}
    </Screen>
  );
}

function describeIngredientSample({ uncountedIngredients }: Trends): string {
  if (uncountedIngredients.length === 0) return INGREDIENT_SAMPLE_MESSAGE;
  const names = uncountedIngredients.map(({ name }) => name).join('; ');
  return `${INGREDIENT_SAMPLE_MESSAGE} Too few to count: ${names}.`;
}
