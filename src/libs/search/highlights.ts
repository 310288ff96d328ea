import { partition, sortBy } from 'es-toolkit';
import { isWithin } from '../glossary/tokens';
import type { TextRange } from '../glossary/types';
import { listNameKeys } from './nameKeys';

interface TextSpan {
  text: string;
  isHighlighted: boolean;
}

/** In order. A whole phrase counts only if none of its own words matched. */
function listMatchedRanges(
  name: string,
  matchedKeys: ReadonlySet<string>,
): TextRange[] {
  const [impliedKeys, literalKeys] = partition(
    listNameKeys(name).filter(({ key }) => matchedKeys.has(key)),
    nameKey => nameKey.isImplied,
  );
  const phraseKeys = impliedKeys.filter(
    implied => !literalKeys.some(literal => isWithin(literal, implied)),
  );
  return sortBy([...literalKeys, ...phraseKeys], ['start']);
}

/** Splits `name` into spans, marking the words through which it matches `matchedKeys`. */
export function findHighlights(
  name: string,
  matchedKeys: ReadonlySet<string>,
): TextSpan[] {
  const ranges = listMatchedRanges(name, matchedKeys);
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    const gap = name.slice(offset, start);
    const previous = spans.at(-1);
    if (previous && gap.trim() === '') {
      previous.text += name.slice(offset, end);
    } else {
      spans.push(
        { text: gap, isHighlighted: false },
        { text: name.slice(start, end), isHighlighted: true },
      );
    }
    offset = Math.max(offset, end);
  }
  spans.push({ text: name.slice(offset), isHighlighted: false });
  return spans.filter(span => span.text !== '');
}
