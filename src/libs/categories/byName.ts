import { memoize } from 'es-toolkit';
import type { Category } from '../../types/category';
import { analyzeName } from '../glossary/analyzer';
import { isIngredient } from '../glossary/head';
import { stemWord } from '../glossary/tokens';
import type { NameAnalysis } from '../glossary/types';

interface CategoryOverride {
  /** Glossary words, separated by spaces. */
  words: string;
  from: Category[];
  to: Category;
}

/** Words that move a product to another aisle: a dried mango is not produce. */
const OVERRIDES: CategoryOverride[] = [
  {
    words: 'frozen breaded battered tempura panko crispy patty',
    from: ['produce', 'meat', 'deli'],
    to: 'frozen',
  },
  { words: 'frozen', from: ['dairy', 'bakery', 'pantry'], to: 'frozen' },
  {
    words: 'dried canned pickled powder paste crisp crunch bar pouch jar',
    from: ['produce', 'meat'],
    to: 'pantry',
  },
  {
    words: 'ground granulated minced diced cup bite strip roll',
    from: ['produce'],
    to: 'pantry',
  },
  {
    words:
      'cooked grilled roasted rotisserie sliced smoked pulled glazed bite skewer ' +
      'barbecue teriyaki greek korean thai asian mediterranean',
    from: ['meat'],
    to: 'deli',
  },
  {
    words: 'sparkling diet zero',
    from: ['produce', 'other'],
    to: 'drinks',
  },
  {
    words: 'mg mcg iu softgel capsule caplet',
    from: ['produce', 'pantry', 'clothing'],
    to: 'health',
  },
  // These words mark food of an unknown kind, most of which is dry grocery.
  {
    words:
      'organic variety gluten keto roasted salted unsalted sweet spicy ' +
      'crunchy crispy flavor barbecue wheat',
    from: ['other'],
    to: 'pantry',
  },
];

/** "24/12OZ": a case of cans or bottles. */
const CASE_PACK = /\b(12|15|18|24|30|32|35|36|40|48)\s?\/\s?\d/;

/** Raw meat is sold plain; with another ingredient, it is a prepared dish. */
function isMeatDish({ head, matches }: NameAnalysis): boolean {
  const categories = matches
    .filter(({ term, confidence }) => confidence > 0.85 && isIngredient(term))
    .map(({ term }) => term.category);
  return (
    head !== null &&
    isIngredient(head.term) &&
    categories.includes('meat') &&
    categories.some(category => category !== 'meat')
  );
}

/** Categorizes an abbreviated receipt name or a full product name. */
export const getCategoryByName = memoize((name: string): Category => {
  const analysis = analyzeName(name);
  const headCategory =
    analysis.head?.term.category ?? (CASE_PACK.test(name) ? 'drinks' : 'other');
  const category = isMeatDish(analysis) ? 'deli' : headCategory;
  const stems = analysis.segments.map(
    segment => segment.expansions[0]?.phrase.key,
  );
  const override = OVERRIDES.find(
    ({ words, from }) =>
      from.includes(category) &&
      words.split(' ').some(word => stems.includes(stemWord(word))),
  );
  return override?.to ?? category;
});
