export * from './medications/index.ts';
