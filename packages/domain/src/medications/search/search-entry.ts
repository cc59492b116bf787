import { uniq } from 'es-toolkit';

import type { IngredientList } from '../../ingredients/types.ts';
import { getReleaseType } from '../../medication-choices/release-type.ts';
import { getExposure } from '../exposure.ts';
import type { MedicationRecord } from '../types.ts';
import { getSearchTokens, isNumberToken, padNdc } from './normalize-query.ts';

const PRODUCT_NDC_LENGTH = 9;
const WORD_WEIGHTS = { wholeName: 400, firstNameWord: 300, nameWord: 200, activeIngredient: 200, form: 0 };

/** What a database stores about one product in order to select it as a search candidate. */
export type SearchEntry = {
  searchName: string;
  /** Each searchable word, with a weight that is higher the better the word names the product. */
  wordWeights: Record<string, number>;
  numbers: string[];
  /** See `getIndexCodes`. */
  codes: string[];
  /** Orders equally good matches: medicines above sunscreens, known lists above unknown ones. */
  prominence: number;
};

export function createSearchEntry(record: MedicationRecord, list: IngredientList): SearchEntry {
  const nameTokens = getSearchTokens(record.name);
  const ingredientTokens = [...record.activeIngredientNames, ...(record.searchNames ?? [])].flatMap(
    getSearchTokens,
  );
  const firstWordWeight = nameTokens.length === 1 ? WORD_WEIGHTS.wholeName : WORD_WEIGHTS.firstNameWord;

  // In ascending order of weight, so that a repeated word keeps its highest.
  const weightedTokens: [string, number][] = [
    ...[...getSearchTokens(`${record.form ?? ''} ${record.route ?? ''}`), ...getReleaseWords(record)].map(
      (token): [string, number] => [token, WORD_WEIGHTS.form],
    ),
    ...ingredientTokens.map((token): [string, number] => [token, WORD_WEIGHTS.activeIngredient]),
    ...nameTokens.map((token): [string, number] => [token, WORD_WEIGHTS.nameWord]),
    ...getJoinedWords(record.name).map((token): [string, number] => [token, WORD_WEIGHTS.nameWord]),
    ...nameTokens.slice(0, 1).map((token): [string, number] => [token, firstWordWeight]),
  ];

  return {
    searchName: nameTokens.join(' '),
    wordWeights: Object.fromEntries(weightedTokens.filter(([token]) => !isNumberToken(token))),
    numbers: uniq([...nameTokens.filter(isNumberToken), ...getStrengthNumbers(record.strength ?? '')]),
    codes: getIndexCodes(record.packageNdcs.map(padNdc), record.barcodes),
    prominence: getProminence(record, list),
  };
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
  const exposureScore = { swallowed: 260, injected: 250, mucosal: 250, skin: 0 }[getExposure(record.route)];
  const prescriptionSkinScore = exposureScore === 0 && record.productType === 'prescription' ? 200 : 0;
  const completenessScore = { complete: 40, partial: 10, none: 0 }[list.completeness];
  return exposureScore + prescriptionSkinScore + completenessScore;
}
