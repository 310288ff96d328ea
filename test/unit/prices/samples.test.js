import { pick, sortBy } from 'es-toolkit';
import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import expected from '../../fixtures/samples/expected.json';
import { readSample } from '../../support/samples';
import { createSeededApp, getDetails, importFile } from './support';

const { files, adjustments } = expected.allFilesInThisOrder;
const JSON_FILE = 'retailer-export.json';

function normalizeRows(rows) {
  return sortBy(
    rows.map(row => pick(row, Object.keys(adjustments[0]))),
    ['itemNumber', 'daysLeft'],
  );
}

test.each([
  ['in the listed order', files],
  ['with the JSON first', [JSON_FILE, ...files]],
  ['in reverse order', [...files].reverse()],
])(
  'the samples imported %s give the expected adjustments',
  async (_, names) => {
    const { offers } = parseCatalog(
      String(readSample('catalog.json')),
      expected.today,
    );
    const app = await createSeededApp([], offers);

    for (const name of names) {
      await importFile(app, name, readSample(name));
    }

    const { candidates } = await getDetails(app.services);
    expect(normalizeRows(candidates)).toEqual(normalizeRows(adjustments));
  },
);
