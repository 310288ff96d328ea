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
  { words: 'dog cat puppy kitten pet', from: ['meat'], to: 'household' },
  {
    words: 'frozen breaded battered tempura panko crispy patty',
    from: ['produce', 'meat', 'deli'],
    to: 'frozen',
  },
  { words: 'fresh', from: ['frozen'], to: 'meat' },
  { words: 'frozen', from: ['dairy', 'bakery', 'pantry'], to: 'frozen' },
  {
    words: 'dried canned pickled powder paste crisp crunch bar pouch jar',
    from: ['produce', 'meat'],
    to: 'pantry',
  },
  {
    words: 'ground granulated minced diced cup bite strip roll variety',
    from: ['produce'],
    to: 'pantry',
  },
  {
    words:
      'cooked grilled roasted sliced smoked pulled glazed bite skewer ' +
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
  { words: 'gummy', from: ['produce'], to: 'health' },
  // These words mark food of an unknown kind, most of which is dry grocery.
  {
    words:
      'organic variety gluten keto roasted salted unsalted sweet spicy ' +
      'crunchy crispy flavor barbecue wheat',
    from: ['other'],
    to: 'pantry',
  },
];

/** Sizes that suggest a category when the words leave it open. */
const SIZE_PATTERNS: [RegExp, Category][] = [
  // A case of cans or bottles: "24/12OZ".
  [/(12|15|18|24|30|32|35|36|40|48)\s?\/\s?\d/, 'drinks'],
  [/1\.75\s?l|750\s?ml/i, 'drinks'],
  [/\d\s?mg|\d{3}\s?ct/i, 'health'],
  [/\b\d%/, 'dairy'],
  // A tire: "225/65R17".
  [/\d{3}\/\d\dR/, 'home'],
  [/\d\s?(x\s?\d|"|'|ft\b|in\b|qt\b)/i, 'home'],
];
const MIN_HEAD_CONFIDENCE = 0.8;

const FROZEN_PRODUCE = /berry|broccoli|green bean|vegetable/;

function getHeadCategory(name: string, { head }: NameAnalysis): Category {
  const isCertain = head && head.confidence >= MIN_HEAD_CONFIDENCE;
  const sizeCategory = isCertain
    ? null
    : SIZE_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
  return sizeCategory ?? head?.term.category ?? 'other';
}

/** Receipts print the store brand on frozen and preserved goods, rarely on fresh ones. */
function getStoreBrandCategory({ head, matches }: NameAnalysis) {
  const hasStoreBrand = matches.some(
    ({ term }) => term.role === 'brand' && term.category === null,
  );
  if (!hasStoreBrand || head?.term.role !== 'product') {
    return null;
  }
  const { category, names } = head.term;
  if (category === 'produce') {
    return FROZEN_PRODUCE.test(names[0].text) ? 'frozen' : 'pantry';
  }
  return category === 'meat' ? 'frozen' : null;
}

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
  const category = isMeatDish(analysis) ? 'deli' : getHeadCategory(name, analysis);
  const stems = analysis.segments.map(
    segment => segment.expansions[0]?.phrase.key,
  );
  const override = OVERRIDES.find(
    ({ words, from }) =>
      from.includes(category) &&
      words.split(' ').some(word => stems.includes(stemWord(word))),
  );
  const isFresh = category === 'produce' || category === 'meat';
  return override?.to ?? (isFresh ? getStoreBrandCategory(analysis) : null) ?? category;
});
