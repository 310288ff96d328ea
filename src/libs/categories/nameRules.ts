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
  { words: 'shredded string', from: ['deli'], kinds: ['cheese'], to: 'dairy' },
  { words: 'fresh', from: ['frozen'], kinds: ['seafood'], to: 'meat' },
  {
    words: 'dried canned pickled powder paste crisp crunch bar pouch jar snack',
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
  { words: 'mix powder', from: ['dairy', 'bakery', 'drinks'], to: 'pantry' },
  {
    words: 'kid boy girl baby toddler youth swim lounge',
    from: ['home'],
    kinds: ['piece', 'set'],
    to: 'clothing',
  },
  { words: 'bite crisp', from: ['bakery'], to: 'pantry' },
  { words: 'sparkling diet zero', from: ['produce'], to: 'drinks' },
  {
    words: 'mg mcg iu softgel capsule caplet',
    from: ['produce', 'pantry', 'clothing'],
    to: 'health',
  },
  {
    words: 'gummy',
    from: ['produce', 'pantry'],
    kinds: ['produce', 'spice', 'vinegar'],
    to: 'health',
  },
  // Receipts print the store brand on frozen and preserved goods, rarely on fresh ones.
  {
    words: 'kirkland',
    from: ['produce', 'meat'],
    kinds: ['berry', 'broccoli', 'green bean', 'pea', 'seafood'],
    to: 'frozen',
  },
  { words: 'kirkland', from: ['produce'], to: 'pantry' },
];

/** Sizes, counts and codes that suggest a category when the words leave it open. */
export const NOTATION_PATTERNS: [RegExp, Category][] = [
  // A book: "BK:ATLAS".
  [/^bk:/i, 'home'],
  // A tire: "225/65R17".
  [/\d{3}\/\d\dR/i, 'home'],
  // A case of cans or bottles: "24/12OZ", "40/.5L".
  [/(12|15|18|24|30|32|35|36|40|48)\s?\/\s?\.?\d/, 'drinks'],
  [/1\.75\s?l|750\s?ml/i, 'drinks'],
  [/\d\s?mg|\d{3}\s?ct/i, 'health'],
  // Wash loads: "146LD".
  [/\d\d\s?(lds?|wl)\b/i, 'household'],
  [/\b\d%/, 'dairy'],
  // Bagged produce begins with its weight.
  [/^\d+\s?(lb|#)/i, 'produce'],
  [/\d\s?(x\s?\d|"|'|ft\b|in\b|qt\b)/i, 'home'],
  // General merchandise begins with its piece count.
  [/^\d+\s?p[ck]\b/i, 'home'],
  // A garment's size after the pack count: "4PK XL".
  [/\dpk?\s?(s|m|l|xl|xxl|sm|md|lg)$/i, 'clothing'],
  // A model number alone: "UN55DU7200".
  [/^[a-z]*\d{2,}[a-z]{1,3}\d[a-z\d-]*$/i, 'electronics'],
];
