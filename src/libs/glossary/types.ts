import type { Category } from '../../types/category';

/**
 * Each field is a list of lines, either `term, term` or `kind: term, term`.
 * An indented line continues the line above.
 */
export interface CategoryData {
  products: string;
  brands: string;
  /** Words that only suggest the category, such as "boneless". */
  hints: string;
}

export interface Word {
  spelling: string;
  stem: string;
  /** How many product names use the word; ranks competing expansions. */
  useCount: number;
}

export interface Phrase {
  text: string;
  words: Word[];
  /** The stems of `words`, joined by spaces. */
  key: string;
}

export type TermRole = 'product' | 'brand' | 'hint' | 'descriptor';

/** How a product term also serves in other products' names: "honey ham", "acai bowl". */
export type SecondaryUse = 'flavor' | 'container';

export interface Term {
  /** The main name, then its synonyms. */
  names: [Phrase, ...Phrase[]];
  role: TermRole;
  category: Category | null;
  /** What the term is a kind of: cheese for cheddar, laundry detergent for Tide. */
  parents: Term[];
  secondaryUse: SecondaryUse | null;
}

export interface Glossary {
  wordsByStem: Map<string, Word>;
  wordsByInitial: Map<string, Word[]>;
  termsByKey: Map<string, Term>;
  /** Names of two or more words, by the stem of each word. */
  phrasesByStem: Map<string, Phrase[]>;
  expansionsByAbbreviation: Map<string, Phrase[]>;
}

/** Character offsets into a name; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** What a fragment of a name may stand for. */
export interface Expansion {
  phrase: Phrase;
  /** From 0 to 1, where 1 is a word spelled out. */
  confidence: number;
}

/** A word of a name, or one part of a run-together word. */
export interface Segment extends TextRange {
  text: string;
  /** Best first; empty for an unknown word or a number. */
  expansions: Expansion[];
}

export interface TermMatch extends TextRange, Expansion {
  term: Term;
}

export interface NameAnalysis {
  segments: Segment[];
  matches: TermMatch[];
  /** The term that says what the product is: "broth" in "chicken broth". */
  head: TermMatch | null;
}
