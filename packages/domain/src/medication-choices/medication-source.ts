import type { IngredientList } from '../ingredients/types.ts';
import {
  findMedications,
  type MedicationIndex,
  type MedicationMatches,
} from '../medications/search/find-medications.ts';
import { getIndexCodes } from '../medications/search/search-entry.ts';
import type { MedicationRecord } from '../medications/types.ts';
import { parseDrugCode } from './drug-code.ts';
import { matchCode } from './match-code.ts';
import {
  type Alternative,
  createSummary,
  type FormulationSummary,
  type MedicationSummary,
} from './summary.ts';

const PAGE_SIZE = 20;
/** A term with more matches than this cannot be filtered, and the user is asked to type more. */
export const MAX_MATCH_COUNT = 10_000;
const MAX_MATCH_WORD_COUNT = 1000;

/** A product with its resolved ingredient list. */
export type Medication = { record: MedicationRecord; ingredientList: IngredientList };

export type MedicationDetail = Medication & {
  /** The products of the same formulation. */
  equivalentProducts: Pick<MedicationRecord, 'sourceId' | 'name' | 'labeler' | 'packageNdcs'>[];
};

export type MedicationSearchResult = Medication & { labelerCount: number };

export type MedicationSearchPage = Omit<MedicationMatches, 'candidates'> & {
  results: MedicationSearchResult[];
  nextOffset: number | null;
  /** The number of products that were searched, so that an empty result can state its scope. */
  catalogProductCount: number;
};

/** `matches` is empty when `isOverLimit`, since a filter over some of them would mislead. */
export type MedicationMatchList = { matches: FormulationSummary[]; isOverLimit: boolean };

export type CodeLookup = { products: MedicationSummary[]; isExact: boolean };

/** A catalog of facts. No method takes a profile: the caller rates what it receives. */
export type MedicationSource = {
  searchMedications(term: string, offset?: number): Promise<MedicationSearchPage>;
  /** Every formulation that matches `term`, best first. */
  listMatches(term: string): Promise<MedicationMatchList>;
  getIngredients(id: string): Promise<MedicationDetail>;
  /** The other formulations of the same medicine, unranked. */
  listAlternatives(id: string): Promise<Alternative[]>;
  /** Every product that an NDC, a GTIN or a GS1 element string can mean. */
  lookUpCode(value: string): Promise<CodeLookup>;
};

/** The selections that a database implements in order to become a `MedicationSource`. */
export type MedicationStore = MedicationIndex & {
  countProducts(): Promise<number>;
  /** In the order of `ids`. */
  findSearchResults(ids: string[]): Promise<MedicationSearchResult[]>;
  /** In the order of `ids`. */
  findSummaries(ids: string[]): Promise<FormulationSummary[]>;
  findDetail(id: string): Promise<MedicationDetail | undefined>;
  /** The formulations with the substitution key of product `id`, without its own; undefined for an unknown id. */
  findAlternatives(id: string): Promise<Alternative[] | undefined>;
};

export class MedicationNotFoundError extends Error {
  constructor(id: string) {
    super(`No medication has id ${id}`);
  }
}

export function createMedicationSource(store: MedicationStore): MedicationSource {
  return {
    async searchMedications(term, offset = 0) {
      const endOffset = offset + PAGE_SIZE;
      const [{ candidates, ...matches }, catalogProductCount] = await Promise.all([
        findMedications(term, store, { formulationCount: endOffset + 1 }),
        store.countProducts(),
      ]);
      const results = await store.findSearchResults(candidates.slice(offset, endOffset).map(({ id }) => id));
      return {
        ...matches,
        results,
        nextOffset: endOffset < candidates.length ? endOffset : null,
        catalogProductCount,
      };
    },

    async listMatches(term) {
      const { candidates } = await findMedications(term, store, {
        formulationCount: MAX_MATCH_COUNT + 1,
        wordCount: MAX_MATCH_WORD_COUNT,
      });
      if (candidates.length > MAX_MATCH_COUNT) return { matches: [], isOverLimit: true };
      return { matches: await store.findSummaries(candidates.map(({ id }) => id)), isOverLimit: false };
    },

    getIngredients: async (id) => requireFound(id, await store.findDetail(id)),

    listAlternatives: async (id) => requireFound(id, await store.findAlternatives(id)),

    async lookUpCode(value) {
      const { code } = parseDrugCode({ value, symbology: 'typed' });
      if (!code) return { products: [], isExact: false };
      const medications = await store.findByCodes(
        getIndexCodes(code.ndcPrefixes, code.gtin ? [code.gtin] : []),
      );
      const { records, isExact } = matchCode(
        code,
        medications.map(({ record }) => record),
      );
      const matchedRecords = new Set(records);
      const products = medications
        .filter(({ record }) => matchedRecords.has(record))
        .map(({ record, ingredientList }) => createSummary(record, ingredientList));
      return { products, isExact };
    },
  };
}

function requireFound<Value>(id: string, value: Value | undefined): Value {
  if (value === undefined) throw new MedicationNotFoundError(id);
  return value;
}
