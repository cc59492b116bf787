import { format } from 'date-fns/format';
import { subMinutes } from 'date-fns/subMinutes';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';

import { Button, Card, Column, Notice, Text } from '../../ui/index.ts';
import { type AlarmProblem, SECOND_DOSE_MINUTES, useDoseTimer } from './use-dose-timer.ts';

const ALARM_WARNINGS: Record<AlarmProblem, string> = {
  unavailable: 'Notifications are off, so no alarm will sound. Watch this timer.',
  inexact: 'On this phone the alarm can be minutes late. Watch this timer.',
};

export function DoseTimer(): ReactElement {
  const { countdown, alarmProblem, isDoseLogged, startTimer, stopTimer } = useDoseTimer();
  if (!countdown)
    return (
      <Button variant="secondary" icon={TimerIcon} label="Dose given: start timer" onPress={startTimer} />
    );

  const { deadline, remainingSeconds } = countdown;
  const isDue = remainingSeconds === 0;
  return (
    <Card>
      <Column>
        <Text variant="detail" color="secondaryText" isCentered>
          Dose given at {format(subMinutes(deadline, SECOND_DOSE_MINUTES), 'p')}
        </Text>
        <Text
          role={isDue ? 'alert' : 'timer'}
          variant={isDue ? 'subtitle' : 'verdict'}
          color={isDue ? 'avoidText' : 'text'}
          isCentered
        >
          {isDue ? `${SECOND_DOSE_MINUTES} minutes have passed` : formatCountdown(remainingSeconds)}
        </Text>
        <Text variant="bodyStrong" isCentered>
          {isDue
            ? 'No better, or worse again? Use your second device now.'
            : 'Keep your second device within reach.'}
        </Text>
      </Column>
      {alarmProblem && !isDue && <Notice message={ALARM_WARNINGS[alarmProblem]} />}
      {isDue && (
        <Button variant="secondary" icon={TimerIcon} label="Another dose given" onPress={startTimer} />
      )}
      <Button variant="plain" label="Stop timer" onPress={stopTimer} />
      {isDoseLogged && (
        <Text variant="caption" color="secondaryText" isCentered>
          The dose is in your log. Add symptoms when you’re safe.
        </Text>
      )}
    </Card>
  );
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
