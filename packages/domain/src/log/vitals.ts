import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { mean } from 'es-toolkit';

import { isTimeInInterval, type TimeInterval } from './history.ts';

/** Heart rate is in beats per minute, and HRV in milliseconds. */
export type VitalType = 'heartRate' | 'hrv';
export type VitalSample = { time: number; value: number };
export type VitalAggregate = TimeInterval & { average: number; min: number; max: number };

/** Minutes are elapsed time; days are local calendar days. */
export type AggregationStep = { unit: 'minute' | 'day'; count: number };
export type AggregateQuery = TimeInterval & { step: AggregationStep };

export type ValueAxis = { min: number; max: number };

const AXIS_STEP = 20;

/** For a store that has no aggregates of its own. A step without samples has no aggregate. */
export function aggregateSamples(samples: VitalSample[], query: AggregateQuery): VitalAggregate[] {
  const sortedSamples = samples
    .filter(({ time }) => isTimeInInterval(time, query))
    .sort((left, right) => left.time - right.time);
  let endIndex = 0;
  return splitIntoSteps(query).flatMap((interval) => {
    const startIndex = endIndex;
    while ((sortedSamples[endIndex]?.time ?? Infinity) < interval.endTime) endIndex += 1;
    const values = sortedSamples.slice(startIndex, endIndex).map(({ value }) => value);
    if (values.length === 0) return [];
    return {
      ...interval,
      average: mean(values),
      // A spread of this many arguments could overflow the stack.
      min: values.reduce((min, value) => Math.min(min, value)),
      max: values.reduce((max, value) => Math.max(max, value)),
    };
  });
}

function splitIntoSteps({ startTime, endTime, step }: AggregateQuery): TimeInterval[] {
  const addStep = step.unit === 'day' ? addDays : addMinutes;
  const intervals: TimeInterval[] = [];
  for (let time = startTime; time < endTime;) {
    const nextTime = Math.min(addStep(time, step.count).getTime(), endTime);
    intervals.push({ startTime: time, endTime: nextTime });
    time = nextTime;
  }
  return intervals;
}

/** Splits `aggregates`, oldest first, wherever a step has no data, so that no line is drawn across it. */
export function splitAtGaps(aggregates: VitalAggregate[]): VitalAggregate[][] {
  const segments: VitalAggregate[][] = [];
  for (const aggregate of aggregates) {
    const segment = segments.at(-1);
    if (segment?.at(-1)?.endTime === aggregate.startTime) segment.push(aggregate);
    else segments.push([aggregate]);
  }
  return segments;
}

/** Round limits around the averages of `aggregates`, which must not be empty. */
export function getValueAxis(aggregates: VitalAggregate[]): ValueAxis {
  const averages = aggregates.map(({ average }) => average);
  return {
    min: Math.floor(Math.min(...averages) / AXIS_STEP) * AXIS_STEP,
    max: (Math.floor(Math.max(...averages) / AXIS_STEP) + 1) * AXIS_STEP,
  };
}
