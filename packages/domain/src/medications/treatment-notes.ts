import type { MedicationRecord } from './types.ts';

const URGENT_TREATMENT_PATTERN =
  /antivenin|antivenom|antitoxin|immune f\(?ab|crofab|anavip|anascorp|heparin|enoxaparin|dalteparin|lovenox|fragmin|rabies|rabavert|imovax/i;

const NSAID_PATTERN =
  /\b(aceclofenac|acetylsalicylic|advil|aleve|aspirin|celecoxib|diclofenac|diflunisal|etodolac|fenoprofen|flurbiprofen|ibuprofen|indomethacin|ketoprofen|ketorolac|magnesium salicylate|meclofenamate|mefenamic|meloxicam|motrin|nabumetone|naproxen|oxaprozin|parecoxib|piroxicam|salsalate|sulindac|tolmetin)\b/i;

/** True for products such as antivenom, where refusing treatment is the greater danger. */
export function isUrgentTreatment(record: MedicationRecord): boolean {
  return matchesDrugName(record, URGENT_TREATMENT_PATTERN);
}

export function isNsaid(record: MedicationRecord): boolean {
  return matchesDrugName(record, NSAID_PATTERN);
}

function matchesDrugName(record: MedicationRecord, pattern: RegExp): boolean {
  return [record.name, ...record.activeIngredientNames].some((name) => pattern.test(name));
}
