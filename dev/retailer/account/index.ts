import { Router } from 'express';
import type { Clock } from '../../../src/types/device/system';
import type { EsmLoaders } from '../../node/esmLoaders';

export async function createFakeAccount(_options: {
  clock: Clock;
  loaders: EsmLoaders;
  origin: string;
}) {
  return { router: Router() };
}
