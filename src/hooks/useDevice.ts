import type { Device } from '../types/device';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('DeviceContext');
