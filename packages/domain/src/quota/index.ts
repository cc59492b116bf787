export * from './billing-period.ts';
export * from './quota.ts';
