const SHORT_DATE =
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (?=\d)/g;

/** Joins each month to its day with a no-break space. */
export function preventDateBreaks(text: string): string {
  return text.replace(SHORT_DATE, '$1\u00A0');
}
