import type { LogRecords } from '../../log/entries.ts';
import type { TimeInterval } from '../../log/history.ts';
import type { Cofactor, ExposureKind, MealMethod, Severity, Symptom, Treatment } from '../../log/types.ts';
import type { VitalAggregate, VitalType } from '../../log/vitals.ts';
import type { Bucket } from '../../rating/types.ts';

/** The app's own wording, so that an export reads as the screens do. */
export type ExportLabels = {
  symptoms: Record<Symptom, string>;
  severities: Record<Severity, string>;
  treatments: Record<Treatment, string>;
  cofactors: Record<Cofactor, string>;
  exposures: Record<ExposureKind, string>;
  methods: Record<MealMethod, string>;
  buckets: Record<Bucket, string>;
  disclaimer: string;
};

export type DailyVitals = {
  storeName: string;
  hrvMethod: 'SDNN' | 'RMSSD';
  /** One aggregate for each local day with readings, oldest first. */
  aggregates: Record<VitalType, VitalAggregate[]>;
};

export type ExportContent = {
  interval: TimeInterval;
  records: LogRecords;
  /** Null when the user leaves them out, or the phone has none. */
  vitals: DailyVitals | null;
  labels: ExportLabels;
};

export type ReportPatient = {
  fullName: string;
  historyLines: string[];
  otherAllergies: string;
  medicationLines: string[];
};

export type ReportColors = Record<
  'text' | 'secondaryText' | 'border' | 'brand' | `${Bucket}Text` | VitalType,
  string
>;

export type ReportContent = ExportContent & {
  patient: ReportPatient;
  colors: ReportColors;
  currentDate: Date;
};
