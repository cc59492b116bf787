export * from './describe-product.ts';
export * from './resolve-product.ts';
export * from './segment-label.ts';
export type * from './types.ts';
