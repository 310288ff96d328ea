import { createRandomInt, pickRandom } from './random';

export interface GeneratedProduct {
  itemNumber: string;
  name: string;
  department: number;
  price: number;
}

const PREFIXES = 'KS ORG FRSH NAT LG MINI WHL RSTD SWT ULTRA PREM LITE'.split(
  ' ',
);

const NOUNS_BY_DEPARTMENT: [number, string][] = [
  [65, 'APPLES GRAPES SPINACH CARROTS AVOCADO BERRIES ONIONS'],
  [61, 'CHKN THIGHS SALMON BEEF PORK SHRIMP'],
  [17, 'MILK EGGS BUTTER YOGURT CHEDDAR CREAM'],
  [62, 'BAGELS MUFFINS CROISSANT'],
  [18, 'PIZZA WAFFLES DUMPLING'],
  [13, 'COFFEE RICE PASTA CEREAL HONEY ALMONDS CHIPS'],
  [14, 'TOWELS LNDRY FOIL WATER WIPES'],
  [20, 'SHAMPOO LOTION VITAMIN'],
  [31, 'SOCKS JACKET TEE'],
  [34, 'PILLOW SHEETS LAMP'],
];

/** The same `count` always gives the same products, in order of popularity. */
export function generateProducts(count: number): GeneratedProduct[] {
  const randomInt = createRandomInt(1);
  const nouns = NOUNS_BY_DEPARTMENT.flatMap(([department, names]) =>
    names.split(' ').map(noun => ({ noun, department })),
  );
  return Array.from({ length: count }, (_, index) => {
    const { noun, department } = pickRandom(nouns, randomInt);
    return {
      itemNumber: String(1_000_000 + index * 37),
      name: `${pickRandom(PREFIXES, randomInt)} ${noun} ${1 + randomInt(48)}CT`,
      department,
      price: 299 + randomInt(40) * 50,
    };
  });
}
