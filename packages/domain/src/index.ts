export * from './emergency/index.ts';
export * from './ingredients/index.ts';
export * from './medications/index.ts';
export * from './quota/index.ts';
export * from './rating/index.ts';
export * from './text/index.ts';
