import { test } from './support/fixtures';
import { runTour, tours } from './tours';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Lists measure their rows again after a resize, and expose no event for it. */
const LAYOUT_DELAY_MS = 200;

test.use({ reducedMotion: 'reduce' });
test.describe.configure({ timeout: 300_000 });

for (const [tourName, tour] of Object.entries(tours)) {
  test(`capture the ${tourName} tour`, async ({ app, page, retailer }) => {
    await runTour(tour, { app, page, retailer }, async (stateName, element) => {
      for (const viewport of VIEWPORTS) {
        for (const colorScheme of ['dark', 'light']) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          await element.scrollIntoViewIfNeeded();
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({
            path: `out/screenshots/${colorScheme}-${viewport.width}/${tourName}-${stateName}.png`,
          });
        }
      }
    });
  });
}
