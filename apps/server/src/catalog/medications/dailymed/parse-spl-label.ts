import type { MedicationRecord } from '@alpha-gal/domain';
import { z } from 'zod';

import { parseSplProduct, type SplProduct } from './parse-spl-product.ts';
import {
  findAttribute,
  findElements,
  findNestedElements,
  getText,
  parseXml,
  type XmlElement,
} from './xml-tree.ts';

const PRODUCT_TYPE_BY_DOCUMENT_CODE = new Map<string, MedicationRecord['productType']>([
  ['34390-5', 'otc'],
  ['34391-3', 'prescription'],
  ['53404-0', 'prescription'], // Vaccine
  ['60683-0', 'prescription'], // Plasma derivative, such as antivenom
  ['60684-8', 'prescription'], // Cellular therapy
  ['60682-2', 'prescription'], // Allergenic extract
  ['53405-7', 'prescription'], // Allergenic extract
]);

/** Description, Inactive Ingredient and Active Ingredient. */
const INGREDIENT_SECTION_CODES = ['34089-3', '51727-6', '55106-9'];

const headerSchema = z.object({
  documentCode: z.string('code is missing'),
  setId: z.guid('setId is not a UUID').toLowerCase(),
  version: z.coerce.number('versionNumber is not a number').pipe(z.int32('versionNumber is not an integer')),
  date: z
    .string('effectiveTime is missing')
    .transform((time) => time.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'))
    .pipe(z.iso.date('effectiveTime is not a yyyyMMdd date')),
});

/** One version of a Structured Product Labeling (SPL) document. */
export type SplLabel = {
  setId: string;
  version: number;
  /** yyyy-MM-dd. */
  date: string;
  productType: MedicationRecord['productType'];
  labeler: string | null;
  products: SplProduct[];
  /** The text of the sections that describe the ingredients. */
  ingredientProse: string;
};

/** Returns null for a document that is not a human drug label, and throws for a malformed one. */
export function parseSplLabel(xml: string): SplLabel | null {
  const document = parseXml(xml);
  if (document?.name !== 'document')
    throw new Error(`the root element is ${document?.name}, expected document`);

  const { documentCode, ...header } = parseHeader(document);
  const productType = PRODUCT_TYPE_BY_DOCUMENT_CODE.get(documentCode);
  if (!productType) return null;

  const sections = findElements(document, 'component/structuredBody').flatMap((body) =>
    findNestedElements(body, 'component/section'),
  );
  const listings = sections.flatMap((section) => findElements(section, 'subject/manufacturedProduct'));
  if (listings.length === 0) throw new Error('the label lists no product');

  const [labelerName] = findElements(document, 'author/assignedEntity/representedOrganization/name');
  return {
    ...header,
    productType,
    labeler: (labelerName && getText(labelerName)) || null,
    products: listings.map(parseSplProduct),
    ingredientProse: sections.filter(isIngredientSection).map(getText).join('. '),
  };
}

function parseHeader(document: XmlElement): z.infer<typeof headerSchema> {
  const result = headerSchema.safeParse({
    documentCode: findAttribute(document, 'code', 'code'),
    setId: findAttribute(document, 'setId', 'root'),
    version: findAttribute(document, 'versionNumber', 'value'),
    date: findAttribute(document, 'effectiveTime', 'value'),
  });
  if (!result.success) throw new Error(result.error.issues.map(({ message }) => message).join('; '));
  return result.data;
}

function isIngredientSection(section: XmlElement): boolean {
  return INGREDIENT_SECTION_CODES.includes(findAttribute(section, 'code', 'code') ?? '');
}
