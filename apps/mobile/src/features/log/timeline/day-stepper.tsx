import type { Icon } from 'phosphor-react-native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';

import { useCurrentDate } from '../../../services/index.ts';
import { Column, Row, Section, spacing, Touchable, useColors } from '../../../ui/index.ts';
import { formatDayTitle } from './format-day-title.ts';
import type { TimelineState } from './use-timeline.ts';

export function DayStepper({ state }: { state: TimelineState }): ReactElement {
  const { timeline, showPreviousDay, showNextDay } = state;
  return (
    <Column style={{ paddingVertical: spacing.sm }}>
      <Section
        title={formatDayTitle(timeline.interval.startTime, useCurrentDate())}
        accessory={
          <Row gap="xs">
            <StepButton icon={CaretLeftIcon} label="Previous day" onPress={showPreviousDay} />
            <StepButton icon={CaretRightIcon} label="Next day" onPress={showNextDay} />
          </Row>
        }
      />
    </Column>
  );
}

type StepButtonProps = { icon: Icon; label: string; onPress?: () => void };

function StepButton({ icon: StepIcon, label, onPress }: StepButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={onPress} style={{ alignItems: 'center' }}>
      <StepIcon size={20} color={onPress ? colors.brand : colors.secondaryText} weight="bold" />
    </Touchable>
  );
}
