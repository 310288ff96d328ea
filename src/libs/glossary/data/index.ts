import type { Category } from '../../../types/category';
import type { CategoryData } from '../types';
import { bakery } from './bakery';
import { clothing } from './clothing';
import { dairy } from './dairy';
import { deli } from './deli';
import { drinks } from './drinks';
import { electronics } from './electronics';
import { frozen } from './frozen';
import { gas } from './gas';
import { health } from './health';
import { home } from './home';
import { household } from './household';
import { meat } from './meat';
import { other } from './other';
import { pantry } from './pantry';
import { produce } from './produce';

export const dataByCategory: Record<Category, CategoryData> = {
  produce,
  meat,
  dairy,
  bakery,
  deli,
  frozen,
  pantry,
  drinks,
  household,
  health,
  clothing,
  home,
  electronics,
  gas,
  other,
};
