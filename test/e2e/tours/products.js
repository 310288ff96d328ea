import { demoSavedProducts } from '../../../src/services/demo/savedProducts';
import { setFakeState } from '../support/fakeState';
import { openHousehold } from './household';

export async function tourSaved(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures);
  await app.openTab('Saved');
  await visitState('empty', 'You buy these often');
  await app.pressText('Alert history');
  await visitState('no-alerts', 'No alerts yet');
  await app.pressButton('Go to Saved');
  await app.evaluateWithServices(
    ({ saved }, products) => Promise.all(products.map(saved.saveProduct)),
    demoSavedProducts,
  );
  await visitState('list', /alerted/i);
  await app.pressText('Show barcode');
  await visitState('barcode', '400014027367');
  await app.pressButton('Close');
  await app.pressText('Add barcode');
  await visitState('scan-barcode', 'Type the number');
  await app.pressButton('Type the number');
  await page.getByLabel('Barcode number').fill('400014027360');
  await app.pressButton('Save barcode');
  await visitState('type-barcode', 'Barcode number');
  await app.pressButton('Close');
  await visitState('discard', 'Keep editing');
  await app.pressButton('Discard');
  await app.pressButton('Edit Paper Towels, 12 rolls');
  await visitState('edit', 'Remove from Saved');
  await app.pressButton('Close');
  await app.pressButton('Add product');
  await visitState('add', 'Item number');
  await app.pressButton('Close');
  await app.scrollToEnd();
  await app.pressText('Alert history');
  await visitState('alert-history', 'Paper Towels');

  await setFakeState(page, 'notifications', { permission: 'denied' });
  await setFakeState(page, 'camera', { access: 'denied' });
  await page.reload();
  await app.openTab('Saved');
  await visitState('permission-denied', 'Open settings');
  await app.pressText('Add barcode');
  await visitState('camera-denied', 'Camera access is off');
}

export async function tourSearch(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures);
  await app.pressButton('Search');
  await visitState('start', 'Ways to search');
  await page.getByRole('searchbox').fill('chicken thi');
  await visitState('by-name', 'Current offers');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('searchbox').fill('140');
  await visitState('by-number', '1402736');
  await page.getByRole('searchbox').fill('qzxv');
  await visitState('no-results', 'No results');
  await app.pressButton('Clear search');
  await visitState('recent', 'Recent searches');
}
