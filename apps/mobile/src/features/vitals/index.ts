export { ConnectHealthButton } from './connect-health-button.tsx';
export { LatestVitals } from './latest-vitals.tsx';
export { MissingVitals } from './missing-vitals.tsx';
export { useVitals, type Vitals } from './use-vitals.ts';
export { VITAL_TYPES } from './vital-labels.ts';
export { VALUE_AXIS_WIDTH, VitalPanel } from './vital-panel.tsx';
export { VitalsAccessScreen } from './vitals-access-screen.tsx';
export { VitalsRationale } from './vitals-rationale.tsx';
