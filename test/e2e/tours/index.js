import { expect } from '../support/fixtures';
import { tourAccount } from './account';
import { tourArchive } from './archive';
import { tourDemo, tourFirstRun, tourSettings } from './general';
import { tourImport } from './import';
import { tourOffers, tourOffline } from './offers';
import { tourFreeTier, tourPaywall } from './plus';
import { tourSaved, tourSearch } from './products';

/** Together, the tours pass through every screen and its main states. */
export const tours = {
  'first-run': tourFirstRun,
  import: tourImport,
  archive: tourArchive,
  offers: tourOffers,
  saved: tourSaved,
  search: tourSearch,
  free: tourFreeTier,
  paywall: tourPaywall,
  offline: tourOffline,
  settings: tourSettings,
  demo: tourDemo,
  account: tourAccount,
};

/** Calls `inspectState(stateName, element)` at each state that the tour visits. */
export function runTour(tour, fixtures, inspectState) {
  /** Waits for `expectedText` and scrolls to it. */
  async function visitState(stateName, expectedText) {
    const element = fixtures.app.getByText(expectedText).first();
    await expect(element).toBeVisible();
    await element.scrollIntoViewIfNeeded();
    await inspectState(stateName, element);
  }
  return tour({ ...fixtures, visitState });
}
