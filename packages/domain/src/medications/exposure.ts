import type { Exposure } from '../ingredients/types.ts';
import type { MedicationRecord } from './types.ts';

const ROUTES_BY_EXPOSURE: Record<Exclude<Exposure, 'injected'>, string[]> = {
  swallowed: ['oral', 'dental', 'buccal', 'sublingual', 'oropharyngeal', 'enteral', 'nasogastric'],
  mucosal: [
    'nasal',
    'ophthalmic',
    'conjunctival',
    'rectal',
    'vaginal',
    'auricular (otic)',
    'respiratory (inhalation)',
  ],
  skin: ['topical', 'cutaneous', 'transdermal'],
};

/** Products that enter the body or are left in it, although their route reads topical or dental. */
const SURGICAL_PATTERN =
  /\b(injection|hemostats?|hemostatic|thrombin|fibrin|sutures?|graft|implant|cellular sheet|gelfoam|gelfilm|surgifoam|surgiflo|floseal|recothrom|(gelatin|collagen) (sponge|plug|membrane))\b/i;
const WOUND_OR_MUCOSA_PATTERN =
  /\b(wounds?|burns?|ulcers?|first aid(?! beauty)|antibiotic|dressing|sponge|hemorrhoid\w*|rectal|anorectal|vaginal|suppository|enema|douche|nasal|ophthalmic|eye drops)\b/i;
const MOUTH_PATTERN =
  /\b(dentifrice|toothpaste|mouthwash|lozenge|oral|dental|teething|denture|canker|fluoride)\b/i;

/** A missing or unfamiliar route counts as injected, the strictest exposure. */
export function getExposure(route: string | null): Exposure {
  const routeName = route?.trim().toLowerCase() ?? '';
  if (ROUTES_BY_EXPOSURE.swallowed.includes(routeName)) return 'swallowed';
  if (ROUTES_BY_EXPOSURE.mucosal.includes(routeName)) return 'mucosal';
  if (ROUTES_BY_EXPOSURE.skin.includes(routeName)) return 'skin';
  return 'injected';
}

/** The route's exposure, made stricter where the name or form shows that "topical" is not intact skin. */
export function getProductExposure(record: MedicationRecord): Exposure {
  const routeExposure = getExposure(record.route);
  const description = [record.name, record.form, ...record.activeIngredientNames].join(' ');
  const isOral = /^oral$/i.test(record.route ?? '');
  if (!isOral && SURGICAL_PATTERN.test(description)) return 'injected';
  if (routeExposure !== 'skin') return routeExposure;
  if (WOUND_OR_MUCOSA_PATTERN.test(description)) return 'mucosal';
  // Prescription dental pastes, such as triamcinolone, are often listed as topical.
  const isDentalPaste = record.productType === 'prescription' && /^paste/i.test(record.form ?? '');
  return isDentalPaste || MOUTH_PATTERN.test(description) ? 'swallowed' : 'skin';
}
