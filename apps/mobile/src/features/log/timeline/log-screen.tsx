import {
  AGGREGATION_STEPS,
  FREE_HISTORY_DAYS,
  PREMIUM_HISTORY_DAYS,
  type TimelineDayCount,
} from '@alpha-gal/domain';
import { router } from 'expo-router';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '../../../services/index.ts';
import {
  Button,
  Column,
  Disclaimer,
  EmojiTile,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  ScreenContent,
  SegmentedControl,
  spacing,
  TabHeader,
} from '../../../ui/index.ts';
import { PaywallSheet, useIsPremium } from '../../premium/index.ts';
import { MissingVitals, useVitals } from '../../vitals/index.ts';
import { MEAL_EMOJI } from '../entries/entry-emoji.ts';
import { AddEntrySheet } from './add-entry-sheet.tsx';
import { DayStepper } from './day-stepper.tsx';
import { HiddenEntriesNotice } from './hidden-entries-notice.tsx';
import { TimelineChart } from './timeline-chart.tsx';
import { TimelineList } from './timeline-list.tsx';
import { useTimeline } from './use-timeline.ts';

const EMPTY_LOG_TITLE = 'No meals yet — log your first one';

export function LogScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const state = useTimeline();
  const { timeline, isLogEmpty, hiddenCount } = state;
  const { vitals, reloadVitals } = useVitals(timeline.interval, AGGREGATION_STEPS[timeline.dayCount]);
  const [openSheet, setOpenSheet] = useState<'add' | 'paywall' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isSingleDay = timeline.dayCount === 1;
  const hasChart = timeline.entries.length > 0 || vitals.status !== 'missing';
  const hasContent = !isLogEmpty || vitals.status !== 'missing';

  function selectRange(dayCount: TimelineDayCount): void {
    if (dayCount > FREE_HISTORY_DAYS && !isPremium) setOpenSheet('paywall');
    else state.setDayCount(dayCount);
  }

  // It precedes the entries of a longer range, which can number thousands.
  const trendsButton = !isLogEmpty && (
    <Button
      variant="secondary"
      icon={ChartBarIcon}
      label="See trends"
      onPress={() => router.push('/trends')}
    />
  );

  return (
    <Screen
      isTab
      isFixed
      header={
        <>
          <TabHeader title="Log">
            <IconButton icon={PlusIcon} label="Add to your log" onPress={() => setOpenSheet('add')} />
          </TabHeader>
          {!isOnline && <OfflineNotice message="You’re offline. Meals still save on this phone." />}
          {hasContent && (
            <SegmentedControl<TimelineDayCount>
              label="Range"
              options={[
                { value: 1, label: 'Day' },
                { value: 7, label: '7 days' },
                { value: 30, label: '30 days' },
                { value: 365, label: 'Year', icon: isPremium ? undefined : LockSimpleIcon },
              ]}
              value={timeline.dayCount}
              onChange={selectRange}
            />
          )}
        </>
      }
    >
      {hasContent ? (
        <TimelineList
          days={timeline.days}
          hasDayTitles={!isSingleDay}
          header={
            <>
              {hasChart && <TimelineChart timeline={timeline} vitals={vitals} />}
              {isSingleDay ? (
                <DayStepper state={state} />
              ) : (
                <Column style={{ paddingTop: spacing.md }}>{trendsButton}</Column>
              )}
            </>
          }
          emptyState={
            <Column style={!isSingleDay && { paddingTop: spacing.lg }}>
              <ListCard>
                <ListRow
                  leading={<EmojiTile source={MEAL_EMOJI} />}
                  title={isLogEmpty ? EMPTY_LOG_TITLE : 'No entries'}
                  subtitle="Log a meal"
                  onPress={() => router.push('/log/meal')}
                />
              </ListCard>
            </Column>
          }
          footer={
            <Column gap="lg">
              {isSingleDay && trendsButton}
              {hiddenCount > 0 && (
                <HiddenEntriesNotice hiddenCount={hiddenCount} onUpgrade={() => setOpenSheet('paywall')} />
              )}
              {vitals.status === 'missing' && <MissingVitals cause={vitals.cause} onRetry={reloadVitals} />}
              <Disclaimer />
            </Column>
          }
        />
      ) : (
        <ScreenContent>
          <EmptyState
            emoji={MEAL_EMOJI}
            title={EMPTY_LOG_TITLE.replace('— ', '—\n')}
            message="Reactions can come hours after eating. A log helps you look back."
          >
            <Button label="Log a meal" icon={PlusIcon} onPress={() => router.push('/log/meal')} />
          </EmptyState>
        </ScreenContent>
      )}
      {openSheet === 'add' && <AddEntrySheet onClose={closeSheet} />}
      {openSheet === 'paywall' && (
        <PaywallSheet
          title="See your whole year"
          message={`The free log shows ${FREE_HISTORY_DAYS} days. Older entries stay stored, and Premium shows ${PREMIUM_HISTORY_DAYS} days of them.`}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
