import { buildOffer } from '../../support/builders';

export const PRODUCT = { itemNumber: '123456', name: 'Paper Towels, 12 rolls' };

/** A catalog must hold at least one offer; this one is for no saved product. */
const UNRELATED_OFFER = buildOffer({ itemNumber: '999', name: 'Tent' });

function saveProducts(app, products) {
  return app.evaluateWithServices(async (services, rows) => {
    for (const row of rows) {
      await services.saved.saveProduct(row);
    }
  }, products);
}

/** Opens the Saved tab as a subscriber whose catalog has no offer for `products`. */
export async function openSavedTab({ app, retailer }, products, receipts) {
  retailer.catalog.updateConfig({ offers: [UNRELATED_OFFER] });
  await app.openHome({ receipts, status: 'active' });
  // Waits for the launch refresh, from which the next six hours count.
  await app.evaluateWithServices(({ catalog }) => catalog.refreshCatalog());
  await saveProducts(app, products);
  await app.openTab('Saved');
}
