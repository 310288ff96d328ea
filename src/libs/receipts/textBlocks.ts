import { chunk } from 'es-toolkit';

/** iOS draws nothing for a text view that is taller than its largest texture. */
const LINES_PER_BLOCK = 50;

/** Splits a receipt's source text for display. */
export function splitIntoBlocks(sourceText: string): string[] {
  return chunk(sourceText.split('\n'), LINES_PER_BLOCK).map(lines =>
    lines.join('\n'),
  );
}
