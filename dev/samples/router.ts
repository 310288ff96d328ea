import { Router } from 'express';
import type { Clock } from '../../src/types/device/system';

export function createSamplesRouter(_clock: Clock) {
  return Router();
}
