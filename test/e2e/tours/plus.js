import { setFakeState } from '../support/fakeState';
import { openHousehold } from './household';

export async function tourFreeTier(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures, 'expired');
  await visitState('home', 'more matches with Plus');
  await app.pressText('Medium Roast Coffee');
  await visitState('item', 'Price history is part of Plus');
  await app.pressButton('Back');
  await app.openTab('Offers');
  await visitState('offers', 'updated');
  await app.scrollToEnd();
  await visitState('offers-locked', 'more offers');
  await app.openTab('Matches');
  await visitState('matches', 'more matches');
  await app.selectOption('Price adjustments');
  await visitState('adjustments', 'Upgrade');
  await app.selectOption('Repeat buys');
  await visitState('repeat-buys', 'Repeat buys are part of Plus');
  await app.openTab('Saved');
  await visitState('saved', 'Upgrade');
  await app.pressButton('Search');
  await page.getByRole('searchbox').fill('chicken');
  await visitState('search', 'You bought');
}

export async function tourPaywall({ app, page, visitState }) {
  const setStoreBehavior = behavior =>
    setFakeState(page, 'billing', { behavior });

  await app.openHome();
  await app.pressButton('Settings');
  await setStoreBehavior('stall');
  await app.pressButton('Subscribe or restore');
  await visitState('loading', 'Getting the price');
  await setStoreBehavior('unreachable');
  await visitState('unreachable', "Couldn't reach the store");
  await setStoreBehavior('refuse');
  await app.pressButton('Retry');
  await visitState('plan', '$19.99');
  await app.pressButton('Subscribe');
  await visitState('refused', "couldn't complete the purchase");
  await setStoreBehavior('succeed');
  await app.pressButton('Restore');
  await visitState('nothing-to-restore', 'Nothing to restore');
  await app.pressButton('Subscribe');
  await visitState('subscribed', 'You have Plus');
}
