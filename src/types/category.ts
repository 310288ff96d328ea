import { z } from 'zod';

export const categorySchema = z.enum([
  'produce',
  'meat',
  'dairy',
  'bakery',
  'deli',
  'frozen',
  'pantry',
  'drinks',
  'household',
  'health',
  'clothing',
  'home',
  'electronics',
  'gas',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;
