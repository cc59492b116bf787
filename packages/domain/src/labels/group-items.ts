import type { Item, Term } from './types.ts';

const MAX_PARENT_TERM_COUNT = 8;

type Scope = { parent: Item | undefined; opener: '(' | ':' };

/** Groups `terms` into items, each parent before its children. A stack replaces recursion. */
export function groupItems(terms: Term[]): Item[] {
  const items: Item[] = [];
  const scopes: Scope[] = [];
  let current: Item | undefined;
  let isAfterBracket = false;
  let sentenceIndex = 0;

  const closeColonScope = (): void => {
    if (scopes.at(-1)?.opener === ':') scopes.pop();
  };

  for (const term of terms) {
    const { role } = term.definition;
    if (role !== 'punctuation') {
      if (!current || isAfterBracket || role === 'quantifier') {
        const parent = scopes.at(-1)?.parent;
        current = {
          terms: [],
          parent,
          children: [],
          isContinuation: isAfterBracket,
          namesFood: false,
          sentenceIndex,
        };
        parent?.children.push(current);
        items.push(current);
      }
      current.terms.push(term);
      if (isFood(term)) markAsNamingFood(current);
      isAfterBracket = false;
    } else if (term.text === ')') {
      closeColonScope();
      // The parent becomes current again, for the second bracket of "chocolate (45%) [sugar, …]".
      current = scopes.pop()?.parent;
      isAfterBracket = true;
    } else {
      if (term.text === '(') {
        scopes.push({ parent: current ?? scopes.at(-1)?.parent, opener: '(' });
      } else if (term.text === ':' && current && isNamed(current)) {
        closeColonScope();
        scopes.push({ parent: current, opener: ':' });
      } else if (term.text === '.') {
        closeColonScope();
        sentenceIndex += 1;
      }
      current = undefined;
      isAfterBracket = false;
    }
  }
  return items;
}

function isFood({ definition, section }: Term): boolean {
  const isNamed = definition.key !== undefined || definition.role === 'unrecognized';
  return isNamed && section !== 'negation' && section !== 'package';
}

/** Stops at the first marked ancestor, which keeps the time linear. */
function markAsNamingFood(item: Item): void {
  for (let next: Item | undefined = item; next && !next.namesFood; next = next.parent) next.namesFood = true;
}

/** False for an introduction such as "contains 2% or less of". */
function isNamed({ terms }: Item): boolean {
  return terms.some(({ definition }) => definition.key !== undefined || definition.role === 'generic');
}

/** Returns the end of the parent's name. The bound keeps the time linear under a very long name. */
export function getParentTerms({ parent }: Item): Term[] {
  return parent?.terms.slice(-MAX_PARENT_TERM_COUNT) ?? [];
}
