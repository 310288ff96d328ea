import { chunk, isJSON } from 'es-toolkit';

/** iOS draws nothing for a text view that is taller than its largest texture. */
const LINES_PER_BLOCK = 50;

/** Splits a receipt's source text for display. JSON is stored compact, and is indented here. */
export function splitIntoBlocks(sourceText: string): string[] {
  const text = isJSON(sourceText)
    ? JSON.stringify(JSON.parse(sourceText), null, 2)
    : sourceText;
  return chunk(text.split('\n'), LINES_PER_BLOCK).map(lines =>
    lines.join('\n'),
  );
}
