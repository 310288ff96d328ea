import type { Category } from '../../types/category';

export function getCategoryByName(_name: string): Category {
  return 'other';
}
