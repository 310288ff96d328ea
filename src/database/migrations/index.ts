import { initialSchema } from './001-initial';

interface Migration {
  version: number;
  statements: readonly string[];
}

/** Numbered from 1 without gaps. A released migration is never edited. */
export const migrations: readonly Migration[] = [
  { version: 1, statements: initialSchema },
];
