import { addMonths } from 'date-fns/addMonths';
import { isBefore } from 'date-fns/isBefore';
import { parseISO } from 'date-fns/parseISO';

import { formatLabeler, formatName } from '../medications/display-names.ts';
import type { ProductRecord } from './types.ts';

const MAX_RECORD_AGE_MONTHS = 24;

/** Brand and category stand in for a missing name. */
export function describeProduct({ name, brand, category }: ProductRecord): {
  title: string;
  subtitle: string | null;
} {
  const brandName = brand && formatLabeler(brand);
  const categoryName = category && category.replaceAll(/\s+/g, ' ');
  if (name) return { title: formatName(name), subtitle: brandName ?? categoryName };
  if (brandName) return { title: brandName, subtitle: categoryName };
  return { title: categoryName ?? 'Packaged food', subtitle: null };
}

export function isProductOutdated({ sourceDate }: ProductRecord, currentDate: Date): boolean {
  return isBefore(addMonths(parseISO(sourceDate), MAX_RECORD_AGE_MONTHS), currentDate);
}
