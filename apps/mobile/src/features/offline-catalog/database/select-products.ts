import {
  type FormulationSummary,
  getProductNdc,
  type Alternative,
  type MedicationSearchResult,
} from '@alpha-gal/domain';

import type { SqlParameters } from '../../../services/sqlite.ts';
import type { SelectRows } from './select-rows.ts';

/** A statement that selects `product_number` and `position`, by which the products are ordered. */
export type ProductSelection = { statement: string; parameters: SqlParameters };

export type SnapshotProduct = MedicationSearchResult & { formulationId: string };

/** SQLite assembles each product as JSON, which is many times faster than doing so in the phone's JavaScript. */
export async function selectProducts(
  selectRows: SelectRows,
  { statement, parameters }: ProductSelection,
): Promise<SnapshotProduct[]> {
  type Row = Record<'fields' | 'attributes' | 'list' | 'formulationId', string> & {
    uniis: string | null;
    labelerCount: number;
  };
  const rows = await selectRows<Row>(
    `select
       json_object(
         'sourceId', source_id, 'name', name, 'labeler', labeler, 'strength', strength,
         'setId', set_id, 'rxcui', rxcui, 'sourceDate', source_date,
         'packageNdcs', json(package_ndcs), 'barcodes', json(barcodes),
         'activeIngredientNames', ${getSharedValuesSql('active_refs', '$.name')},
         'inactiveIngredientNames', ${getSharedValuesSql('inactive_refs', '$.name')}
       ) as fields,
       json_object(
         'ingredients', ${getSharedValuesSql('resolved_refs')},
         'unrecognizedNames', ${getSharedValuesSql('unrecognized_refs')},
         'completeness', completeness
       ) as list,
       case when unii_refs is not null then ${getSharedValuesSql('unii_refs')} end as uniis,
       attributes.json as attributes, labeler_count as labelerCount,
       cast(formulation_number as text) as formulationId
     from ${getProductsSql(statement)}
     cross join compositions on compositions.number = composition_number
     order by position`,
    parameters,
  );
  return rows.map(({ fields, attributes, uniis, list, labelerCount, formulationId }) => ({
    record: {
      ...JSON.parse(fields),
      ...JSON.parse(attributes),
      ...(uniis !== null && { uniiByIngredientName: Object.fromEntries(JSON.parse(uniis)) }),
    },
    ingredientList: JSON.parse(list),
    labelerCount,
    formulationId,
  }));
}

export async function selectSummaries(
  selectRows: SelectRows,
  { statement, parameters }: ProductSelection,
): Promise<Alternative[]> {
  type Row = Omit<FormulationSummary, 'productNdc' | 'isEmergency' | 'digest'> &
    Record<'packageNdcs' | 'assessment', string> & { labels: string | null };
  const rows = await selectRows<Row>(
    `select source_id as sourceId, name, labeler, strength, attributes.json ->> 'form' as form,
       package_ndcs as packageNdcs, assessment.json as assessment, labeler_count as labelerCount, labels
     from ${getProductsSql(statement)}
     cross join shared_values as assessment on assessment.number = assessment_ref
     order by position`,
    parameters,
  );
  return rows.map(({ packageNdcs, assessment, labels, ...fields }) => {
    const productNdc = getProductNdc({ packageNdcs: JSON.parse(packageNdcs) });
    return {
      ...fields,
      ...JSON.parse(assessment),
      productNdc,
      labels: labels === null ? [{ labeler: fields.labeler, productNdc }] : JSON.parse(labels),
    };
  });
}

/** A cross join fixes the order of the tables, since a snapshot has no statistics for the planner. */
function getProductsSql(selection: string): string {
  return `
    (${selection}) as selected
    cross join products on products.number = selected.product_number
    cross join shared_values as attributes on attributes.number = attributes_ref
  `;
}

/** An expression for the JSON array of the shared values that `refsColumn` lists, or of their parts at `path`. */
function getSharedValuesSql(refsColumn: string, path = '$'): string {
  return `json((
    select json_group_array(shared.json -> '${path}' order by ref.key)
    from json_each(${refsColumn}) as ref cross join shared_values as shared on shared.number = ref.value
  ))`;
}
