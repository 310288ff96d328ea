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

function listCustomHeaderNames(requests) {
  return requests
    .flatMap(({ headers }) => Object.keys(headers))
    .filter(headerName => !BROWSER_HEADER.test(headerName));
}

function runTourWithScans(tour, fixtures) {
  return runTour(tour, fixtures, async stateName => {
    expect
      .soft(await findSeriousViolations(fixtures.page), stateName)
      .toEqual([]);
  });
}

// A tour is slow, so one run serves both the scans and the request check.
for (const [name, tour] of Object.entries(omit(tours, ['account', 'demo']))) {
  test(`the ${name} tour is accessible and requests only the catalog, anonymously`, async ({
    app,
    context,
    page,
    retailer,
  }) => {
    const requests = recordExternalRequests(context);

    await runTourWithScans(tour, { app, page, retailer });

    expect([...requests]).toEqual([`GET ${retailer.origin}/catalog.json`]);
    expect(listCustomHeaderNames(retailer.catalog.requests)).toEqual([]);
  });
}

for (const name of ['account', 'demo']) {
  test(`the ${name} tour is accessible`, ({ app, page, retailer }) =>
    runTourWithScans(tours[name], { app, page, retailer }));
}
