import { pick } from 'es-toolkit';
import { buildOffer } from '../../support/builders';
import { createTestApp } from '../../support/testApp';

/** An app with Plus, unless `status` says otherwise. */
export async function createSeededApp(
  receipts,
  offers = [],
  { status = 'active', now } = {},
) {
  const app = await createTestApp({ status, now });
  await app.services.archive.appendReceipts(receipts);
  await app.services.catalog.storeOffers(offers);
  return app;
}

export async function getDetails(services) {
  return (await services.adjustments.listAdjustments()).details.value;
}

/** The unmarked candidates that `receipts` and `offers` give. */
export async function listCandidates(receipts, offers = [buildOffer()]) {
  const { services } = await createSeededApp(receipts, offers);
  return (await getDetails(services)).candidates;
}

export function getAmounts(candidate) {
  return pick(candidate, ['paid', 'now', 'difference', 'units']);
}

export function getDateAndUnits({ receipt, units }) {
  return [receipt.purchaseDate, units];
}

export async function importFile({ device, services }, name, content) {
  const review = await services.imports.reviewFiles([
    device.files.addFile(name, content),
  ]);
  await services.imports.confirmReview(review);
}
