import type { Ingredient } from '../types.ts';

type ClassProperties = Pick<
  Ingredient,
  'mammalRisk' | 'minLevelFlag' | 'isTolerable' | 'evidence' | 'sourceKey'
> & { group?: string };

type ClassMember = Pick<Ingredient, 'key' | 'name' | 'reason'> &
  Partial<Pick<Ingredient, 'otherNames' | 'group' | 'evidence' | 'sourceKey'>>;

/** Expands the members of one rating class into reference entries. */
export function defineClass(properties: ClassProperties, members: ClassMember[]): Ingredient[] {
  return members.map((member) => ({ otherNames: [], group: member.key, ...properties, ...member }));
}
