import { memoize } from 'es-toolkit';
import { categorySchema, type Category } from '../../types/category';
import { analyzeName } from '../glossary/analyzer';
import { isOfKind } from '../glossary/terms';
import { getCategoryByName } from './byName';

/** Model-labelled from the goods seen in each department; the retailer publishes no table. */
const departmentsByCategory: Record<Category, number[]> = {
  produce: [65],
  meat: [61],
  dairy: [17],
  bakery: [62],
  deli: [19, 63, 88],
  frozen: [18],
  pantry: [12, 13],
  drinks: [16],
  household: [14],
  health: [20, 93, 94],
  clothing: [31, 39],
  home: [21, 23, 25, 26, 27, 28, 32, 33, 34, 36, 38, 87],
  electronics: [24],
  gas: [53],
  other: [],
};

const categoriesByDepartment = new Map(
  categorySchema.options.flatMap(category =>
    departmentsByCategory[category].map(
      department => [department, category] as const,
    ),
  ),
);

/** Water and soft drinks share the household department, where a fruit is a drink's flavor. */
const isDrinkName = memoize((name: string): boolean => {
  const { head } = analyzeName(name);
  return (
    getCategoryByName(name) === 'drinks' ||
    (head !== null && isOfKind(head.term, ['drink', 'coffee', 'tea', 'fruit']))
  );
});

/** The department decides where it is known; otherwise the name does. */
export function resolveCategory(
  name: string,
  department: number | null,
): Category {
  if (department === null) {
    return getCategoryByName(name);
  }
  const category = categoriesByDepartment.get(department) ?? 'other';
  return category === 'household' && isDrinkName(name) ? 'drinks' : category;
}
