export * from './emergency-number.ts';
