import { pickBestOffer } from '../../../src/libs/offers/bestOffer';
import { buildOffer } from '../../support/builders';

const TODAY = '2027-01-07';
const SHELF_PRICE = 1499;

test.each([
  ['a higher price', { offerPrice: 1299 }],
  ['a smaller discount', { offerPrice: null, discount: 200 }],
  ['a deal with no amount', { offerPrice: null, dealText: 'Save 20%' }],
  ['a cheaper online-only offer', { offerPrice: 999, channels: ['online'] }],
  ['a cheaper regional offer', { offerPrice: 999, region: 'Texas' }],
  ['a cheaper upcoming offer', { offerPrice: 999, validFrom: '2027-01-08' }],
])('a warehouse price of $11.99 is better than %s', (_description, terms) => {
  const offers = [buildOffer({ id: 'other', ...terms }), buildOffer()];

  expect(pickBestOffer(offers, TODAY, SHELF_PRICE)).toEqual(buildOffer());
});

test('a discount wins when it brings the shelf price below the offer price', () => {
  const discountOffer = buildOffer({ offerPrice: null, discount: 400 });

  expect(pickBestOffer([buildOffer(), discountOffer], TODAY, SHELF_PRICE)).toBe(
    discountOffer,
  );
});

test('there is no best offer before the first one starts', () => {
  const offers = [buildOffer({ validFrom: '2027-01-08' })];

  expect(pickBestOffer(offers, TODAY)).toBeNull();
});
