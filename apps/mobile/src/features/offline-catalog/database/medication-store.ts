import type { Alternative, MedicationDetail, MedicationStore } from '@alpha-gal/domain';

import { createSearchIndex } from './search-index.ts';
import { type ProductSelection, selectProducts, selectSummaries } from './select-products.ts';
import type { SelectRows } from './select-rows.ts';

/** The server's limit. Some hand sanitizers share one formula with thousands of labels. */
const MAX_EQUIVALENT_COUNT = 200;

export function createMedicationStore(selectRows: SelectRows, productCount: number): MedicationStore {
  return {
    ...createSearchIndex(selectRows),
    countProducts: async () => productCount,
    findSearchResults: (ids) => selectProducts(selectRows, createIdSelection(ids)),
    findSummaries: (ids) => selectSummaries(selectRows, createIdSelection(ids)),
    findDetail: (id) => findDetail(selectRows, id),
    findAlternatives: (id) => findAlternatives(selectRows, id),

    findByCodes: (codes) =>
      selectProducts(selectRows, {
        statement: `
          select number as product_number, source_id as position from products
          where number in (select product_number from codes where code in (select value from json_each($codes)))`,
        parameters: { $codes: JSON.stringify(codes) },
      }),
  };
}

function createIdSelection(ids: string[]): ProductSelection {
  return {
    statement: `
      select number as product_number, entry.key as position
      from json_each($ids) as entry cross join products on source_id = entry.value`,
    parameters: { $ids: JSON.stringify(ids) },
  };
}

async function findDetail(selectRows: SelectRows, id: string): Promise<MedicationDetail | undefined> {
  const [product] = await selectProducts(selectRows, createIdSelection([id]));
  if (!product) return undefined;

  const rows = await selectRows<
    Record<'sourceId' | 'name' | 'packageNdcs', string> & { labeler: string | null }
  >(
    `select source_id as sourceId, name, labeler, package_ndcs as packageNdcs from products
     where formulation_number = $formulationNumber
     order by lower(labeler) nulls last, source_id
     limit ${MAX_EQUIVALENT_COUNT}`,
    { $formulationNumber: Number(product.formulationId) },
  );
  return {
    ...product,
    equivalentProducts: rows.map((row) => ({ ...row, packageNdcs: JSON.parse(row.packageNdcs) })),
  };
}

async function findAlternatives(selectRows: SelectRows, id: string): Promise<Alternative[] | undefined> {
  const [product] = await selectRows<{ formulationNumber: number; substitutionNumber: number | null }>(
    `select formulation_number as formulationNumber, substitution_number as substitutionNumber
     from products where source_id = $id`,
    { $id: id },
  );
  if (!product) return undefined;
  return selectSummaries(selectRows, {
    statement: `
      select number as product_number, number as position from products
      where is_alternative and substitution_number = $substitutionNumber and formulation_number <> $formulationNumber`,
    parameters: {
      $substitutionNumber: product.substitutionNumber,
      $formulationNumber: product.formulationNumber,
    },
  });
}
