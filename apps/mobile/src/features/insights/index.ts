export { CalibrationScreen } from './calibration/calibration-screen.tsx';
export { ExportScreen } from './export/export-screen.tsx';
export { CalibrationRow, ExportRow, TrendsRow } from './insight-rows.tsx';
export { TrendEntriesScreen } from './trends/trend-entries-screen.tsx';
export { TrendsScreen } from './trends/trends-screen.tsx';
