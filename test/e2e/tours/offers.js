import { buildOffer, buildReceipt } from '../../support/builders';
import { LONG_NAME, openHousehold } from './household';

export async function tourOffers(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures);
  await app.openTab('Offers');
  await visitState('warehouse', 'You buy this');
  await page.getByRole('searchbox').fill('hot tub');
  await visitState('search', LONG_NAME);
  await app.pressText(LONG_NAME);
  await visitState('item-long-name', 'Price history');
  await app.pressButton('Back');

  await app.openTab('Matches');
  await visitState('matches', 'Medium Roast Coffee');
  await app.pressText('Paper Towels');
  await visitState('item', 'Price history');
  await app.pressButton('Back');
  await app.selectOption('Repeat buys');
  await app.pressText('Price history');
  await visitState('repeat-buys', 'Sampletown');
  await app.selectOption('Price adjustments');
  await visitState('adjustments', 'Show at counter');
  await app.pressText('Show at counter');
  await visitState('ticket', 'I got this adjustment');
  await app.pressButton('I got this adjustment');
  await app.scrollToEnd();
  await visitState('adjustments-bottom', 'Received or dismissed');
}

export async function tourOffline({ app, retailer, visitState }) {
  await app.launchApp();
  await app.setOnline(false);
  await app.openHome({ receipts: [buildReceipt()] });
  await visitState('home', "Offers haven't loaded yet");
  await app.openTab('Offers');
  await visitState('no-catalog', 'Offers unavailable offline');
  await app.setOnline(true);
  await visitState('loaded', 'updated just now');
  await app.setOnline(false);
  await app.setTime('2027-01-09T13:00');
  await visitState('stale-catalog', '2 days ago');
  retailer.catalog.updateConfig({ behavior: 'serverError' });
  await app.setOnline(true);
  await visitState('failed-refresh', 'Retry');

  retailer.catalog.updateConfig({
    behavior: 'normal',
    offers: [buildOffer({ itemNumber: '999' })],
  });
  await app.pressButton('Retry');
  await app.selectOption('Weekly');
  await visitState('no-weekly-offers', 'No weekly offers');
  await app.openTab('Matches');
  await visitState('no-matches', 'Browse offers');
  await app.selectOption('Repeat buys');
  await visitState('no-repeat-buys', 'No repeat buys yet');
}
