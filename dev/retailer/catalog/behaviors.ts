export const catalogBehaviors = [
  'normal',
  'delayed',
  'timeout',
  'droppedConnection',
  'refused',
  'serverError',
  'empty',
  'oversized',
  'malformed',
] as const;
export type CatalogBehavior = (typeof catalogBehaviors)[number];

export const SAVINGS_PAGE_PATH = '/warehouse-savings';
