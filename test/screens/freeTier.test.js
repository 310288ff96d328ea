import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setEntitlementStatus } from '../../dev/fakes/entitlementStatus';
import { buildLine, buildOffer, buildReceipt } from '../support/builders';
import { createTestApp } from '../support/testApp';
import {
  openTab,
  pressButton,
  renderHome,
  selectOption,
} from './support/renderApp';

const lockedTexts = {
  matchName: 'Zanzibar Roast',
  matchPrice: '$21.46',
  adjustmentAmount: '$8.37',
  pastPrice: '$31.17',
  offerName: 'Tandem Kayak',
  offerPrice: '$612.34',
  savedName: 'Marzipan Bars',
};

/** Item 7001 is the free top match. The offers for 7002 and 7003 are past the tenth. */
async function createAppWithPlus() {
  const app = await createTestApp();
  const { archive, catalog, saved } = app.services;
  const topLine = buildLine({ itemNumber: '7001', unitPrice: 1099 });
  const buildPurchase = (purchaseDate, unitPrice) =>
    buildReceipt({
      purchaseDate,
      lines: [
        topLine,
        buildLine({ itemNumber: '7002', name: 'COFFEE', unitPrice }),
      ],
    });
  await archive.appendReceipts([
    buildReceipt({ lines: [topLine] }),
    buildPurchase('2026-10-01', 3117),
    buildPurchase('2026-12-28', 2983),
  ]);
  await catalog.storeOffers([
    ...range(10).map(index => buildOffer({ itemNumber: `500${index}` })),
    buildOffer({ itemNumber: '7001' }),
    buildOffer({
      itemNumber: '7002',
      name: lockedTexts.matchName,
      offerPrice: 2146,
    }),
    buildOffer({
      itemNumber: '7003',
      name: lockedTexts.offerName,
      offerPrice: 61234,
    }),
  ]);
  await saved.saveProduct({ itemNumber: '7004', name: lockedTexts.savedName });
  return app;
}

/** Searches the text and the labels of every mounted element, hidden ones included. */
function findLockedTexts() {
  const treeText = screen.UNSAFE_root.findAll(() => true)
    .flatMap(element => Object.values(element.props).flat())
    .filter(value => typeof value === 'string')
    .join('\n');
  return Object.values(lockedTexts).filter(text => treeText.includes(text));
}

async function enterQuery(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

async function openOffers() {
  await openTab('Offers');
}

async function searchOffers() {
  await openOffers();
  await enterQuery('700');
}

async function openMatchesSection(name) {
  await openTab('Matches');
  await selectOption(name);
}

async function openSearch() {
  await pressButton('Search');
  await enterQuery('700');
}

async function openItemDetail() {
  await openSearch();
  await pressButton(/#7002 · 2 times/);
}

const {
  matchName,
  matchPrice,
  adjustmentAmount,
  pastPrice,
  offerName,
  offerPrice,
  savedName,
} = lockedTexts;

// Each case first sees `plusTexts`, which shows that the screen could leak them.
test.each([
  {
    name: 'Home',
    openScreen: () => openTab('Home'),
    plusTexts: [matchName, matchPrice, adjustmentAmount],
    freeText: '1 more match with Plus',
  },
  {
    name: 'Offers',
    openScreen: openOffers,
    plusTexts: [offerName, offerPrice],
    freeText: '3 more offers',
  },
  {
    name: 'Offers search',
    openScreen: searchOffers,
    plusTexts: ['3 results', offerName, offerPrice],
    freeText: '3 more offers',
  },
  {
    name: 'Matches',
    openScreen: () => openTab('Matches'),
    plusTexts: [matchName, matchPrice],
    freeText: '1 more match',
  },
  {
    name: 'Price adjustments',
    openScreen: () => openMatchesSection('Price adjustments'),
    plusTexts: [matchName, adjustmentAmount],
    freeText: '1 possible adjustment',
  },
  {
    name: 'Repeat buys',
    openScreen: () => openMatchesSection('Repeat buys'),
    plusTexts: [matchName, matchPrice],
    freeText: 'Repeat buys are part of Plus',
  },
  {
    name: 'Search',
    openScreen: openSearch,
    plusTexts: [matchName, offerName, offerPrice, savedName],
    freeText: 'Search more with Plus',
  },
  {
    name: 'Item detail',
    openScreen: openItemDetail,
    plusTexts: [matchName, matchPrice, pastPrice],
    freeText: 'Price history is part of Plus',
  },
  {
    name: 'Saved',
    openScreen: () => openTab('Saved'),
    plusTexts: [savedName],
    freeText: 'Saved is part of Plus',
  },
])(
  'without Plus, $name holds no locked name or amount',
  async ({ openScreen, plusTexts, freeText }) => {
    const { device, services } = await createAppWithPlus();
    await renderHome({ device, services });
    await openScreen();
    for (const text of plusTexts) {
      await screen.findAllByText(text, { exact: false });
    }
    expect(findLockedTexts()).not.toEqual([]);

    await act(() => setEntitlementStatus(device, services, 'expired'));

    await screen.findAllByText(freeText);
    await waitFor(() => expect(findLockedTexts()).toEqual([]));
  },
);
