import type { TextRange } from './types';

export interface Token extends TextRange {
  /** Lowercase, without accents or inner punctuation. */
  text: string;
}

const ACCENTED_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/g;
const LETTERS = 'a-z\\u00df-\\u1fff\\u3040-\\ud7ff';
const INITIALS = "[a-z](?:[/.&][a-z])+(?:['’]s)?(?![a-z])";
const WORD = `[${LETTERS}][${LETTERS}'’]*`;
const NUMBER = '\\d+(?:\\.\\d+)?';
const TOKEN = new RegExp(`${INITIALS}|${WORD}|${NUMBER}`, 'g');
const INNER_MARKS = /[\u0300-\u036f]|['’/&]|\.(?!\d)/g;

const STOP_WORDS = new Set('and for in n of on the to w with'.split(' '));

const IRREGULAR_PLURALS = new Map([
  ['halves', 'half'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['scarves', 'scarf'],
  ['shelves', 'shelf'],
  ['tvs', 'tv'],
]);

/** Splits `text` into words and numbers. Stop words remain only if nothing else does. */
export function tokenizeText(text: string): Token[] {
  // Replacing one character with one keeps the offsets valid for `text`.
  const foldedText = text
    .replace(ACCENTED_LETTER, letter => letter.normalize('NFD').charAt(0))
    .toLowerCase();
  const tokens = Array.from(foldedText.matchAll(TOKEN), match => ({
    text: match[0].replace(INNER_MARKS, ''),
    start: match.index,
    end: match.index + match[0].length,
  }));
  const contentTokens = tokens.filter(token => !STOP_WORDS.has(token.text));
  return contentTokens.length > 0 ? contentTokens : tokens;
}

export function isNumeric(word: string): boolean {
  return word.charAt(0) >= '0' && word.charAt(0) <= '9';
}

/** Maps a singular and its plural to one key: "berry" and "berries" → "berri". */
export function stemWord(word: string): string {
  if (!'sey'.includes(word.charAt(word.length - 1))) {
    return word;
  }
  return (
    IRREGULAR_PLURALS.get(word) ??
    word
      .replace(/(..[^su])s$/, '$1')
      .replace(/(..i|...o|ch|sh|ss|x)e$/, '$1')
      .replace(/(.[^aeiou])y$/, '$1i')
  );
}

export function isWithin(inner: TextRange, outer: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}
