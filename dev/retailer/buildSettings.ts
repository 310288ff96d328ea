import type { BuildSettings } from '../../src/types/device/buildSettings';

export const DEFAULT_RETAILER_PORT = 5393;

/** The build settings that point the app at the fake retailer on `origin`. */
export function getRetailerBuildSettings(
  origin: string,
): Pick<BuildSettings, 'defaultCatalogUrl' | 'retailer'> {
  return { defaultCatalogUrl: `${origin}/catalog.json`, retailer: null };
}
