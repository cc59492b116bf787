const QUANTITY_PATTERN = /^(\d*\.?\d+)? ?(.*)$/;

/** Each unit's base unit, and its size in that base. */
const UNITS = new Map<string, [baseUnit: string, factor: number]>([
  ['kg', ['mg', 1e6]],
  ['g', ['mg', 1000]],
  ['ug', ['mg', 0.001]],
  ['mcg', ['mg', 0.001]],
  ['l', ['ml', 1000]],
  ['ul', ['ml', 0.001]],
]);

type Quantity = { amount: number; unit: string };

/**
 * Returns one spelling for equal strengths of one ingredient, such as "0.05 mg" and "50 ug".
 * A ratio is reduced only when `isConcentration`, since "30 mg/0.3 mL" and "40 mg/0.4 mL" are different syringes.
 */
export function normalizeStrength(strength: string, isConcentration: boolean): string {
  const quantities = strength.split('/').map(parseQuantity);
  const divisor = isConcentration ? (quantities[1]?.amount ?? 1) : 1;
  return quantities
    .map(({ amount, unit }) => `${Number((amount / divisor).toPrecision(6))} ${unit}`)
    .join('/');
}

function parseQuantity(text: string): Quantity {
  const [, digits = '1', unit = ''] = QUANTITY_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const [baseUnit, factor] = UNITS.get(unit) ?? [unit, 1];
  return { amount: Number(digits) * factor, unit: baseUnit };
}
