import { startWatchers } from '../../../src/services';
import { openDemoServices } from '../../../src/services/demo';
import { buildOffer } from '../../support/builders';
import { createTestDevice } from '../../support/testApp';
import { createAlertApp } from '../alerts/support/alertApp';

test("an alert check in the demo leaves the member's triggers unchanged", async () => {
  const app = await createAlertApp();
  await app.storeOffers(buildOffer({ validFrom: '2027-01-11' }));
  const demo = await openDemoServices(app.device);

  await demo.alerts.checkAlerts();

  expect(app.getScheduled()).toMatchObject([{ itemNumber: '123456' }]);
});

test('scheduling an alert in the demo writes nothing to the secure store', async () => {
  const device = createTestDevice({ now: '2027-01-07T23:00' });
  const demo = await openDemoServices(device);

  await demo.alerts.checkAlerts();

  expect((await demo.alerts.getHistory()).value[0].status).toBe('scheduled');
  expect(device.secureStore.store.getState().secrets).toEqual({});
});

test("closing the demo's database during a check leaves the member's open", async () => {
  const app = await createAlertApp();
  const demo = await openDemoServices(app.device);
  const stopWatchers = startWatchers(demo);

  stopWatchers();
  await demo.database.close();

  await expect(demo.alerts.checkAlerts()).rejects.toThrow(/closed/);
  expect(await app.services.saved.listItemNumbers()).toEqual(['123456']);
});
