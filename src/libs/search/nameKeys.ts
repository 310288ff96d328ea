import { listAncestors } from '../glossary';
import { analyzeName } from '../glossary/analyzer';
import { stemWord, tokenizeText } from '../glossary/tokens';
import type { Segment, Term, TermMatch, TextRange } from '../glossary/types';

/** A word or phrase by which a name is found, and the part of the name that gives it. */
export interface NameKey extends TextRange {
  /** Stems joined by spaces. */
  key: string;
  /** From 0 to 1, where 1 is a word of the name itself. */
  weight: number;
  /** The key says what the product is, rather than something that it mentions. */
  isIdentity: boolean;
  /** The key is a synonym or a kind, not a word that the name spells or abbreviates. */
  isImplied: boolean;
}

const MIN_WEIGHT = 0.45;
const SYNONYM_WEIGHT = 0.97;
const PARENT_WEIGHT = 0.94;
const ANCESTOR_WEIGHT = 0.9;

function createWordKey(key: string, weight: number, range: TextRange): NameKey {
  const { start, end } = range;
  return { key, weight, isIdentity: false, isImplied: false, start, end };
}

function listSegmentKeys(segment: Segment): NameKey[] {
  if (segment.expansions.length === 0) {
    return [createWordKey(stemWord(segment.text), 1, segment)];
  }
  return segment.expansions.flatMap(({ phrase, confidence }) =>
    phrase.words.map(({ stem }) => createWordKey(stem, confidence, segment)),
  );
}

function listTermKeys(match: TermMatch, head: TermMatch | null): NameKey[] {
  const { term, phrase, confidence, start, end } = match;
  const isHead = start === head?.start;
  const keys: NameKey[] = [];

  function addNames({ names }: Term, weight: number, isIdentity: boolean) {
    for (const { key } of names) {
      const isImplied = key !== phrase.key;
      keys.push({
        key,
        weight: confidence * (isImplied ? weight : 1),
        isIdentity,
        isImplied,
        start,
        end,
      });
    }
  }

  addNames(term, SYNONYM_WEIGHT, isHead || term.role === 'brand');
  // A lemon cake is no fruit, and Tillamook ice cream is no cheese.
  if (isHead || term.category === head?.term.category) {
    for (const ancestor of listAncestors(term)) {
      const isParent = term.parents.includes(ancestor);
      addNames(ancestor, isParent ? PARENT_WEIGHT : ANCESTOR_WEIGHT, isHead);
    }
  }
  return keys;
}

/** Everything by which `name` is found. A key can occur more than once. */
export function listNameKeys(name: string): NameKey[] {
  const { segments, matches, head } = analyzeName(name);
  return [
    ...tokenizeText(name).map(token =>
      createWordKey(stemWord(token.text), 1, token),
    ),
    ...segments.flatMap(listSegmentKeys),
    ...matches.flatMap(match => listTermKeys(match, head)),
  ].filter(({ weight }) => weight >= MIN_WEIGHT);
}
