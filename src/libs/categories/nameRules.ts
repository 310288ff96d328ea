import type { Category } from '../../types/category';

export interface CategoryOverride {
  /** Glossary words, separated by spaces. The name must have one of them. */
  words: string;
  from: Category[];
  /** Limits the override to products of these glossary kinds. */
  kinds?: string[];
  to: Category;
}

/** Words that change a product's category: a dried mango is not produce. The first match applies. */
export const CATEGORY_OVERRIDES: CategoryOverride[] = [
  { words: 'dog cat puppy kitten pet', from: ['meat'], to: 'household' },
  {
    words: 'frozen',
    from: ['produce', 'meat', 'dairy', 'bakery', 'deli', 'pantry'],
    to: 'frozen',
  },
  {
    words: 'breaded battered tempura panko crispy patty',
    from: ['produce', 'meat', 'deli'],
    to: 'frozen',
  },
  { words: 'fresh', from: ['frozen'], kinds: ['seafood'], to: 'meat' },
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
  { words: 'sparkling diet zero', from: ['produce', 'other'], to: 'drinks' },
  {
    words: 'mg mcg iu softgel capsule caplet',
    from: ['produce', 'pantry', 'clothing'],
    to: 'health',
  },
  {
    words: 'gummy',
    from: ['produce', 'pantry'],
    kinds: ['produce', 'spice'],
    to: 'health',
  },
  // Receipts print the store brand on frozen and preserved goods, rarely on fresh ones.
  {
    words: 'kirkland',
    from: ['produce', 'meat'],
    kinds: ['berry', 'broccoli', 'green bean', 'seafood'],
    to: 'frozen',
  },
  { words: 'kirkland', from: ['produce'], to: 'pantry' },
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
export const SIZE_PATTERNS: [RegExp, Category][] = [
  // A tire: "225/65R17".
  [/\d{3}\/\d\dR/i, 'home'],
  // A case of cans or bottles: "24/12OZ".
  [/(12|15|18|24|30|32|35|36|40|48)\s?\/\s?\d/, 'drinks'],
  [/1\.75\s?l|750\s?ml/i, 'drinks'],
  [/\d\s?mg|\d{3}\s?ct/i, 'health'],
  [/\b\d%/, 'dairy'],
  [/\d\s?(x\s?\d|"|'|ft\b|in\b|qt\b)/i, 'home'],
];
