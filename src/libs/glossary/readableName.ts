import { upperFirst } from 'es-toolkit';
import { analyzeName } from './analyzer';
import { isNumeric, isWithin, stemWord } from './tokens';
import type { Segment, TermMatch } from './types';

const MIN_CONFIDENCE = 0.88;
/** An alternative this close to the best expansion makes a segment ambiguous. */
const AMBIGUITY_RATIO = 0.72;
/** Units that everyone reads in their short form. */
const UNITS = new Set('ct gal kg l lb lbs mg ml oz pk qt'.split(' '));
/** Any other segment of one or two letters is certain only within a longer term. */
const CERTAIN_INITIALS = new Set(['bs', 'gf', 'ks', 'og']);

/** The words for `segment`, or null if they are not certain. `matches` contain it. */
function spellSegment(segment: Segment, matches: TermMatch[]): string | null {
  const { text, expansions } = segment;
  if (isNumeric(text) || UNITS.has(text)) {
    return text;
  }
  const [best, alternative] = expansions;
  const isTooShort =
    text.length <= 2 &&
    !CERTAIN_INITIALS.has(text) &&
    matches.every(match => isWithin(match, segment));
  if (!best || isTooShort || best.confidence < MIN_CONFIDENCE) {
    return null;
  }
  if (best.phrase.key === stemWord(text)) {
    return text;
  }
  const isAmbiguous =
    (alternative?.confidence ?? 0) > best.confidence * AMBIGUITY_RATIO;
  return isAmbiguous ? null : best.phrase.text;
}

/**
 * "ORGNC BS THG" → "Organic boneless skinless thigh". Null unless `name` has an
 * abbreviation and every part of it is certain: a wrong name is worse than none.
 */
export function formatReadableName(name: string): string | null {
  const analysis = analyzeName(name);
  let readableName = '';
  let hasExpansion = false;
  for (const [index, segment] of analysis.segments.entries()) {
    const matches = analysis.matches.filter(
      match => match.confidence >= MIN_CONFIDENCE && isWithin(segment, match),
    );
    const spelling = spellSegment(segment, matches);
    if (spelling === null) {
      return null;
    }
    const isLetter = /^[a-z]$/.test(spelling);
    const isBrand = matches.some(({ term }) => term.role === 'brand');
    const separator = name
      .slice(segment.end, analysis.segments[index + 1]?.start)
      .replace(/[*.\s]+/g, ' ');
    hasExpansion ||= spelling !== segment.text;
    readableName +=
      isLetter || isBrand ? spelling.replace(/\S+/g, upperFirst) : spelling;
    // A letter and its number stay together: "D3".
    readableName += separator.toLowerCase() || (isLetter ? '' : ' ');
  }
  return hasExpansion ? upperFirst(readableName.trim()) : null;
}
