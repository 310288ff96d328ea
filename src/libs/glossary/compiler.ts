import type { Category } from '../../types/category';
import { appendValue } from '../multimap';
import { isNumeric, stemWord, tokenizeText } from './tokens';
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

const MIN_HINT_LENGTH = 3;
/** Shorter words of a brand's name, such as "dos", also occur by chance. */
const MIN_BRAND_WORD_LENGTH = 5;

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
    phrasesByStem: new Map(),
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
    for (const word of name.words) {
      if (name.words.length > 1) {
        appendValue(glossary.phrasesByStem, word.stem, name);
      }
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

  function canDeriveTerm({ stem, spelling, useCount }: Word): boolean {
    const minLength = useCount > 0 ? MIN_HINT_LENGTH : MIN_BRAND_WORD_LENGTH;
    return (
      spelling.length >= minLength &&
      !isNumeric(spelling) &&
      !glossary.termsByKey.has(stem) &&
      ![stem, spelling].some(text =>
        glossary.expansionsByAbbreviation.has(text),
      )
    );
  }

  /**
   * A word found only in longer names of one category suggests it: "sauvignon".
   * A word that only begins one brand's name stands for it: "veuve".
   */
  function deriveTerms(): void {
    glossary.phrasesByStem.forEach((phrases, stem) => {
      const word = glossary.wordsByStem.get(stem);
      const [term, ...others] = phrases.map(({ key }) =>
        glossary.termsByKey.get(key),
      );
      if (
        !word ||
        !term?.category ||
        !canDeriveTerm(word) ||
        others.some(other => other?.category !== term.category)
      ) {
        return;
      }
      const isBrand =
        term.role === 'brand' &&
        others.length === 0 &&
        term.names[0].words[0] === word;
      const derivedTerm = internTerm(
        word.spelling,
        isBrand ? 'brand' : 'hint',
        term.category,
      );
      derivedTerm.parents = isBrand ? [term] : [];
    });
  }

  return {
    glossary,
    addTerms,
    markSecondaryUse,
    addSynonyms,
    addAbbreviations,
    deriveTerms,
  };
}
