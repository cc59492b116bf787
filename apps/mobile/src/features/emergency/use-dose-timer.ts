import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { attempt, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/index.ts';
import type { Notifications } from '../../services/notifications.ts';
import { useAppDispatch, useAppSelector } from '../../store/index.ts';
import { recordEpinephrineDose } from '../log/index.ts';
import { secondDoseDeadline } from './records.ts';

export const SECOND_DOSE_MINUTES = 5;
/** A timer from an earlier emergency must not tell the user to take a second dose. */
const TIMER_LIFETIME_HOURS = 1;
const NOTIFICATION_ID = 'second-dose';
const TICK_INTERVAL_MS = 250;

export type AlarmProblem = 'unavailable' | 'inexact';

type DoseTimer = {
  /** Null when no timer is running; `remainingSeconds` stops at 0. */
  countdown: { deadline: Date; remainingSeconds: number } | null;
  /** Why the user has to watch the screen, or null when the alarm will sound on time. */
  alarmProblem: AlarmProblem | null;
  /** True when the dose that was just marked is stored in the log. */
  isDoseLogged: boolean;
  startTimer: () => void;
  stopTimer: () => void;
};

export function useDoseTimer(): DoseTimer {
  const { clock, notifications } = useServices();
  const dispatch = useAppDispatch();
  const savedDeadline = useAppSelector(secondDoseDeadline.select);
  // The timer runs from this state, so that it also works when the phone's storage is full.
  const [deadline, setDeadline] = useState(savedDeadline ? new Date(savedDeadline) : null);
  const [currentDate, setCurrentDate] = useState(() => clock.getCurrentDate());
  const [alarmProblem, setAlarmProblem] = useState<AlarmProblem | null>(null);
  const [isDoseLogged, setIsDoseLogged] = useState(false);

  useEffect(() => {
    if (!deadline) return;
    const interval = setInterval(() => setCurrentDate(clock.getCurrentDate()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, deadline]);

  // Also runs for a restored timer, so that its warning about a missing alarm is restored with it.
  useEffect(() => {
    if (!deadline || deadline <= clock.getCurrentDate()) return;
    scheduleAlarm(notifications, deadline).then(setAlarmProblem, () => setAlarmProblem('unavailable'));
  }, [clock, notifications, deadline]);

  function startTimer(): void {
    const startDate = clock.getCurrentDate();
    const newDeadline = addMinutes(startDate, SECOND_DOSE_MINUTES);
    setCurrentDate(startDate);
    setDeadline(newDeadline);
    attempt(() => dispatch(secondDoseDeadline.save(newDeadline.toISOString())));
    const [saveError] = attempt(() => dispatch(recordEpinephrineDose(startDate)));
    setIsDoseLogged(saveError === null);
  }

  function stopTimer(): void {
    setDeadline(null);
    attempt(() => dispatch(secondDoseDeadline.remove()));
    notifications.cancel(NOTIFICATION_ID).catch(noop);
  }

  const isRunning = deadline !== null && differenceInHours(currentDate, deadline) < TIMER_LIFETIME_HOURS;
  const countdown = isRunning
    ? {
        deadline,
        remainingSeconds: Math.max(0, differenceInSeconds(deadline, currentDate, { roundingMethod: 'ceil' })),
      }
    : null;
  return { countdown, alarmProblem, isDoseLogged, startTimer, stopTimer };
}

async function scheduleAlarm(notifications: Notifications, deadline: Date): Promise<AlarmProblem | null> {
  if (!(await notifications.requestPermission())) return 'unavailable';
  await notifications.schedule({
    id: NOTIFICATION_ID,
    kind: 'alarm',
    title: `${SECOND_DOSE_MINUTES} minutes have passed`,
    body: 'No better, or worse again? Use your second device now.',
    date: deadline,
    path: '/emergency',
  });
  return (await notifications.hasExactAlarmPermission()) ? null : 'inexact';
}
