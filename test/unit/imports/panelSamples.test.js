import { sampleLabelsByFileName } from '../../../dev/samples/fileNames';
import { summarizeReview } from '../../../src/libs/imports/review';
import { createTestAppWithRetailer } from '../../support/retailer';

test('every panel sample except the scan parses without a warning', async () => {
  const { device, services, retailer } = await createTestAppWithRetailer();
  const files = await Promise.all(
    Object.keys(sampleLabelsByFileName).map(async name => {
      const response = await fetch(`${retailer.origin}/samples/${name}`);
      return device.files.addFile(name, await response.blob());
    }),
  );

  const review = await services.imports.reviewFiles(files);

  expect(review.filter(file => file.type === 'failure')).toMatchObject([
    { name: 'scan.pdf', reason: 'noText' },
  ]);
  expect(summarizeReview(review).warningCount).toBe(0);
});
