import { findIngredient } from '../ingredients/reference.ts';

export function isHarmlessKey(key: string | undefined): boolean {
  return key !== undefined && findIngredient(key)?.mammalRisk === 'none';
}
