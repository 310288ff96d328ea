import { listNameKeys } from './nameKeys';

export interface TextSpan {
  text: string;
  isHighlighted: boolean;
}

/** Splits `name` into spans, marking the words through which it matches `matchedKeys`. */
export function findHighlights(
  name: string,
  matchedKeys: ReadonlySet<string>,
): TextSpan[] {
  const ranges = listNameKeys(name)
    .filter(({ key }) => matchedKeys.has(key))
    .sort((first, second) => first.start - second.start);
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
