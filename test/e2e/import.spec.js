import { millisecondsInDay } from 'date-fns/constants';
import { getSamplePath, readSample } from '../support/samples';
import { expect, test } from './support/fixtures';

const countReceipts = app =>
  app.evaluateWithServices(services => services.archive.countReceipts());

async function openImportFromOnboarding(app) {
  await app.launchApp();
  await app.pressButton('Import receipt');
}

/** Sends a sample as another app does through "Open in Haulbook". */
function openInHaulbook(page, name) {
  return page.evaluate(
    ([fileName, bytes]) => {
      const { files, incomingFiles } = window.devControls.device;
      incomingFiles.emitFile(files.addFile(fileName, new Uint8Array(bytes)));
    },
    [name, [...readSample(name)]],
  );
}

test('acceptance check 2: a confirmed PDF is stored and starts a 28-day preview', async ({
  app,
}) => {
  await openImportFromOnboarding(app);

  await app.pickFiles('Choose files', getSamplePath('weekly-shop.pdf'));
  await expect(app.getByText('Sampletown #901')).toBeVisible();
  await expect(app.getByText('ORG CUCUMBER')).toBeVisible();
  expect(await countReceipts(app)).toBe(0);
  await app.pressButton('Confirm');

  await expect(app.getByText('Added 1 receipt')).toBeVisible();
  expect(await countReceipts(app)).toBe(1);
  const entitlement = await app.evaluateWithServices(services =>
    services.entitlement.getEntitlement(),
  );
  expect(entitlement).toMatchObject({
    status: 'preview',
    previewEndsAt: entitlement.previewStartedAt + 28 * millisecondsInDay,
  });
});

test('acceptance check 3: the same file again is already in the archive', async ({
  app,
  page,
}) => {
  await openImportFromOnboarding(app);
  await app.pickFiles('Choose files', getSamplePath('weekly-shop.pdf'));
  await app.pressButton('Confirm');
  await expect(app.getByText('Added 1 receipt')).toBeVisible();

  await openInHaulbook(page, 'weekly-shop.pdf');
  await expect(app.getByText('Already in archive')).toBeVisible();
  await app.pressButton('Done');

  await expect(page.getByRole('status')).toHaveText('Already in archive');
  expect(await countReceipts(app)).toBe(1);
});

test('a damaged PDF does not stop the PDFs chosen with it', async ({ app }) => {
  const buffer = readSample('return.pdf');
  const mimeType = 'application/pdf';
  await openImportFromOnboarding(app);

  await app.pickFiles('Choose files', [
    { name: 'damaged.pdf', mimeType, buffer: buffer.subarray(0, 2000) },
    { name: 'return.pdf', mimeType, buffer },
  ]);
  await expect(app.getByText('damaged or incomplete')).toBeVisible();
  await app.pressButton('Confirm');

  await expect(app.getByText('Added 1 receipt')).toBeVisible();
});

test('a PDF is read without any network request', async ({ app, context }) => {
  await openImportFromOnboarding(app);
  await app.getButton('Choose files').waitFor();
  await context.setOffline(true);

  await app.pickFiles('Choose files', getSamplePath('return.pdf'));

  await expect(app.getByText('AIR FRYER')).toBeVisible();
});

test.describe('on an arbitrary date, beside the developer panel', () => {
  test.use({ now: '2031-06-15T09:00', viewport: { width: 1280, height: 900 } });

  test('a sample receipt leads a new member to matches', async ({ app }) => {
    await app.launchApp();

    await app.pressButton('Weekly shop (PDF)');
    await app.pressButton('Import receipt');
    await expect(app.getByText('Jun 5, 2031')).toBeVisible();
    await app.pressButton('Confirm');

    await expect(app.getByText('Top matches')).toBeVisible();
    await expect(app.getByText('Paper Towels, 12 rolls')).toBeVisible();
  });
});

test('a double tap on Confirm saves once', async ({ app }) => {
  await openImportFromOnboarding(app);
  await app.pickFiles('Choose files', getSamplePath('weekly-shop.pdf'));

  await app.getButton('Confirm').dblclick();

  await expect(app.getByText('Top matches')).toBeVisible();
  await expect(app.getByText('Added 1 receipt')).toBeVisible();
});
