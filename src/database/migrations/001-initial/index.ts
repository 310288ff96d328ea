import { adjustmentsSchema } from './adjustments';
import { appStateSchema } from './appState';
import { archiveSchema } from './archive';
import { catalogSchema } from './catalog';
import { savedSchema } from './saved';
import { searchSchema } from './search';
import { spendingSchema } from './spending';
import { syncSchema } from './sync';

export const initialSchema = [
  ...appStateSchema,
  ...archiveSchema,
  ...spendingSchema,
  ...catalogSchema,
  ...adjustmentsSchema,
  ...savedSchema,
  ...searchSchema,
  ...syncSchema,
];
