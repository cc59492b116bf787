import type { Definition } from './types.ts';

/** Gives every definition the same properties in the same order, which keeps property access monomorphic. */
export function createDefinition(properties: Definition): Definition {
  return {
    role: properties.role,
    key: properties.key,
    acceptedQualifiers: properties.acceptedQualifiers,
    qualifiers: properties.qualifiers,
    excludedGroups: properties.excludedGroups,
    isAllergen: properties.isAllergen,
    isAllergenPair: properties.isAllergenPair,
    isDenial: properties.isDenial,
    isUpperBound: properties.isUpperBound,
    isProtein: properties.isProtein,
    replacedBy: properties.replacedBy,
    plantParents: properties.plantParents,
    curing: properties.curing,
  } satisfies Record<keyof Definition, unknown>;
}
