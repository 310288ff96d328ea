import { parseCatalog } from '../../../src/libs/offers/parseCatalog';
import expected from '../../fixtures/samples/expected.json';
import { readSample } from '../../support/samples';
import { createTestApp } from '../../support/testApp';

test('the sample receipts and catalog give the expected matches in order', async () => {
  const { files, matchedItems } = expected.allFilesInThisOrder;
  const { device, services } = await createTestApp();
  const { catalog, imports } = services;
  const handles = files.map(name =>
    device.files.addFile(name, readSample(name)),
  );
  await imports.confirmReview(await imports.reviewFiles(handles));
  const body = readSample('catalog.json').toString();
  await catalog.storeOffers(parseCatalog(body, expected.today).offers);

  const { matches } = await services.matches.listMatches();

  expect(matches.map(match => match.itemNumber)).toEqual(matchedItems);
});
