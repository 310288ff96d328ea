import type { Services } from '../services';
import { createRequiredContext } from './createRequiredContext';

/** Provides the demo's services in demo mode, and the member's otherwise. */
export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
