import { getExposure } from '../medications/exposure.ts';
import type { MedicationRecord } from '../medications/types.ts';
import { normalizeStrength } from './normalize-strength.ts';
import { getReleaseType, type ReleaseType } from './release-type.ts';

/** Sold in several release designs of one strength, such as 12-hour and 24-hour, under one form name. */
const SEVERAL_DESIGNS_PATTERN =
  /^(amphetamine|bupropion|diltiazem|estradiol|mesalamine|methylphenidate|morphine|tacrolimus|theophylline|verapamil)\b/i;
/** Products of these drugs differ in absorption, whatever their names and forms say. */
const UNMATCHABLE_PATTERN = /^(insulin|cyclosporine)\b/i;

/** The fact that the record lacks, without which no product can be shown to be the same medicine. */
export type MissingFact = 'ingredients' | 'strength' | 'route' | 'release';

export type Substitution = { key: string; missingFact?: never } | { key?: never; missingFact: MissingFact };

/** Returns a key that is equal for products with the same active ingredients, strengths, route and release type. */
export function getSubstitution(record: MedicationRecord): Substitution {
  const { activeIngredientNames, route, form } = record;
  if (activeIngredientNames.length === 0 || /^kit$/i.test(form ?? '')) return { missingFact: 'ingredients' };
  // Strengths are listed in the order of the active ingredients.
  const strengths = record.strength?.split(';') ?? [];
  if (strengths.length !== activeIngredientNames.length) return { missingFact: 'strength' };
  if (!route) return { missingFact: 'route' };
  const releaseType = getReleaseType(record);
  if (!form || isReleaseAmbiguous(record, releaseType)) return { missingFact: 'release' };

  const isConcentration = getExposure(route) === 'skin' && !/patch|film|system|metered/i.test(form);
  const doses = activeIngredientNames.map(
    (name, index) => `${name} ${normalizeStrength(strengths[index] ?? '', isConcentration)}`,
  );
  const parts = [
    ...doses.map((dose) => dose.toLowerCase()).sort(),
    route,
    releaseType.timing,
    ...releaseType.variants,
  ];
  return { key: parts.join('|').toLowerCase() };
}

function isReleaseAmbiguous(
  { activeIngredientNames, form }: MedicationRecord,
  { timing, variants }: ReleaseType,
): boolean {
  const isDesignUnstated = (timing !== 'immediate' || /patch/i.test(form ?? '')) && variants.length === 0;
  return activeIngredientNames.some(
    (name) => UNMATCHABLE_PATTERN.test(name) || (isDesignUnstated && SEVERAL_DESIGNS_PATTERN.test(name)),
  );
}
