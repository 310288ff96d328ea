const PUSH_CALL = 'self.__next_f.push(';
const SCRIPT_END = '</script';
const TEXT_CHUNK_TYPE = 1;

interface PageData {
  cards: unknown[];
  /** The payload outside the card arrays, then the markup outside the scripts. */
  otherTexts: string[];
}

/** Decodes and joins the `push([1, "…"])` chunks, which can end mid-object. */
function splitPage(html: string): { payload: string; markup: string[] } {
  const [head = '', ...calls] = html.split(PUSH_CALL);
  const chunks: string[] = [];
  const markup = [head];
  for (const call of calls) {
    const scriptEnd = call.indexOf(SCRIPT_END);
    const script = scriptEnd === -1 ? call : call.slice(0, scriptEnd);
    const [type, text] = JSON.parse(script.slice(0, script.lastIndexOf(')')));
    if (type === TEXT_CHUNK_TYPE) {
      chunks.push(text);
    }
    markup.push(call.slice(script.length));
  }
  return { payload: chunks.join(''), markup };
}

/** Returns the index after the JSON array that opens at `startIndex`. */
function findArrayEnd(text: string, startIndex: number): number {
  // Skips strings and other characters up to the next bracket.
  const nextBracket = /(?:"[^"\\]*(?:\\.[^"\\]*)*"|[^"[\]])*([[\]])/y;
  nextBracket.lastIndex = startIndex;
  let depth = 0;
  do {
    const bracket = nextBracket.exec(text)?.[1];
    if (!bracket) {
      throw new SyntaxError(`Unterminated array at index ${startIndex}`);
    }
    depth += bracket === '[' ? 1 : -1;
  } while (depth > 0);
  return nextBracket.lastIndex;
}

/**
 * Extracts every `couponCards` array without running a script. The arrays are
 * located by key, because the payload's text rows have no line terminator.
 * Throws a SyntaxError for a truncated page.
 */
export function extractPageData(html: string): PageData {
  const { payload, markup } = splitPage(html);
  const cards: unknown[] = [];
  const payloadTexts: string[] = [];
  let endIndex = 0;
  for (const key of payload.matchAll(/"couponCards"\s*:\s*(?=\[)/g)) {
    payloadTexts.push(payload.slice(endIndex, key.index));
    const startIndex = key.index + key[0].length;
    endIndex = findArrayEnd(payload, startIndex);
    cards.push(...JSON.parse(payload.slice(startIndex, endIndex)));
  }
  return {
    cards,
    otherTexts: [...payloadTexts, payload.slice(endIndex), ...markup],
  };
}
