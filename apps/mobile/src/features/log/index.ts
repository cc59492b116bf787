export { CheckInRow } from './check-ins/check-in-row.tsx';
export { checkInsEnabled } from './check-ins/check-in-setting.ts';
export { formatEntryCount } from './entries/describe-entry.ts';
export {
  COFACTOR_LABELS,
  EXPOSURE_LABELS,
  METHOD_LABELS,
  SEVERITY_LABELS,
  SYMPTOM_LABELS,
  TREATMENT_LABELS,
} from './entries/labels.ts';
export { ExposureScreen } from './exposure/exposure-screen.tsx';
export { MealScreen } from './meal/meal-screen.tsx';
export { ReactionDetailScreen } from './reaction/reaction-detail-screen.tsx';
export { ReactionFormScreen } from './reaction/reaction-form-screen.tsx';
export { recordEpinephrineDose } from './reaction/record-epinephrine-dose.ts';
export { logCollections, meals, selectLogRecords } from './records.ts';
export { LogScreen } from './timeline/log-screen.tsx';
export { TimelineList } from './timeline/timeline-list.tsx';
export { TodaysMeals } from './todays-meals.tsx';
export { useLogRecords } from './use-log-records.ts';
