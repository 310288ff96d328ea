import type { Category } from '../../types/category';

export const categoryLabels: Record<Category, string> = {
  produce: 'Produce',
  meat: 'Meat & seafood',
  dairy: 'Dairy & eggs',
  bakery: 'Bakery',
  deli: 'Deli & prepared',
  frozen: 'Frozen',
  pantry: 'Pantry & snacks',
  drinks: 'Drinks',
  household: 'Household',
  health: 'Health & beauty',
  clothing: 'Clothing',
  home: 'Home & leisure',
  electronics: 'Electronics',
  gas: 'Gas',
  other: 'Other',
};
