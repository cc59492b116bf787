import type { SourceKey } from './sources.ts';

export type SensitivityLevel = 1 | 2 | 3 | 4;
export type MammalRisk = 'none' | 'possible' | 'likely' | 'unknown';
export type EvidenceStrength = 'strong' | 'moderate' | 'weak';
export type IngredientCompleteness = 'complete' | 'partial' | 'none';

/** `mucosal` also covers wounds; `injected` also covers infusions and implants. */
export type Exposure = 'swallowed' | 'injected' | 'mucosal' | 'skin';

/** One entry of the ingredient reference. */
export type Ingredient = {
  /** Stable identifier. Stored tolerances refer to it, so it is never renamed or removed. */
  key: string;
  name: string;
  /** Other names, for the ingredient picker. */
  otherNames: string[];
  /** Key of the entry that heads this entry's group; equal to `key` for a group of one. */
  group: string;
  mammalRisk: MammalRisk;
  minLevelFlag: SensitivityLevel;
  /** Whether a `tolerated` record can lower this entry when it is swallowed. */
  isTolerable: boolean;
  /** One sentence in patients' words. */
  reason: string;
  evidence: EvidenceStrength;
  sourceKey: SourceKey;
};

/** Character offsets into the parsed text; `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** `implied` marks an ingredient that the list omits and the product's name or form establishes. */
export type IngredientRole = 'active' | 'inactive' | 'implied';

export type UnrecognizedName = {
  /** The name as the source writes it. */
  name: string;
  role?: IngredientRole;
  range?: TextRange;
};

export type ResolvedIngredient = UnrecognizedName & {
  key: string;
  /** Absent for `swallowed`. */
  exposure?: Exposure;
};

export type IngredientList = {
  ingredients: ResolvedIngredient[];
  unrecognizedNames: UnrecognizedName[];
  completeness: IngredientCompleteness;
};
