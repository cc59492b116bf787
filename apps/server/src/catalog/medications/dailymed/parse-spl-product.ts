import { compact, uniq } from 'es-toolkit';

import { findAttribute, findElements, findNestedElements, getText, type XmlElement } from './xml-tree.ts';

// The second name of each path is the one that labels used before 2009.
const PRODUCT_PATH = 'manufacturedProduct|manufacturedMedicine|partProduct|partMedicine';
const PACKAGE_PATH = 'asContent/containerPackagedProduct|containerPackagedMedicine';
const INGREDIENT_PATH = 'ingredient|activeIngredient|inactiveIngredient';
const SUBSTANCE_PATH = 'ingredientSubstance|activeIngredientSubstance|inactiveIngredientSubstance';

/** The unit of a quantity that counts items. */
const EACH_UNIT = '1';

export type SplIngredient = {
  name: string;
  unii: string | undefined;
  isActive: boolean;
  strength: string | null;
};

export type SplProduct = {
  productNdc: string | undefined;
  name: string;
  form: string | null;
  routes: string[];
  marketingStatus: string | undefined;
  packageNdcs: string[];
  ingredients: SplIngredient[];
  hasUndisclosedIngredient: boolean;
  /** The contents of a kit. */
  parts: SplProduct[];
};

/** @param listing The outer `manufacturedProduct` element, or the `part` element of a kit. */
export function parseSplProduct(listing: XmlElement): SplProduct {
  const [product] = findElements(listing, PRODUCT_PATH);
  if (!product) throw new Error(`a ${listing.name} element holds no product`);

  const ingredientElements = findElements(product, INGREDIENT_PATH).filter(
    (element) => !isDeclaredAbsent(element),
  );
  const ingredients = ingredientElements.map(parseIngredient);
  return {
    productNdc: findAttribute(product, 'code', 'code'),
    name: getName(product, 'name') || getName(product, 'asEntityWithGeneric/genericMedicine/name'),
    form: findAttribute(product, 'formCode', 'displayName')?.toUpperCase() ?? null,
    routes: compact(
      findElements(listing, 'consumedIn/substanceAdministration/routeCode').map(({ attributes }) =>
        attributes.displayName?.trim().toUpperCase(),
      ),
    ),
    marketingStatus: findAttribute(listing, 'subjectOf/marketingAct/statusCode', 'code'),
    packageNdcs: uniq(
      compact(
        findNestedElements(product, PACKAGE_PATH).map((element) => findAttribute(element, 'code', 'code')),
      ),
    ),
    ingredients: ingredients.filter(({ name }) => name !== ''),
    hasUndisclosedIngredient:
      ingredients.some(({ name }) => name === '') ||
      ingredientElements.some((element) => findAttribute(element, 'confidentialityCode', 'code') === 'B'),
    parts: findElements(product, 'part').map(parseSplProduct),
  };
}

/** Includes the name's suffix, and skips its phonetic spelling. */
function getName(element: XmlElement, path: string): string {
  const nameElement = findElements(element, path).find(({ attributes }) => attributes.use !== 'PHON');
  return nameElement ? getText(nameElement) : '';
}

/** The class CNTM means "may contain", or "does not contain" with an amount of zero. */
function isDeclaredAbsent(ingredient: XmlElement): boolean {
  const amount = findAttribute(ingredient, 'quantity/numerator', 'value');
  return ingredient.attributes.classCode === 'CNTM' && Number.parseFloat(amount ?? '') === 0;
}

function parseIngredient(element: XmlElement): SplIngredient {
  return {
    name: getName(element, `${SUBSTANCE_PATH}/name`),
    unii: findAttribute(element, `${SUBSTANCE_PATH}/code`, 'code'),
    isActive: element.name === 'activeIngredient' || (element.attributes.classCode ?? '').startsWith('ACTI'),
    strength: parseStrength(element),
  };
}

/** Returns text such as "200 mg", "1 mg/mL" or "0.3 mg/0.3 mL". */
function parseStrength(ingredient: XmlElement): string | null {
  const numerator = parseQuantity(ingredient, 'quantity/numerator');
  if (numerator === null) return null;
  const denominator = parseQuantity(ingredient, 'quantity/denominator') ?? '1';
  return denominator === '1' ? numerator : `${numerator}/${denominator.replace(/^1 /, '')}`;
}

function parseQuantity(ingredient: XmlElement, path: string): string | null {
  const value = Number(findAttribute(ingredient, path, 'value'));
  if (!(value > 0)) return null;
  const unit = findAttribute(ingredient, path, 'unit') || EACH_UNIT;
  return unit === EACH_UNIT ? String(value) : `${value} ${unit}`;
}
