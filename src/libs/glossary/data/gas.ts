import type { CategoryData } from '../types';

export const gas: CategoryData = {
  products: `
gas: diesel, premium gas, regular gas, unleaded
`,
  brands: '',
  hints: 'octane',
};
