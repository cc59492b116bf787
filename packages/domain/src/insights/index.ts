export * from './calibration.ts';
export * from './calibration-evidence.ts';
export { type CsvTable, formatCsvTable } from './export/csv-tables.ts';
export * from './export/export-range.ts';
export { formatReportHtml } from './export/report.ts';
export type * from './export/types.ts';
export * from './outcomes.ts';
export * from './trends.ts';
