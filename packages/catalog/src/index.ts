export * from './dining/index.ts';
export * from './medications/bundled.ts';
export * from './medications/index.ts';
export * from './products/index.ts';
