import type { Source } from '../ingredients/sources.ts';
import type {
  Ingredient,
  IngredientCompleteness,
  ResolvedIngredient,
  SensitivityLevel,
  UnrecognizedName,
} from '../ingredients/types.ts';

export type Bucket = 'safe' | 'caution' | 'avoid' | 'unknown';
export type ToleranceStatus = 'tolerated' | 'reacts';

export type SensitivityProfile = {
  sensitivityLevel: SensitivityLevel;
  tolerances: { ingredientKey: string; status: ToleranceStatus }[];
};

/** The clause of the rating rule that decided a finding's bucket. */
export type FindingCause = 'reacts' | 'likely' | 'tolerated' | 'possible' | 'unknown' | 'below-level';

export type Finding = ResolvedIngredient & {
  ingredient: Ingredient;
  bucket: Bucket;
  cause: FindingCause;
  /** The level from which this occurrence is flagged; skin exposure raises the entry's own. */
  minLevelFlag: SensitivityLevel;
  reason: string;
  source: Source;
};

export type Rating = {
  bucket: Bucket;
  /** Every ingredient that is not known to be harmless, worst first, including those rated safe. */
  findings: Finding[];
  unrecognizedNames: UnrecognizedName[];
  completeness: IngredientCompleteness;
  /** True when there are findings and each is flagged only at level 4. */
  isTraceOnly: boolean;
};
