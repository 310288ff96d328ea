import type { Category } from '../../types/category';
import { appendValue } from '../multimap';
import { stemWord, tokenizeText } from './tokens';
import type {
  Glossary,
  Phrase,
  SecondaryUse,
  Term,
  TermRole,
  Word,
} from './types';

interface DataLine {
  /** The text before the colon, if there is one. */
  label: string | null;
  entries: string[];
}

export function parseDataLines(data: string): DataLine[] {
  return data
    .split(/\n(?! )/)
    .filter(line => line !== '')
    .map(line => {
      const colonIndex = line.indexOf(':');
      return {
        label: colonIndex < 0 ? null : line.slice(0, colonIndex),
        entries: line
          .slice(colonIndex + 1)
          .split(',')
          .map(entry => entry.trim()),
      };
    });
}

/** Builds the lookup tables from the data files. Add terms before their synonyms. */
export function createGlossaryCompiler() {
  const glossary: Glossary = {
    wordsByStem: new Map(),
    wordsByInitial: new Map(),
    termsByKey: new Map(),
    phrasesByFirstStem: new Map(),
    expansionsByAbbreviation: new Map(),
  };

  function internWord(spelling: string): Word {
    const stem = stemWord(spelling);
    let word = glossary.wordsByStem.get(stem);
    if (!word) {
      word = { spelling, stem, useCount: 0 };
      glossary.wordsByStem.set(stem, word);
      appendValue(glossary.wordsByInitial, spelling.charAt(0), word);
    } else if (spelling.length < word.spelling.length) {
      word.spelling = spelling;
    }
    return word;
  }

  function createPhrase(text: string): Phrase {
    // Most entries are one plain word, and tokenizing dominates the compile time.
    const words = /^[a-z]+$/.test(text)
      ? [internWord(text)]
      : tokenizeText(text).map(token => internWord(token.text));
    return { text, words, key: words.map(word => word.stem).join(' ') };
  }

  function registerName(term: Term, name: Phrase): void {
    glossary.termsByKey.set(name.key, term);
    const [firstWord, secondWord] = name.words;
    if (firstWord && secondWord) {
      appendValue(glossary.phrasesByFirstStem, firstWord.stem, name);
    }
    for (const word of name.words) {
      word.useCount += term.role === 'brand' ? 0 : 1;
    }
  }

  function internTerm(
    text: string,
    role: TermRole,
    category: Category | null,
  ): Term {
    const name = createPhrase(text);
    let term = glossary.termsByKey.get(name.key);
    if (!term) {
      term = { names: [name], role, category, parents: [], secondaryUse: null };
      registerName(term, name);
    }
    return term;
  }

  function getTerm(text: string | null): Term {
    const term = glossary.termsByKey.get(createPhrase(text ?? '').key);
    if (!term) {
      throw new Error(`Glossary term "${text}" is not defined`);
    }
    return term;
  }

  /** A term that is never an entry takes the category of its first use as a label. */
  function addTerms(data: string, role: TermRole, category: Category | null) {
    for (const { label, entries } of parseDataLines(data)) {
      const parents = label ? [internTerm(label, 'product', category)] : [];
      for (const entry of entries) {
        const term = internTerm(entry, role, category);
        term.category = category;
        term.parents.push(...parents);
      }
    }
  }

  function markSecondaryUse(data: string, use: SecondaryUse): void {
    for (const entry of parseDataLines(data).flatMap(line => line.entries)) {
      getTerm(entry).secondaryUse = use;
    }
  }

  function addSynonyms(data: string): void {
    for (const { label, entries } of parseDataLines(data)) {
      const term = getTerm(label);
      for (const name of entries.map(createPhrase)) {
        term.names.push(name);
        registerName(term, name);
      }
    }
  }

  function addAbbreviations(data: string): void {
    for (const { label, entries } of parseDataLines(data)) {
      const expansion = createPhrase(label ?? '');
      for (const entry of entries) {
        appendValue(glossary.expansionsByAbbreviation, entry, expansion);
      }
    }
  }

  function canBecomeHint({ stem, spelling }: Word): boolean {
    return (
      /^[a-z]{3}/.test(stem) &&
      !glossary.termsByKey.has(stem) &&
      ![stem, spelling].some(text =>
        glossary.expansionsByAbbreviation.has(text),
      )
    );
  }

  /** A word found only in longer names of one category suggests it: "sauvignon", "tikka". */
  function deriveHints(): void {
    const categoriesByWord = new Map<Word, (Category | null)[]>();
    for (const { names, category } of new Set(glossary.termsByKey.values())) {
      for (const word of names.flatMap(name => name.words)) {
        if (canBecomeHint(word)) {
          appendValue(categoriesByWord, word, category);
        }
      }
    }
    categoriesByWord.forEach(([category, ...others], word) => {
      if (category && others.every(other => other === category)) {
        internTerm(word.spelling, 'hint', category);
      }
    });
  }

  return {
    glossary,
    addTerms,
    markSecondaryUse,
    addSynonyms,
    addAbbreviations,
    deriveHints,
  };
}
