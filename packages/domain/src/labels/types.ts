import type { IngredientList, ResolvedIngredient, TextRange } from '../ingredients/types.ts';
import type { Definition } from './vocabulary/types.ts';

/** A claim such as "vegan" that the label's own ingredients contradict. */
export type ClaimConflict = {
  /** The claim as the label writes it. */
  name: string;
  range: TextRange;
  ingredientKeys: string[];
};

export type LabelIngredient = ResolvedIngredient & {
  /** The nearest items whose sub-lists hold this one, outermost first. Absent for harmless entries. */
  parentNames?: string[];
};

export type ParsedLabel = Omit<IngredientList, 'ingredients'> & {
  ingredients: LabelIngredient[];
  /** True when the text appears to start or stop mid-list. The list is then `partial`. */
  isCutOff: boolean;
  claimConflicts: ClaimConflict[];
};

/** `text` is a normalized word, a number, or one of the punctuation marks `, . : ( )`. */
export type Token = TextRange & { text: string };

/**
 * The part of the label that a term belongs to: the ingredient list, a "Contains" statement, a
 * "May contain" statement, a free-from claim, or the package text around them.
 */
export type Section = 'list' | 'declaration' | 'precaution' | 'negation' | 'package';

/** A vocabulary phrase, an unrecognized word, a number or a punctuation mark. */
export type Term = Token & { definition: Definition; section: Section };

/** The terms between two separators, and the items in the brackets or after the colon that follow. */
export type Item = {
  terms: Term[];
  parent: Item | undefined;
  children: Item[];
  /** True for the words after a closing bracket, as "oil" in "vegetable (palm) oil". */
  isContinuation: boolean;
  /** True when the item or its sub-list has a food or an unrecognized word. */
  namesFood: boolean;
  sentenceIndex: number;
};
