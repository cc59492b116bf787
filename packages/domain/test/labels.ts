import { type Bucket, parseLabel, rateIngredients, type SensitivityLevel } from '../src/index.ts';
import { buildProfile } from './builders.ts';

export function rateLabel(text: string, level: SensitivityLevel = 2): Bucket {
  return rateIngredients(parseLabel(text), buildProfile({ level })).bucket;
}

/** Returns the keys of the ingredients that are not known to be harmless, worst first. */
export function listFindingKeys(text: string): string[] {
  return rateIngredients(parseLabel(text), buildProfile()).findings.map(({ key }) => key);
}
