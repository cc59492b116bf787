import { uniq, uniqBy } from 'es-toolkit';

import type { IngredientList } from '../../ingredients/types.ts';
import { getReleaseType } from '../../medication-choices/release-type.ts';
import { isEmergencyProduct } from '../emergency-product.ts';
import { getExposure } from '../exposure.ts';
import type { MedicationRecord } from '../types.ts';
import { getSearchTokens, isNumberToken, padNdc } from './normalize-query.ts';

const PRODUCT_NDC_LENGTH = 9;
const WORD_WEIGHTS = { wholeName: 400, firstNameWord: 300, nameWord: 200, activeIngredient: 200, form: 0 };
/** Many store brands name a product after the store alone, and "me" should find metformin before Meijer. */
const GENERIC_NAME_BONUS = 120;
/** The epinephrine doses that patients carry, as opposed to hospital vials. */
const CARRIED_DOSE_PATTERN = /^0\.(15|3) mg|mg\/0\.1 mL/i;

/** What a database stores about one product in order to select it as a search candidate. */
export type SearchEntry = {
  searchName: string;
  /** Each searchable word, with a weight that is higher the better the word names the product. */
  wordWeights: Map<string, number>;
  numbers: string[];
  /** See `getIndexCodes`. */
  codes: string[];
  /** Orders equally good matches: medicines above sunscreens, known lists above unknown ones. */
  prominence: number;
};

export function createSearchEntry(record: MedicationRecord, list: IngredientList): SearchEntry {
  const nameTokens = getSearchTokens(record.name);
  // One package of each product is enough, and an allergen extract lists thousands.
  const packageNdcs = uniqBy(record.packageNdcs, (ndc) => ndc.slice(0, ndc.lastIndexOf('-')));
  return {
    searchName: nameTokens.join(' '),
    wordWeights: getWordWeights(record, nameTokens),
    numbers: uniq([...nameTokens.filter(isNumberToken), ...getStrengthNumbers(record.strength ?? '')]),
    codes: getIndexCodes(packageNdcs.map(padNdc), record.barcodes),
    prominence: getProminence(record, list),
  };
}

function getWordWeights(record: MedicationRecord, nameTokens: string[]): Map<string, number> {
  const ingredientTokens = [...record.activeIngredientNames, ...(record.searchNames ?? [])].flatMap(
    getSearchTokens,
  );
  const firstTokens = nameTokens.slice(0, 1);
  const firstWordWeight =
    (nameTokens.length === 1 ? WORD_WEIGHTS.wholeName : WORD_WEIGHTS.firstNameWord) +
    (firstTokens.some((token) => ingredientTokens.includes(token)) ? GENERIC_NAME_BONUS : 0);

  // In ascending order of weight, so that a repeated word keeps its highest.
  const tokenGroups: [tokens: string[], weight: number][] = [
    [getSearchTokens(`${record.form ?? ''} ${record.route ?? ''}`), WORD_WEIGHTS.form],
    [getReleaseWords(record), WORD_WEIGHTS.form],
    [ingredientTokens, WORD_WEIGHTS.activeIngredient],
    [[...nameTokens, ...getJoinedWords(record.name)], WORD_WEIGHTS.nameWord],
    [firstTokens, firstWordWeight],
  ];
  const wordWeights = new Map<string, number>();
  for (const [tokens, weight] of tokenGroups) {
    for (const token of tokens) if (!isNumberToken(token)) wordWeights.set(token, weight);
  }
  return wordWeights;
}

/** Returns the keys under which a product is found by code: its GTINs, and its NDCs without the package segment. */
export function getIndexCodes(paddedNdcs: string[], gtins: string[]): string[] {
  return uniq([...paddedNdcs.map((ndc) => ndc.slice(0, PRODUCT_NDC_LENGTH)), ...gtins]);
}

/** Makes a product findable as "metformin ER" when only its form says so. */
function getReleaseWords(record: MedicationRecord): string[] {
  const { timing, variants } = getReleaseType(record);
  if (timing === 'delayed') return ['dr', 'ec'];
  if (timing === 'immediate') return [];
  return variants.length > 0 ? ['er'] : ['er', 'xr', 'xl', 'sr', 'cr', 'la', 'cd'];
}

/** Makes "Auvi-Q" and "M-M-R" findable as "auviq" and "mmr". */
function getJoinedWords(name: string): string[] {
  return (name.match(/\p{L}+(?:-\p{L}+)+/gu) ?? []).flatMap((word) =>
    getSearchTokens(word.replaceAll('-', '')),
  );
}

/** Includes each amount in the neighboring unit, since labels state 0.05 mg and users type 50 mcg. */
function getStrengthNumbers(strength: string): string[] {
  return [...strength.matchAll(/(\d+(?:\.\d+)?) ?([a-z]*)/gi)].flatMap(([, digits, unit]) => {
    const amount = Number(digits);
    const amounts = [amount];
    if ((unit === 'mg' && amount < 1) || (unit === 'g' && amount < 5)) amounts.push(amount * 1000);
    if (unit === 'ug' || (unit === 'mg' && amount >= 1000)) amounts.push(amount / 1000);
    return amounts.map((value) => String(Number(value.toPrecision(10))));
  });
}

function getProminence(record: MedicationRecord, list: IngredientList): number {
  // Toothpastes count as swallowed for their verdict, but users rarely search for them.
  const exposure = /^dental$/i.test(record.route ?? '') ? 'skin' : getExposure(record.route);
  const exposureScore = { swallowed: 260, injected: 250, mucosal: 250, skin: 0 }[exposure];
  const prescriptionSkinScore = exposureScore === 0 && record.productType === 'prescription' ? 200 : 0;
  const completenessScore = { complete: 40, partial: 10, none: 0 }[list.completeness];
  const emergencyScore =
    CARRIED_DOSE_PATTERN.test(record.strength ?? '') && isEmergencyProduct(record) ? 100 : 0;
  return exposureScore + prescriptionSkinScore + completenessScore + emergencyScore;
}
