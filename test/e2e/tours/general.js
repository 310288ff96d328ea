import { openHousehold } from './household';

export async function tourFirstRun({ app, page, visitState }) {
  await app.launchApp();
  await visitState('onboarding', 'Keep every receipt');
  await page.evaluate(() => {
    window.devControls.device.buildSettings.retailer = null;
  });
  await app.pressButton('Import receipt');
  await app.pressButton('Back');
  await visitState('home', 'No receipts yet');
  await app.pressButton('Connect account');
  await visitState('sync-unavailable', "Account sync isn't available");
  await app.pressButton('Back');
  await app.openTab('Receipts');
  await visitState('receipts', 'grouped by warehouse');
  await app.selectOption('Spending');
  await visitState('spending', 'by month and by category');
  await app.openTab('Matches');
  await visitState('matches', 'Nothing to match yet');
  await app.selectOption('Price adjustments');
  await visitState('adjustments', 'No possible adjustments');
}

export async function tourSettings(fixtures) {
  const { app, page, visitState } = fixtures;
  await openHousehold(fixtures);
  await app.pressButton('Settings');
  await visitState('top', 'Export backup');
  await app.pressText('Catalog address');
  await visitState('catalog-address', 'Check and save');
  await app.pressButton('Back');
  await visitState('bottom', 'Version');
  await app.pressText('Usage on this phone');
  await visitState('usage', 'Receipts added');
  await app.pressButton('Back');
  await app.pressText('About and disclaimer');
  await visitState('about', 'not affiliated');
  await app.pressButton('Privacy');
  await visitState('privacy', 'What stays on this phone');
  await app.pressButton('Back');
  await app.pressButton('Open-source licenses');
  await visitState('licenses', 'OFL-1.1');

  await app.evaluateWithServices(({ database }) =>
    database.execute('PRAGMA user_version = 999'),
  );
  await page.reload();
  await visitState('newer-database', 'Update Haulbook to continue');
}

export async function tourDemo({ app, visitState }) {
  await app.launchApp();
  await app.pressButton('Try demo');
  await visitState('home', 'in possible adjustments');
  await app.pressButton('Import');
  await visitState('import', 'Leave the demo first?');
  await app.pressButton('Stay in demo');
  await app.openTab('Matches');
  await app.selectOption('Price adjustments');
  await visitState('adjustments', 'Show at counter');
  await app.openTab('Receipts');
  await app.pressText('Jan 5, 2027');
  await visitState('receipt', 'WHOLE MILK');
  await app.pressButton('Back');
  await app.selectOption('Spending');
  await app.selectOption('Year');
  await visitState('spending', 'in the last year');
  await app.pressButton('Settings');
  await app.pressText('Export backup');
  await visitState('export', 'Leave the demo first?');
}
