import { type Quote, quoteRange } from './quote-range.ts';
import type { ResolvedTerm } from './resolve-terms.ts';
import type { Item, LabelIngredient } from './types.ts';

const MAX_PARENT_COUNT = 5;
/** Every nutrition panel and many product names have these words. */
const PANEL_KEYS = new Set(['unlisted-compound', 'natural-flavor', 'vitamin-d3']);

/** Gives an entry to each term that may come from a mammal, and one entry to each other item. */
export function listIngredients(text: string, resolvedTerms: ResolvedTerm[]): LabelIngredient[] {
  const ingredients: LabelIngredient[] = [];
  const flaggedItems = new Set(resolvedTerms.filter(({ isHarmless }) => !isHarmless).map(({ item }) => item));
  let previousItem: Item | undefined;
  for (const { key, isHarmless, term, item } of resolvedTerms) {
    if (!isHarmless) {
      if (term.section === 'package' && PANEL_KEYS.has(key)) continue;
      const { name, range } = quoteRange(text, term);
      ingredients.push(
        item.parent ? { key, name, range, parentNames: getParentNames(text, item) } : { key, name, range },
      );
    } else if (term.section === 'list' && item !== previousItem && !flaggedItems.has(item)) {
      const { name, range } = quoteItem(text, item);
      ingredients.push({ key, name, range });
      previousItem = item;
    }
  }
  return ingredients;
}

function quoteItem(text: string, { terms }: Item): Quote {
  return quoteRange(text, { start: terms[0]?.start ?? 0, end: terms.at(-1)?.end ?? 0 });
}

function getParentNames(text: string, item: Item): string[] {
  const names: string[] = [];
  for (let { parent } = item; parent && names.length < MAX_PARENT_COUNT; parent = parent.parent) {
    names.unshift(quoteItem(text, parent).name);
  }
  return names;
}
