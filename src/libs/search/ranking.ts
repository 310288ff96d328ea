import { appendValue } from '../multimap';

/** Scores within this share of the best score count as equally relevant. */
const TIER_WIDTH = 0.15;
/** Entries below this share of the best score are noise. */
const MIN_RELATIVE_SCORE = 0.4;
const MAX_PURCHASE_COUNT = 9999;

/** Orders by relevance tier, then by purchase count, then by score. */
export function rankEntries<Entry>(
  scores: Map<Entry, number>,
  getPurchaseCount: (entry: Entry) => number,
): Entry[] {
  let bestScore = 0;
  scores.forEach(score => {
    bestScore = Math.max(bestScore, score);
  });

  // Thousands of entries share a few ranks, so only the ranks are sorted.
  const entriesByRank = new Map<number, Entry[]>();
  scores.forEach((score, entry) => {
    const relativeScore = score / bestScore;
    if (relativeScore >= MIN_RELATIVE_SCORE) {
      const tier = Math.floor((1 - relativeScore) / TIER_WIDTH);
      const rank =
        tier * (MAX_PURCHASE_COUNT + 1) -
        Math.min(getPurchaseCount(entry), MAX_PURCHASE_COUNT) -
        Math.round(relativeScore * 200) / 200;
      appendValue(entriesByRank, rank, entry);
    }
  });
  return [...entriesByRank.keys()]
    .sort((first, second) => first - second)
    .flatMap(rank => entriesByRank.get(rank) ?? []);
}
