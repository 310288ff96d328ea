import AxeBuilder from '@axe-core/playwright';
import { omit } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { runTour, tours } from './tours';

/** Headers that the browser adds by itself. Cookies and credentials are not among them. */
const BROWSER_HEADER =
  /^(accept|sec-|(cache-control|connection|host|origin|pragma|referer|user-agent)$)/;

test.use({ reducedMotion: 'reduce' });
test.describe.configure({ timeout: 300_000 });

/** All rules in the light theme, and contrast again in the dark one. */
async function findSeriousViolations(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules('color-contrast')
    .analyze();
  await page.emulateMedia({ colorScheme: 'light' });
  const light = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [...light.violations, ...dark.violations]
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Collects the requests that go anywhere but to the server of the app's own files. */
function recordExternalRequests(context) {
  const appOrigin = new URL(process.env.APP_URL).origin;
  const requests = new Set();
  context.on('request', request => {
    if (new URL(request.url()).origin !== appOrigin) {
      requests.add(`${request.method()} ${request.url()}`);
    }
  });
  return requests;
}

for (const [name, tour] of Object.entries(tours)) {
  test(`the ${name} tour has no serious accessibility violation`, async ({
    app,
    page,
    retailer,
  }) => {
    await runTour(tour, { app, page, retailer }, async stateName => {
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    });
  });
}

for (const [name, tour] of Object.entries(omit(tours, ['account', 'demo']))) {
  test(`the ${name} tour requests only the catalog, anonymously`, async ({
    app,
    context,
    page,
    retailer,
  }) => {
    const requests = recordExternalRequests(context);

    await runTour(tour, { app, page, retailer }, () => {});

    expect([...requests]).toEqual([`GET ${retailer.origin}/catalog.json`]);
    const headerNames = retailer.catalog.requests.flatMap(({ headers }) =>
      Object.keys(headers),
    );
    expect(headerNames.filter(header => !BROWSER_HEADER.test(header))).toEqual(
      [],
    );
  });
}
