export type Role =
  /** Has its `key` whatever its sub-list says: "salt", "pork", "whey". */
  | 'ingredient'
  /** Has its `key` unless a qualifier states its origin: "glycerin", "broth". */
  | 'derivative'
  /** Has its `key` unless a sub-list gives its recipe: "sauce", "marshmallow". */
  | 'compound'

  /** A noun that needs an ingredient beside it or in its sub-list: "powder", "emulsifier". */
  | 'generic'
  /** A word that names no substance: "organic", "dried". */
  | 'modifier'
  /** A modifier that may stand alone after an ingredient: "sifted", "a preservative". */
  | 'note'
  | 'conjunction'
  | 'quantifier'
  | 'heading'
  | 'declaration'
  | 'precaution'
  | 'negation-prefix'
  | 'negation-list'
  | 'negation-suffix'
  | 'package-text'
  | 'number'
  | 'punctuation'
  | 'unrecognized';

/** What a word can say about the origin of the term beside it. */
export type Qualifier =
  /** Says "plant" in so many words. */
  | 'vegetable'
  /** A crop that yields oil or protein. */
  | 'crop'
  /** Any plant. */
  | 'plant'
  | 'microbial'
  | 'poultry'
  | 'seafood'
  | 'meat-substitute'
  | 'meat-free'
  | 'dairy-free'
  | 'dairy'
  | 'dairy-animal'
  | 'mammal';

export type Definition = {
  role: Role;
  /** Key in the ingredient reference. */
  key?: string;
  /** The qualifiers that apply to this term. */
  acceptedQualifiers?: Qualifier[];
  /** The qualifiers that this term provides. */
  qualifiers?: Qualifier[];
  /** For a claim, the ingredient groups that it rules out. */
  excludedGroups?: string[];
  /** Whether "Contains" and "May contain" statements name it. */
  isAllergen?: boolean;
  /** Whether it reads as two allergens that lost their comma: "soy milk". */
  isAllergenPair?: boolean;
  /** Cancels the qualifier that follows, as in "non-soy glycerin". */
  isDenial?: boolean;
  /** For a quantifier, whether it introduces only the minor ingredients: "2% or less". */
  isUpperBound?: boolean;
  /** Whether it can be the main ingredient of a sausage or burger. */
  isProtein?: boolean;
  /** The sub-list that replaces it. That of a meat must start with a protein, since it may be only a cure. */
  replacedBy?: 'recipe' | 'protein';
  /** In the sub-list of one of these words, it is a plant product. */
  plantParents?: string[];
  /**
   * Its role in the cure of a ham. An `agent` shows a cure by itself, an `additive` only in a brine, and a
   * `preparation` ("rub") only as the single item of the list.
   */
  curing?: 'introduction' | 'preparation' | 'agent' | 'additive' | 'seasoning';
};

/**
 * Phrases separated by commas. Case, accents, hyphens and plurals do not matter. Braces hold alternatives:
 * "{oat|soy} milk".
 */
export type PhraseList = string;

export type WordClass = Definition & { phrases: PhraseList };

/** Adds properties to phrases that a word class defines. */
export type Annotation = Partial<Definition> & { phrases: PhraseList };
