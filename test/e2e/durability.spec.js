import { generateReceipts } from '../../dev/generators/household';
import { createAppDriver } from './support/appDriver';
import { test as base, expect } from './support/fixtures';

const receipts = generateReceipts({ receiptCount: 210, today: '2027-01-07' });
const confirmedReceipts = receipts.slice(0, 3);

const test = base.extend({
  /** Each call starts a new Chromium process on the same profile directory. */
  launchBrowser: async (
    { playwright, launchOptions, retailer, clock },
    provide,
    testInfo,
  ) => {
    let context;
    await provide(async () => {
      context = await playwright.chromium.launchPersistentContext(
        testInfo.outputPath('profile'),
        launchOptions,
      );
      const page = await context.newPage();
      return { context, page, app: createAppDriver(page, { retailer, clock }) };
    });
    await context.close();
  },
});

async function killBrowser(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(info => info.type === 'browser');
  const closing = context.waitForEvent('close');
  // Playwright starts the browser as the leader of its own process group.
  process.kill(-id, 'SIGKILL');
  await closing;
}

function readArchive({ app }) {
  return app.evaluateWithServices(async ({ archive, database }) => ({
    receipts: await archive.listReceipts(),
    lines: await database.selectAll('SELECT * FROM line_items'),
    items: await database.selectAll('SELECT * FROM items'),
    integrity: await database.selectAll('PRAGMA integrity_check'),
  }));
}

test('the archive survives a reload and a browser restart', async ({
  launchBrowser,
}) => {
  const first = await launchBrowser();
  await first.app.openHome({ receipts: confirmedReceipts });
  const expected = await readArchive(first);
  expect(expected.receipts).toHaveLength(3);

  await first.page.reload();
  expect(await readArchive(first)).toEqual(expected);

  await first.context.close();
  const second = await launchBrowser();
  await second.app.launchApp();
  expect(await readArchive(second)).toEqual(expected);
});

test('killing Chromium during an import leaves exactly the confirmed receipts', async ({
  launchBrowser,
}) => {
  const first = await launchBrowser();
  await first.app.openHome({ receipts: confirmedReceipts });
  const expected = await readArchive(first);

  const suspension = first.page.waitForEvent('dialog');
  await first.app.evaluateWithServices(async ({ archive, database }, rows) => {
    // A small cache forces uncommitted pages into the database file.
    await database.execute('PRAGMA cache_size = 10');
    // eslint-disable-next-line no-alert -- The dialog suspends the page inside the transaction.
    archive.appendReceipts(rows, { onProgress: () => window.alert() });
  }, receipts);
  await suspension;
  await killBrowser(first.context);

  const second = await launchBrowser();
  await second.app.launchApp();
  expect(await readArchive(second)).toEqual(expected);
});
