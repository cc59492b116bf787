import type { AggregateQuery, VitalAggregate, VitalSample, VitalType } from '@alpha-gal/domain';

/** iOS never reports `denied`: there, a refusal is `requested` with no data. */
export type HealthAccess = 'unavailable' | 'not-requested' | 'denied' | 'requested';

/** Read access to the phone's health store. Callers keep the values in component state only. */
export type Health = {
  storeName: 'Apple Health' | 'Health Connect';
  /** The two measures of HRV are not comparable, so every value is labelled with its own. */
  hrvMethod: 'SDNN' | 'RMSSD';
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission dialog. */
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  getLatestSample(type: VitalType, earliestTime: number): Promise<VitalSample | null>;
  /** Oldest first. A step without samples has no aggregate. */
  getAggregates(type: VitalType, query: AggregateQuery): Promise<VitalAggregate[]>;
};
