import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLine, buildOffer, buildReceipt } from '../support/builders';
import { createTestApp } from '../support/testApp';
import { pressButton, renderHome, selectOption } from './support/renderApp';

const RECEIPT_BARCODE = '21090100503032612281745';

async function openSearch() {
  const app = await createTestApp();
  await app.services.archive.appendReceipts([
    buildReceipt({
      barcode: RECEIPT_BARCODE,
      lines: [buildLine({ itemNumber: '24311', name: 'ORGNC BS THG' })],
    }),
  ]);
  await app.services.catalog.storeOffers([
    buildOffer({ itemNumber: '1702231', name: 'Smoked Chicken Thighs' }),
  ]);
  await renderHome(app);
  await pressButton('Search');
  return app;
}

async function typeQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

/** Also waits for the camera's answer to the access request. */
async function startScan() {
  const button = await screen.findByRole('button', { name: 'Scan a barcode' });
  await act(async () => fireEvent.press(button));
}

test('an abbreviated purchase is shown with its readable name', async () => {
  await openSearch();

  await typeQuery('chicken thi');

  expect(
    await screen.findByText('Organic boneless skinless thigh'),
  ).toBeVisible();
});

test('the Offers filter hides purchases that are not on offer', async () => {
  await openSearch();
  await typeQuery('chicken thi');

  await selectOption('Offers 1');

  expect(await screen.findByText('Smoked Chicken Thighs')).toBeVisible();
  expect(screen.queryByText('You bought')).toBeNull();
});

test('nonsense shows No results', async () => {
  await openSearch();

  await typeQuery('xyzzy');

  expect(await screen.findByText('No results')).toBeVisible();
});

test("scanning a receipt's barcode lists the receipt", async () => {
  const { device } = await openSearch();
  await startScan();

  act(() =>
    device.camera.emitScan({ symbology: 'code128', value: RECEIPT_BARCODE }),
  );

  expect(await screen.findByText('Receipt with this barcode')).toBeVisible();
});

test('a denied camera asks for the number instead', async () => {
  const { device } = await openSearch();
  device.camera.store.setState({ access: 'denied' });

  await startScan();

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
});
