import { getExposure } from '../medications/exposure.ts';
import type { MedicationRecord } from '../medications/types.ts';

const EXTENDED_WORDS_PATTERN =
  /\b(extended|sustained|controlled|slow|timed?)[ -]release|long[ -]acting|\bextended\b/i;
const DELAYED_WORDS_PATTERN = /delayed|enteric|safety[ -]coated/i;
/** An abbreviation follows the drug's name; at the start it is part of a brand, as in "Dr. Smith". */
const EXTENDED_ABBREVIATION_PATTERN = /\S[\s(-]+(er|xr|xl|sr|cr|la|cd|xt|cc)\b/i;
const DELAYED_ABBREVIATION_PATTERN = /\S[\s(-]+(dr|ec)\b(?!\.)/i;
const DURATION_PATTERN = /\b(\d{1,2}) ?-? ?(?:hours?|hrs?|h)\b|\b((?:once|twice)[ -]weekly)/i;
const GENERIC_ABBREVIATIONS = ['er', 'xr'];
/** Many enteric tablets are listed as merely "coated", and only their coating shows it. */
const ENTERIC_POLYMER_PATTERN =
  /methacrylic acid|(hypromellose|acetate) phthalate|cellacefate|hypromellose acetate succinate/i;
/** An injected suspension, emulsion or implant is absorbed differently from a solution. */
const DEPOT_FORM_PATTERN = /liposom|lipid|implant|emulsion|suspension/i;

export type ReleaseType = {
  timing: 'immediate' | 'delayed' | 'extended';
  /** What tells apart products of one timing, such as "xl" and "sr", or "12" and "24" hours. */
  variants: string[];
};

/** Reads the release type from the form and the name, since labels often state it in only one of them. */
export function getReleaseType(record: MedicationRecord): ReleaseType {
  const exposure = getExposure(record.route);
  const form = record.form ?? '';
  // Cosmetics use the same words for other things, as in "24 hour moisture".
  const name = exposure === 'skin' && !/patch|film|system/i.test(form) ? '' : record.name;

  const abbreviation = EXTENDED_ABBREVIATION_PATTERN.exec(name)?.[1]?.toLowerCase();
  const duration = DURATION_PATTERN.exec(name)?.slice(1).find(Boolean);
  const isExtended = Boolean(abbreviation ?? duration) || EXTENDED_WORDS_PATTERN.test(`${form} ${name}`);
  const isDelayed = DELAYED_WORDS_PATTERN.test(`${form} ${name}`) || DELAYED_ABBREVIATION_PATTERN.test(name);
  const hasEntericPolymer =
    exposure === 'swallowed' &&
    record.inactiveIngredientNames.some((name) => ENTERIC_POLYMER_PATTERN.test(name));

  const variants = [
    abbreviation && !GENERIC_ABBREVIATIONS.includes(abbreviation) && abbreviation,
    duration,
    !isExtended && !isDelayed && hasEntericPolymer && 'enteric polymer',
    exposure === 'injected' && DEPOT_FORM_PATTERN.exec(`${name} ${form}`)?.[0],
  ];
  return {
    timing: isDelayed ? 'delayed' : isExtended ? 'extended' : 'immediate',
    variants: variants.flatMap((variant) => (variant ? [variant.toLowerCase()] : [])),
  };
}
