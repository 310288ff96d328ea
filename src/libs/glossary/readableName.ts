import { upperFirst } from 'es-toolkit';
import { analyzeName } from './analyzer';
import { isNumeric, stemWord } from './tokens';
import type { Segment, TermMatch } from './types';

const MIN_CONFIDENCE = 0.88;
/** An alternative this close to the best expansion makes a segment ambiguous. */
const AMBIGUITY_RATIO = 0.72;
/** Units that everyone reads in their short form. */
const UNITS = new Set('ct g gal kg l lb lbs mg ml oz pk qt x xl'.split(' '));

/** The words for `segment`, or null if they are not certain. */
function spellSegment({ text, expansions }: Segment): string | null {
  const [best, alternative] = expansions;
  if (isNumeric(text) || UNITS.has(text) || best?.confidence === 1) {
    return text;
  }
  if (
    !best ||
    best.confidence < MIN_CONFIDENCE ||
    (alternative?.confidence ?? 0) > best.confidence * AMBIGUITY_RATIO
  ) {
    return null;
  }
  return best.phrase.key === stemWord(text) ? text : best.phrase.text;
}

function isBrandSegment(segment: Segment, matches: TermMatch[]): boolean {
  return matches.some(
    ({ term, confidence, start, end }) =>
      term.role === 'brand' &&
      confidence >= MIN_CONFIDENCE &&
      start <= segment.start &&
      segment.end <= end,
  );
}

/**
 * "ORGNC BS THG" → "Organic boneless skinless thigh". Null unless `name` has an
 * abbreviation and every part of it is certain: a wrong name is worse than none.
 */
export function formatReadableName(name: string): string | null {
  const { segments, matches } = analyzeName(name);
  let readableName = '';
  let hasExpansion = false;
  for (const [index, segment] of segments.entries()) {
    const spelling = spellSegment(segment);
    if (spelling === null) {
      return null;
    }
    const separator = name.slice(segment.end, segments[index + 1]?.start);
    hasExpansion ||= spelling !== segment.text;
    readableName += spelling.length === 1 || isBrandSegment(segment, matches)
      ? spelling.replace(/\S+/g, upperFirst)
      : spelling;
    // A letter and its number stay together: "D3".
    const defaultSeparator = /^[a-z]$/.test(segment.text) ? '' : ' ';
    readableName +=
      separator.replace(/[*.]+/g, ' ').toLowerCase() || defaultSeparator;
  }
  return hasExpansion ? upperFirst(readableName.replace(/\s+/g, ' ').trim()) : null;
}
