import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { SAVINGS_PAGE_PATH } from '../../../dev/retailer/catalog/behaviors';
import { selectOffers } from '../../../src/database/offers';
import { CATALOG_TIMEOUT_MS } from '../../../src/services/catalogClient';
import { buildOffer } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';
import { createTestAppWithRetailer } from '../../support/retailer';
import { restartServices } from '../../support/testApp';

const SIX_HOURS_MS = 6 * millisecondsInHour;

async function createApp() {
  const { device, services, retailer } = await createTestAppWithRetailer();
  return {
    device,
    services,
    catalog: services.catalog,
    server: retailer.catalog,
    origin: retailer.origin,
    getCachedOffers: () =>
      selectOffers(services.database, services.calendar.getToday()),
  };
}

async function createRefreshedApp() {
  const app = await createApp();
  await app.catalog.refreshCatalog();
  return app;
}

describe('the request', () => {
  test('it is a plain GET with the User-Agent and no credentials', async () => {
    const { device, server } = await createRefreshedApp();

    const [{ url, headers }] = server.requests;
    expect(url).toBe('/catalog.json');
    expect(headers['user-agent']).toBe(device.buildSettings.userAgent);
    expect(Object.keys(headers).sort()).toEqual([
      'accept',
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });

  test('a build without a catalog URL makes none', async () => {
    const { device, catalog, server } = await createApp();
    device.buildSettings.defaultCatalogUrl = null;

    await catalog.refreshCatalog();

    expect(server.requests).toHaveLength(0);
  });

  test('its offers replace the cached ones', async () => {
    const { device, catalog, server, getCachedOffers } =
      await createRefreshedApp();
    server.updateConfig({ offers: [buildOffer({ itemNumber: '7' })] });
    device.clock.advanceTime(SIX_HOURS_MS);

    await catalog.refreshCatalog();

    expect(await getCachedOffers()).toMatchObject([{ itemNumber: '7' }]);
  });
});

describe('the six-hour limit', () => {
  test.each([
    [SIX_HOURS_MS - 1, 1],
    [SIX_HOURS_MS, 2],
  ])(
    'a refresh after %i ms makes %i requests in all',
    async (elapsedMs, expected) => {
      const { device, catalog, server } = await createRefreshedApp();
      device.clock.advanceTime(elapsedMs);

      await catalog.refreshCatalog();

      expect(server.requests).toHaveLength(expected);
    },
  );

  test('it holds across a restart', async () => {
    const { device, server } = await createRefreshedApp();

    await (await restartServices(device)).catalog.refreshCatalog();

    expect(server.requests).toHaveLength(1);
  });

  test('a failed request counts', async () => {
    const { catalog, server } = await createApp();
    server.updateConfig({ behavior: 'serverError' });

    await catalog.refreshCatalog();
    await catalog.refreshCatalog();

    expect(server.requests).toHaveLength(1);
  });

  test('a request interrupted by a restart counts as a failure', async () => {
    const { device, catalog, server } = await createApp();
    server.updateConfig({ behavior: 'timeout' });
    catalog.refreshCatalog();
    await server.waitForRequest();

    const restarted = await restartServices(device);
    await restarted.catalog.refreshCatalog();

    expect(server.requests).toHaveLength(1);
    expect((await restarted.catalog.getStatus()).failure).toBe('interrupted');
  });

  test('a refresh while offline does not count', async () => {
    const { device, catalog, server } = await createApp();
    device.connectivity.setOnline(false);
    await catalog.refreshCatalog();
    expect(server.requests).toHaveLength(0);

    device.connectivity.setOnline(true);
    await catalog.refreshCatalog();

    expect(server.requests).toHaveLength(1);
  });

  test('setting the clock back restarts the interval', async () => {
    const { device, catalog, server } = await createRefreshedApp();
    device.clock.advanceTime(-365 * millisecondsInDay);
    await catalog.refreshCatalog();
    expect(server.requests).toHaveLength(1);

    device.clock.advanceTime(SIX_HOURS_MS);
    await catalog.refreshCatalog();

    expect(server.requests).toHaveLength(2);
  });

  test.each(['refreshCatalog', 'retryRefresh'])(
    'concurrent calls of %s share one request',
    async method => {
      const { catalog, server } = await createApp();
      server.updateConfig({ behavior: 'serverError' });

      await Promise.all([catalog[method](), catalog[method]()]);

      expect(server.requests).toHaveLength(1);
    },
  );

  test('Retry after a failure requests at once', async () => {
    const { catalog, server } = await createApp();
    server.updateConfig({ behavior: 'refused' });
    await catalog.refreshCatalog();
    server.updateConfig({ behavior: 'normal' });

    await catalog.retryRefresh();

    expect(await catalog.getStatus()).toMatchObject({
      failure: null,
      validOfferCount: 59,
    });
  });

  test('Retry after a success makes no request', async () => {
    const { catalog, server } = await createRefreshedApp();

    await catalog.retryRefresh();

    expect(server.requests).toHaveLength(1);
  });
});

describe('a bad response', () => {
  test.each([
    ['droppedConnection', 'unreachable'],
    ['refused', 'refused'],
    ['serverError', 'serverError'],
    ['empty', 'empty'],
    ['oversized', 'oversized'],
    ['malformed', 'malformed'],
  ])('%s is reported as %s and keeps the cache', async (behavior, failure) => {
    const { device, catalog, server, getCachedOffers } =
      await createRefreshedApp();
    const cachedOffers = await getCachedOffers();
    const fetchedAt = device.clock.getTime();
    server.updateConfig({ behavior });
    device.clock.advanceTime(SIX_HOURS_MS);

    await catalog.refreshCatalog();

    expect(await catalog.getStatus()).toMatchObject({ failure, fetchedAt });
    expect(await getCachedOffers()).toEqual(cachedOffers);
  });

  test('a reply whose offers have all ended keeps the cache', async () => {
    const { device, catalog, server, getCachedOffers } =
      await createRefreshedApp();
    const cachedOffers = await getCachedOffers();
    server.updateConfig({
      offers: [buildOffer({ validFrom: '2024-05-01', validTo: '2024-05-28' })],
    });
    device.clock.advanceTime(SIX_HOURS_MS);

    await catalog.refreshCatalog();

    expect(await getCachedOffers()).toEqual(cachedOffers);
  });

  test('a server that never answers times out', async () => {
    const { catalog, server } = await createApp();
    server.updateConfig({ behavior: 'timeout' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    registerCleanup(() => jest.useRealTimers());

    const refresh = catalog.refreshCatalog();
    await server.waitForRequest();
    jest.advanceTimersByTime(CATALOG_TIMEOUT_MS);
    await refresh;

    expect((await catalog.getStatus()).failure).toBe('timeout');
  });
});

describe('changing the URL', () => {
  test('a new URL is requested at once and reports what it serves', async () => {
    const { catalog, origin } = await createRefreshedApp();

    const check = await catalog.changeCatalogUrl(origin + SAVINGS_PAGE_PATH);

    expect(check).toEqual({
      status: 'success',
      format: 'savingsPage',
      offerCount: 60,
      validOfferCount: 59,
      droppedCount: 0,
    });
    expect((await catalog.getStatus()).url).toBe(origin + SAVINGS_PAGE_PATH);
  });

  test('the check counts as the refresh of the new URL', async () => {
    const { catalog, server, origin } = await createApp();
    await catalog.changeCatalogUrl(origin + SAVINGS_PAGE_PATH);

    await catalog.refreshCatalog();

    expect(server.requests).toHaveLength(1);
  });

  test('the same offers keep their ids in the other format', async () => {
    const { catalog, origin, getCachedOffers } = await createRefreshedApp();
    const expected = (await getCachedOffers()).map(({ id }) => ({ id }));

    await catalog.changeCatalogUrl(origin + SAVINGS_PAGE_PATH);

    expect(await getCachedOffers()).toMatchObject(expected);
  });

  test('a URL without a catalog changes nothing', async () => {
    const { catalog, origin } = await createRefreshedApp();
    const status = await catalog.getStatus();

    const check = await catalog.changeCatalogUrl(`${origin}/missing.json`);

    expect(check.failure).toBe('notFound');
    expect(await catalog.getStatus()).toEqual(status);
  });

  test('checking the current URL keeps the six-hour limit', async () => {
    const { catalog, server, origin } = await createRefreshedApp();

    const check = await catalog.changeCatalogUrl(`${origin}/catalog.json`);

    expect(check.status).toBe('upToDate');
    expect(server.requests).toHaveLength(1);
  });

  test('a reset loads the default URL again', async () => {
    const { catalog, server, origin } = await createApp();
    await catalog.changeCatalogUrl(origin + SAVINGS_PAGE_PATH);

    await catalog.resetCatalogUrl();

    expect(server.requests.at(-1).url).toBe('/catalog.json');
  });
});
