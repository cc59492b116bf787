import type { Exposure } from '../ingredients/types.ts';

const ROUTES_BY_EXPOSURE: Record<Exclude<Exposure, 'injected'>, string[]> = {
  swallowed: ['oral', 'dental', 'buccal', 'sublingual', 'oropharyngeal', 'enteral', 'nasogastric'],
  mucosal: ['nasal', 'ophthalmic', 'conjunctival', 'rectal', 'vaginal', 'auricular (otic)'],
  skin: ['topical', 'cutaneous', 'transdermal'],
};

/** A missing or unfamiliar route counts as injected, the strictest exposure. */
export function getExposure(route: string | null): Exposure {
  const routeName = route?.trim().toLowerCase() ?? '';
  if (ROUTES_BY_EXPOSURE.swallowed.includes(routeName)) return 'swallowed';
  if (ROUTES_BY_EXPOSURE.mucosal.includes(routeName)) return 'mucosal';
  if (ROUTES_BY_EXPOSURE.skin.includes(routeName)) return 'skin';
  return 'injected';
}
