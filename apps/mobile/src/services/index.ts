export * from './hooks.ts';
export * from './request-error.ts';
export * from './services.ts';
