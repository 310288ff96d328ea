import axios from 'axios';
import { createListings } from '../../../dev/retailer/catalog/listings';
import { createOfferId } from '../../../src/libs/offers/offerId';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import sampleCatalog from '../../fixtures/samples/catalog.json';
import expected from '../../fixtures/samples/expected.json';
import { createTestAppWithRetailer } from '../../support/retailer';

function listOfferIds(today) {
  return createListings(today).map(createOfferId);
}

test('the default offers include every sample offer that matches', () => {
  const { offers } = parseCatalog(
    JSON.stringify(sampleCatalog),
    expected.today,
  );
  const matchedIds = offers
    .filter(offer =>
      expected.allFilesInThisOrder.matchedItems.includes(offer.itemNumber),
    )
    .map(offer => offer.id);

  expect(matchedIds).toHaveLength(8);
  expect(listOfferIds(expected.today)).toEqual(
    expect.arrayContaining(matchedIds),
  );
});

test('the default offers keep their ids within a week', () => {
  expect(listOfferIds('2027-06-13')).toEqual(listOfferIds('2027-06-07'));
});

test('the control route sets the behavior and returns the request log', async () => {
  const { services, retailer } = await createTestAppWithRetailer();
  const controlUrl = `${retailer.origin}/control/catalog`;

  await axios.put(controlUrl, { behavior: 'refused' });
  await services.catalog.refreshCatalog();

  expect((await axios.get(controlUrl)).data).toMatchObject({
    behavior: 'refused',
    requests: [{ url: '/catalog.json' }],
  });
});
