import { buildLine, buildOffer, buildReceipt } from '../../support/builders';
import {
  buildDiscount,
  buildPurchase,
  buildSlip,
  STEAK,
} from '../../support/purchases';
import { restartServices } from '../../support/testApp';
import {
  exportBackupJson,
  restoreBackupJson,
} from '../archive/support/archiveApp';
import {
  createSeededApp,
  getAmounts,
  getDateAndUnits,
  getDetails,
} from './support';

const DEEPER_OFFER = buildOffer({ id: 'deeper', offerPrice: 999 });

/** Marks the first candidate with `status`. */
async function createMarkedApp(
  status,
  { receipts = [buildPurchase('2026-12-28')], offer = buildOffer() } = {},
) {
  const app = await createSeededApp(receipts, [offer]);
  const [candidate] = (await getDetails(app.services)).candidates;
  await app.services.adjustments.markCandidate(candidate, status);
  return { ...app, candidate };
}

test.each(['received', 'dismissed'])(
  'a %s candidate moves out of the count and the amount',
  async status => {
    const { services, candidate } = await createMarkedApp(status);

    expect(await services.adjustments.listAdjustments()).toMatchObject({
      count: 0,
      details: {
        value: {
          totalAmount: 0,
          candidates: [],
          markedCandidates: [{ ...candidate, markStatus: status }],
        },
      },
    });
  },
);

test('removing the mark restores the candidate', async () => {
  const { services, candidate } = await createMarkedApp('received');

  await services.adjustments.unmarkCandidate(candidate.key);

  expect(await getDetails(services)).toMatchObject({
    candidates: [candidate],
    markedCandidates: [],
  });
});

test('a mark survives a restart', async () => {
  const { device } = await createMarkedApp('dismissed');

  const { markedCandidates } = await getDetails(await restartServices(device));

  expect(markedCandidates).toMatchObject([{ markStatus: 'dismissed' }]);
});

test('a mark travels in a backup to another phone', async () => {
  const backup = await exportBackupJson(await createMarkedApp('received'));
  const otherApp = await createSeededApp([], [buildOffer()]);

  await restoreBackupJson(otherApp, backup);

  expect(await getDetails(otherApp.services)).toMatchObject({
    candidates: [],
    markedCandidates: [{ markStatus: 'received' }],
  });
});

test('a restored mark attaches to a receipt stored under another key', async () => {
  const backup = await exportBackupJson(await createMarkedApp('received'));
  const pastedCopy = {
    ...buildPurchase('2026-12-28'),
    transactionNumber: null,
  };
  const otherApp = await createSeededApp([pastedCopy], [buildOffer()]);

  await restoreBackupJson(otherApp, backup);

  expect(await getDetails(otherApp.services)).toMatchObject({
    candidates: [],
    markedCandidates: [{ markStatus: 'received' }],
  });
});

test('a mark applies to one package of a receipt', async () => {
  const lines = [buildLine(STEAK), buildLine({ ...STEAK, unitPrice: 2697 })];
  const { services } = await createMarkedApp('dismissed', {
    receipts: [buildReceipt({ lines })],
    offer: buildOffer({ itemNumber: STEAK.itemNumber, offerPrice: 699 }),
  });

  expect(await getDetails(services)).toMatchObject({
    candidates: [{ paid: 2697 }],
    markedCandidates: [{ paid: 4918 }],
  });
});

test('a smaller offer does not replace a dismissed candidate', async () => {
  const { services } = await createMarkedApp('dismissed');

  await services.catalog.storeOffers([
    buildOffer(),
    buildDiscount(100, { id: 'smaller' }),
  ]);

  expect((await getDetails(services)).candidates).toEqual([]);
});

test('a deeper cut after a received adjustment shows only the remainder', async () => {
  const { services } = await createMarkedApp('received');

  await services.catalog.storeOffers([DEEPER_OFFER]);

  expect((await getDetails(services)).candidates.map(getAmounts)).toEqual([
    { paid: 1199, now: 999, difference: 200, units: 1 },
  ]);
});

test('an adjustment received for one of two units lowers paid by half as much', async () => {
  const { services } = await createMarkedApp('received', {
    receipts: [buildPurchase('2026-12-28', { quantity: 2 })],
    offer: buildOffer({ limit: 1 }),
  });

  await services.catalog.storeOffers([DEEPER_OFFER]);

  expect((await getDetails(services)).candidates).toMatchObject([
    { paid: 1349, units: 2 },
  ]);
});

test('a received adjustment and its imported slip count once', async () => {
  const { services } = await createMarkedApp('received');

  await services.archive.appendReceipts([buildSlip('2027-01-07', 300)]);
  await services.catalog.storeOffers([DEEPER_OFFER]);

  expect((await getDetails(services)).candidates).toMatchObject([
    { paid: 1199 },
  ]);
});

test('received units use up the limit', async () => {
  const offer = buildOffer({ limit: 1 });
  const { services } = await createMarkedApp('received', { offer });

  await services.archive.appendReceipts([buildPurchase('2027-01-07')]);

  expect((await getDetails(services)).candidates).toEqual([]);
});

test('dismissed units leave the limit to an earlier purchase', async () => {
  const { services } = await createMarkedApp('dismissed', {
    receipts: [buildPurchase('2026-12-15'), buildPurchase('2026-12-20')],
    offer: buildOffer({ limit: 1 }),
  });

  expect((await getDetails(services)).candidates.map(getDateAndUnits)).toEqual([
    ['2026-12-15', 1],
  ]);
});
