import { memoize } from 'es-toolkit';
import type { Category } from '../../types/category';
import { analyzeName } from '../glossary/analyzer';

interface CategoryOverride {
  /** Glossary stems. */
  words: string[];
  from: Category[];
  to: Category;
}

/** Words that move a product to another aisle: a dried mango is not produce. */
const OVERRIDES: CategoryOverride[] = [
  {
    words: ['frozen', 'breaded', 'battered', 'tempura'],
    from: ['produce', 'meat', 'dairy', 'bakery', 'deli', 'pantry'],
    to: 'frozen',
  },
  {
    words: ['dried', 'canned', 'pickled', 'powder', 'paste', 'crisp', 'bar'],
    from: ['produce', 'meat'],
    to: 'pantry',
  },
  {
    words: ['cooked', 'grilled', 'roasted', 'rotisserie', 'sliced', 'smoked'],
    from: ['meat'],
    to: 'deli',
  },
];

/** Categorizes an abbreviated receipt name or a full product name. */
export const getCategoryByName = memoize((name: string): Category => {
  const { head, segments } = analyzeName(name);
  const category = head?.term.category ?? 'other';
  const stems = segments.map(segment => segment.expansions[0]?.phrase.key);
  const override = OVERRIDES.find(
    ({ words, from }) =>
      from.includes(category) && words.some(word => stems.includes(word)),
  );
  return override?.to ?? category;
});
