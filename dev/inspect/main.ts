import { openAsBlob, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { toLocalDate } from '../../src/libs/dates';
import { parseCatalog } from '../../src/libs/offers/parseCatalog';
import type { FileHandle } from '../../src/types/device/files';
import type { Offer } from '../../src/types/offer';
import { localDateSchema, type LocalDate } from '../../src/types/primitives';
import type { FakeFiles } from '../fakes/files';
import { createNodeDevice } from '../node/device';
import { esmLoaders } from '../node/esmLoaders';
import { createReport } from './report';

const USAGE =
  'Usage: npm run -s inspect -- [--today YYYY-MM-DD] [--catalog FILE] [--queries FILE] FILE...';

/** A path that cannot be opened gives a dangling handle, which the import reports. */
async function openFile(files: FakeFiles, path: string): Promise<FileHandle> {
  try {
    return files.addFile(path, await openAsBlob(path));
  } catch {
    return { uri: path, name: path };
  }
}

function readOffers(path: string, today: LocalDate): Offer[] {
  const result = parseCatalog(readFileSync(path, 'utf8'), today);
  if (result.status === 'failure') {
    console.error(`--catalog ${path} has no usable offers: ${result.failure}`);
    process.exitCode = 1;
    return [];
  }
  return result.offers;
}

function readQueries(path: string): string[] {
  const lines = readFileSync(path, 'utf8').split(/[\r\n]+/);
  return lines.map(line => line.trim()).filter(Boolean);
}

async function main() {
  const { values, positionals: paths } = parseArgs({
    options: {
      today: { type: 'string', default: toLocalDate(Date.now()) },
      catalog: { type: 'string' },
      queries: { type: 'string' },
    },
    allowPositionals: true,
  });
  const { today, catalog, queries } = values;
  if (!localDateSchema.safeParse(today).success) {
    throw new Error(`--today must be a date as YYYY-MM-DD, got "${today}"`);
  }
  if (paths.length === 0 && !catalog) {
    throw new Error('Expected at least one FILE or --catalog');
  }

  // pdf.js writes load-time warnings with console.log; stdout is for the report.
  console.log = console.error;
  const device = createNodeDevice(esmLoaders);
  device.clock.setTime(`${today}T12:00`);
  const report = await createReport(device, {
    files: await Promise.all(paths.map(path => openFile(device.files, path))),
    offers: catalog ? readOffers(catalog, today) : [],
    queries: queries ? readQueries(queries) : [],
  });
  process.stdout.write(`${JSON.stringify(report, null, 2)}\n`);

  report.files.forEach(({ problem }, index) => {
    if (problem) {
      console.error(`${paths[index]}: ${problem}`);
      process.exitCode = 1;
    }
  });
}

main().catch(error => {
  console.error(`${error}\n${USAGE}`);
  process.exitCode = 2;
});
