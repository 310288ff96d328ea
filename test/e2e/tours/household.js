import { createDemoOffers } from '../../../src/services/demo/offers';
import { createDemoReceipts } from '../../../src/services/demo/receipts';
import {
  buildLine,
  buildOffer,
  buildReceipt,
  DEFAULT_NOW,
} from '../../support/builders';

const TODAY = DEFAULT_NOW.slice(0, 10);

export const LONG_NAME =
  'Six-Person Outdoor Hot Tub with Insulated Cover and LED Steps';

/** Opens Home on the demo's data plus a long name, a five-figure total and a warning. */
export async function openHousehold({ app, retailer }, status) {
  const itemNumber = '3609914';
  const largeReceipt = buildReceipt({
    purchaseDate: '2027-01-03',
    lines: [
      buildLine({
        itemNumber,
        name: 'HOT TUB',
        department: 36,
        unitPrice: 1_149_999,
      }),
    ],
    warnings: [{ type: 'unparsedRows', rowCount: 1 }],
  });
  const regionalOffer = buildOffer({
    itemNumber,
    name: LONG_NAME,
    offerPrice: 1_049_999,
    limit: 1,
    region: 'Pacific Northwest',
  });
  retailer.catalog.updateConfig({
    offers: [regionalOffer, ...createDemoOffers(TODAY)],
  });
  await app.openHome({
    receipts: [largeReceipt, ...createDemoReceipts(TODAY)],
    status,
  });
}
