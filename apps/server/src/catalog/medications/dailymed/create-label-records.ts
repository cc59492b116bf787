import { medicationRecordSchema } from '@alpha-gal/api';
import {
  type Exposure,
  getExposure,
  type IngredientCompleteness,
  type MedicationRecord,
  resolveMedication,
} from '@alpha-gal/domain';
import { minBy, uniq, uniqBy } from 'es-toolkit';

import { omitsTriggerInProse, omitsTriggerOf } from './omitted-triggers.ts';
import type { SplLabel } from './parse-spl-label.ts';
import type { SplIngredient, SplProduct } from './parse-spl-product.ts';

const EXPOSURES_STRICTEST_FIRST: Exposure[] = ['injected', 'mucosal', 'swallowed', 'skin'];
const packageNdcSchema = medicationRecordSchema.shape.packageNdcs.element;

/** Returns one record for each product. `rxcui` describes the whole label, so only a sole product gets it. */
export function createLabelRecords(label: SplLabel, rxcui: string | null): MedicationRecord[] {
  return label.products.map((product, index) => {
    const record = createRecord(label, product);
    return {
      ...record,
      sourceId: createSourceId(label, index),
      rxcui: label.products.length === 1 ? rxcui : null,
      ingredientCompleteness: getCompleteness(label, product, record),
    };
  });
}

/** The set id and the product NDC outlast label versions. A repeated NDC also gets an ordinal. */
function createSourceId({ setId, products }: SplLabel, index: number): string {
  const productNdc = products[index]?.productNdc;
  const ordinal = products.slice(0, index + 1).filter((product) => product.productNdc === productNdc).length;
  return `${setId}:${productNdc ?? 'no-ndc'}${ordinal > 1 ? `:${ordinal}` : ''}`;
}

function createRecord(label: SplLabel, product: SplProduct): MedicationRecord {
  const components = listComponents(product);
  const ingredients = components.flatMap((component) => component.ingredients);
  const activeIngredients = ingredients.filter(({ isActive }) => isActive);
  const routes = components.flatMap((component) => component.routes);
  return {
    sourceId: label.setId,
    setId: label.setId,
    name: product.name,
    labeler: label.labeler,
    productType: label.productType,
    form: product.form,
    route: minBy(routes, (route) => EXPOSURES_STRICTEST_FIRST.indexOf(getExposure(route))) ?? null,
    strength: joinStrengths(activeIngredients),
    rxcui: null,
    packageNdcs: product.packageNdcs.filter((ndc) => packageNdcSchema.safeParse(ndc).success),
    barcodes: [],
    activeIngredientNames: uniq(activeIngredients.map(({ name }) => name)),
    inactiveIngredientNames: uniq(ingredients.filter(({ isActive }) => !isActive).map(({ name }) => name)),
    ingredientCompleteness: 'complete',
    sourceDate: label.date,
    isDiscontinued: product.marketingStatus ? product.marketingStatus === 'completed' : undefined,
    uniiByIngredientName: Object.fromEntries(
      ingredients.flatMap(({ name, unii }) => (unii ? [[name, unii]] : [])),
    ),
  };
}

/** The product itself, and the parts of a kit at every depth. */
function listComponents(product: SplProduct): SplProduct[] {
  return [product, ...product.parts.flatMap(listComponents)];
}

/** Returns null unless each active ingredient has exactly one strength; a starter pack has several. */
function joinStrengths(activeIngredients: SplIngredient[]): string | null {
  const strengths = uniqBy(activeIngredients, ({ name, strength }) => `${name} ${strength}`).map(
    ({ strength }) => strength,
  );
  const nameCount = uniq(activeIngredients.map(({ name }) => name)).length;
  return nameCount > 0 && strengths.length === nameCount && !strengths.includes(null)
    ? strengths.join('; ')
    : null;
}

function getCompleteness(
  label: SplLabel,
  product: SplProduct,
  record: MedicationRecord,
): IngredientCompleteness {
  if (record.activeIngredientNames.length + record.inactiveIngredientNames.length === 0) return 'none';
  const components = listComponents(product);
  const isPartial =
    record.inactiveIngredientNames.length === 0 ||
    components.some(({ hasUndisclosedIngredient }) => hasUndisclosedIngredient) ||
    components.slice(1).some((part) => isPartIncomplete(record, createRecord(label, part))) ||
    omitsTriggerInProse(record, label.ingredientProse);
  return isPartial ? 'partial' : 'complete';
}

/** A kit's record loses the name and form of each part, which can imply a trigger or an unlisted capsule shell. */
function isPartIncomplete(kitRecord: MedicationRecord, partRecord: MedicationRecord): boolean {
  // A diluent or a placebo tablet has no active ingredient of its own.
  const { activeIngredientNames, route } = kitRecord;
  const partInKit = { ...partRecord, activeIngredientNames, route };
  return resolveMedication(partInKit).completeness !== 'complete' || omitsTriggerOf(kitRecord, partInKit);
}
