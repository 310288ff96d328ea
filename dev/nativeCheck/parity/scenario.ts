import { openDatabase } from '../../../src/database/open';
import { encodeBarcode } from '../../../src/libs/barcodes/encoding';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import { createServices, type Services } from '../../../src/services';
import { createDemoOffers } from '../../../src/services/demo/offers';
import { createDemoReceipts } from '../../../src/services/demo/receipts';
import { demoSavedProducts } from '../../../src/services/demo/savedProducts';
import type { Device } from '../../../src/types/device';
import type { SqliteConnection } from '../../../src/types/device/sqlite';
import type { LocalDate } from '../../../src/types/primitives';
import { createFakes } from '../../fakes';
import { createFakeClock } from '../../fakes/clock';

/** The I/O that the standalone Hermes lacks. It is recorded on Node and replayed. */
export interface ScenarioIo
  extends Pick<Device, 'files' | 'pdfText' | 'shareSheet'> {
  connection: SqliteConnection;
}

export interface ScenarioInput {
  today: LocalDate;
  catalogBodies: string[];
}

const QUERIES = [
  'paper towels',
  'whole milk',
  'chiken',
  'org',
  'jalapeño',
  '123456',
  '17',
];

async function createScenarioServices(
  { connection, ...io }: ScenarioIo,
  today: LocalDate,
) {
  const clock = createFakeClock(() => 0);
  clock.setTime(`${today}T12:00`);
  let idCount = 0;
  const createUuid = () =>
    `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const openConnection = async () => connection;
  const device: Device = {
    ...createFakes(clock, {}),
    ...io,
    ids: { createUuid },
    signIn: { requestAuthorization: async () => null },
    sqlite: { openPersistent: openConnection, openInMemory: openConnection },
  };
  return createServices(device, await openDatabase(connection));
}

async function queryServices(services: Services) {
  const searches = [];
  for (const query of QUERIES) {
    searches.push(await services.search.searchAll(query));
  }
  return {
    receipts: await services.archive.listReceipts(),
    spending: await services.spending.getReport('all'),
    offers: await services.offers.listOffers('warehouse'),
    matches: await services.matches.listMatches(),
    adjustments: await services.adjustments.listAdjustments(),
    repeatBuys: await services.repeatBuys.listRepeatBuys(20),
    itemDetail: await services.items.getItemDetail('123456'),
    saved: await services.saved.listEntries(),
    alerts: await services.alerts.getHistory(),
    searches,
  };
}

/** Imports the picked files and the demo household, then runs each main query. */
export async function runScenario(
  io: ScenarioIo,
  { today, catalogBodies }: ScenarioInput,
) {
  const services = await createScenarioServices(io, today);

  const review = await services.imports.reviewFiles(await io.files.pickFiles());
  const importResult = await services.imports.confirmReview(review ?? []);
  await services.archive.appendReceipts(createDemoReceipts(today));

  const catalogs = catalogBodies.map(body => parseCatalog(body, today));
  await services.catalog.storeOffers(createDemoOffers(today));
  for (const product of demoSavedProducts) {
    await services.saved.saveProduct(product);
  }
  await services.alerts.checkAlerts();
  await services.backup.exportBackup();

  return {
    review,
    importResult,
    catalogs,
    barcodes: demoSavedProducts.map(
      ({ barcode }) => barcode && encodeBarcode(barcode),
    ),
    ...(await queryServices(services)),
  };
}
