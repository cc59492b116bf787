import { keyBy } from 'es-toolkit';

import {
  BUCKETS_WORST_FIRST,
  COFACTORS,
  createReaction,
  EXPOSURE_KINDS,
  getDayInterval,
  MEAL_METHODS,
  SEVERITIES,
  SYMPTOMS,
  TREATMENTS,
} from '../src/index.ts';

export const CURRENT_DATE = new Date('2027-01-10T21:00');

const COLOR_NAMES = ['text', 'secondaryText', 'border', 'brand', 'heartRate', 'hrv'];

export function buildMeal(time, ingredientKeys = [], { name = 'Soup', ...fields } = {}) {
  const eatenAt = new Date(time).toISOString();
  const items = [{ name, bucketShown: 'caution', ingredientKeys }];
  return { id: eatenAt, eatenAt, method: 'text', items, notes: '', symptomNote: null, ...fields };
}

export function buildReaction(time, fields = {}) {
  const date = new Date(time);
  return { ...createReaction(date.toISOString(), date), symptoms: ['hives'], ...fields };
}

export function buildExposure(time, fields = {}) {
  const occurredAt = new Date(time).toISOString();
  return { id: occurredAt, occurredAt, kind: 'medication', name: '', notes: '', ...fields };
}

export function buildRecords(records = {}) {
  return { meals: [], reactions: [], exposures: [], ...records };
}

/** The 30 days up to `CURRENT_DATE`. Each label and color is its own key. */
export function buildReportContent(records, overrides = {}) {
  const createLabels = (keys) => keyBy(keys, (key) => key);
  return {
    interval: getDayInterval(CURRENT_DATE, 30),
    records: buildRecords(records),
    vitals: null,
    labels: {
      symptoms: createLabels(SYMPTOMS),
      severities: createLabels(SEVERITIES),
      treatments: createLabels(TREATMENTS),
      cofactors: createLabels(COFACTORS),
      exposures: createLabels(EXPOSURE_KINDS),
      methods: createLabels(MEAL_METHODS),
      buckets: createLabels(BUCKETS_WORST_FIRST),
      disclaimer: 'Sample disclaimer',
    },
    patient: { fullName: '', historyLines: [], otherAllergies: '', medicationLines: [] },
    colors: createLabels([...COLOR_NAMES, ...BUCKETS_WORST_FIRST.map((bucket) => `${bucket}Text`)]),
    currentDate: CURRENT_DATE,
    ...overrides,
  };
}

export function buildDailyAggregate(time, average) {
  return { ...getDayInterval(new Date(time), 1), average, min: average - 10, max: average + 10 };
}

export function buildVitals(aggregates) {
  return {
    storeName: 'Health Connect',
    hrvMethod: 'RMSSD',
    aggregates: { heartRate: [], hrv: [], ...aggregates },
  };
}
