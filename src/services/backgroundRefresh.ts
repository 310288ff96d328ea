import type { Device } from '../types/device';

export function registerBackgroundRefresh(_device: Device): void {}
