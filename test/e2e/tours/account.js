import { signInThroughPage } from '../support/account';

export async function tourAccount({ app, page, retailer, visitState }) {
  retailer.account.setReceipts(retailer.account.listReceipts().slice(0, 8));
  await app.openHome();
  await app.pressButton('Connect account');
  await visitState('introduction', 'Sign in with the retailer');

  retailer.account.setFault({
    fault: 'forbidden',
    call: 'detail',
    skipCount: 3,
  });
  await signInThroughPage(page);
  await visitState('refused', 'Reconnect');
  await app.pressButton('Back');
  await visitState('home-banner', 'Reconnect');
  await app.pressText('Reconnect');

  retailer.account.setFault({ fault: 'hang', call: 'detail', skipCount: 3 });
  await signInThroughPage(page, 'Reconnect');
  await visitState('running', /^3 of \d+/);

  retailer.account.setFault(null);
  await page.reload();
  await app.pressText('Some receipts may be missing');
  await app.pressButton('Try again');
  await visitState('done', 'Sync now');
  await app.setOnline(false);
  await app.pressButton('Sync now');
  await visitState('offline', 'Sync needs a connection');
}
