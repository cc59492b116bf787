export * from './errors.ts';
export * from './ingredients.ts';
export * from './medications.ts';
export * from './text.ts';
