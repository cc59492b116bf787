import { findIngredient } from '../ingredients/reference.ts';

/** True unless the reference entry for `key` has a known non-mammal origin. */
export function isTriggerKey(key: string): boolean {
  return findIngredient(key)?.mammalRisk !== 'none';
}
