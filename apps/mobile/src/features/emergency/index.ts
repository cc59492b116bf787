export { refreshBundledRecords, selectBundledRecords } from './bundled-records.ts';
export { EmergencyFallback } from './emergency-fallback.tsx';
export { EmergencyNumberRow } from './emergency-number-row.tsx';
export { EmergencyNumberScreen } from './emergency-number-screen.tsx';
export { EmergencyProduct } from './emergency-product.tsx';
export { EmergencyProductScreen } from './emergency-product-screen.tsx';
export { EmergencyScreen } from './emergency-screen.tsx';
export { ExactAlarmNotice } from './exact-alarm-notice.tsx';
export { emergencyCollections, useEmergencyNumber } from './records.ts';
