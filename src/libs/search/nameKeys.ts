import { sumBy } from 'es-toolkit';
import { getCategoryByName } from '../categories/byName';
import { analyzeName } from '../glossary/analyzer';
import { listAncestors } from '../glossary/terms';
import {
  isNumeric,
  isWithin,
  stemWord,
  tokenizeText,
} from '../glossary/tokens';
import type {
  NameAnalysis,
  Segment,
  Term,
  TermMatch,
  TextRange,
} from '../glossary/types';

/** A word or phrase by which a name is found, and the part of the name that gives it. */
export interface NameKey extends TextRange {
  /** Stems joined by spaces. */
  key: string;
  /** From 0 to 1, where 1 is a word of the name itself. */
  weight: number;
  /** From 0 for something that the name only mentions to 1 for what the product is. */
  identity: number;
  /** The key is a synonym or a kind, not a word that the name spells or abbreviates. */
  isImplied: boolean;
}

const MIN_WEIGHT = 0.45;
const SYNONYM_WEIGHT = 0.98;
const PARENT_WEIGHT = 0.96;
const ANCESTOR_WEIGHT = 0.93;
const PROCESSED_IDENTITY = 0.6;
const EXTRA_WORD_PENALTY = 0.06;
const MIN_IDENTITY = 0.8;

/** How plainly `name` is its head term: mangos fully, a dried mango or mango with lime less so. */
function getHeadIdentity(
  name: string,
  { head, matches, segments }: NameAnalysis,
): number {
  if (!head) {
    return 0;
  }
  const category = getCategoryByName(name);
  const hasHeadCategory = matches.some(
    ({ term, start }) => start === head.start && term.category === category,
  );
  if (!hasHeadCategory && category !== 'frozen') {
    return PROCESSED_IDENTITY;
  }
  const kinds = listAncestors(head.term);
  const neutralMatches = matches.filter(
    ({ term }) => term.role !== 'product' || kinds.includes(term),
  );
  const extraWordCount = sumBy(segments, segment =>
    isNumeric(segment.text) ||
    [head, ...neutralMatches].some(match => isWithin(segment, match))
      ? 0
      : 1,
  );
  return Math.max(MIN_IDENTITY, 1 - EXTRA_WORD_PENALTY * extraWordCount);
}

function createWordKey(key: string, weight: number, range: TextRange): NameKey {
  const { start, end } = range;
  return { key, weight, identity: 0, isImplied: false, start, end };
}

function listSegmentKeys(segment: Segment): NameKey[] {
  if (segment.expansions.length === 0) {
    return [createWordKey(stemWord(segment.text), 1, segment)];
  }
  return segment.expansions.flatMap(({ phrase, confidence }) =>
    phrase.words.map(({ stem }) => createWordKey(stem, confidence, segment)),
  );
}

function listTermKeys(
  { term, phrase, confidence, start, end }: TermMatch,
  head: TermMatch | null,
  headIdentity: number,
): NameKey[] {
  const isHead = start === head?.start;
  const termIdentity = isHead ? headIdentity : 0;
  const keys: NameKey[] = [];

  function addNames({ names }: Term, impliedWeight: number, identity: number) {
    for (const { key } of names) {
      const isImplied = key !== phrase.key;
      const weight = confidence * (isImplied ? impliedWeight : 1);
      keys.push({ key, weight, identity, isImplied, start, end });
    }
  }

  addNames(term, SYNONYM_WEIGHT, term.role === 'brand' ? 1 : termIdentity);
  // A lemon cake is no fruit, and Tillamook ice cream is no cheese.
  if (isHead || term.category === head?.term.category) {
    for (const ancestor of listAncestors(term)) {
      const isParent = term.parents.includes(ancestor);
      addNames(
        ancestor,
        isParent ? PARENT_WEIGHT : ANCESTOR_WEIGHT,
        termIdentity,
      );
    }
  }
  return keys;
}

/** Receipts seldom print "frozen", but members search for it. It has no range to highlight. */
const FROZEN_KEY: NameKey = {
  ...createWordKey('frozen', PARENT_WEIGHT, { start: 0, end: 0 }),
  isImplied: true,
};

/** Everything by which `name` is found. A key can occur more than once. */
export function listNameKeys(name: string): NameKey[] {
  const analysis = analyzeName(name);
  const headIdentity = getHeadIdentity(name, analysis);
  return [
    ...tokenizeText(name).map(token =>
      createWordKey(stemWord(token.text), 1, token),
    ),
    ...analysis.segments.flatMap(listSegmentKeys),
    ...analysis.matches.flatMap(match =>
      listTermKeys(match, analysis.head, headIdentity),
    ),
    ...(getCategoryByName(name) === 'frozen' ? [FROZEN_KEY] : []),
  ].filter(({ weight }) => weight >= MIN_WEIGHT);
}
