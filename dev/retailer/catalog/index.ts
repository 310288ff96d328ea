import { Router } from 'express';
import type { Clock } from '../../../src/types/device/system';

export function createFakeCatalog(_clock: Clock) {
  return { router: Router() };
}
