import { getGlossary } from '../glossary';
import { analyzeName } from '../glossary/analyzer';
import { stemWord } from '../glossary/tokens';
import type { Term } from '../glossary/types';

/**
 * The kind under which a receipt may list what `words` name: ibuprofen for
 * "advil", water for "bottled water". Never fruit for "kiwi", which shares no word with it.
 */
export function findBroaderKind(words: string[]): Term | undefined {
  const term = getGlossary().termsByKey.get(words.map(stemWord).join(' '));
  return term?.parents.find(
    parent =>
      term.role === 'brand' ||
      parent.names[0].words.some(word => term.names[0].words.includes(word)),
  );
}

/** Whether `name` states `kind` or a brand of it, and nothing narrower: dog food is no cat food. */
export function isPlainKind(name: string, kind: Term): boolean {
  const { head, matches } = analyzeName(name);
  return (
    matches.some(({ term }) => term === kind) ||
    (head?.term.role === 'brand' && head.term.parents.includes(kind))
  );
}
