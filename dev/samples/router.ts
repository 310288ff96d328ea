import { Router } from 'express';
import { PDFDocument } from 'pdf-lib';
import { toLocalDate } from '../../src/libs/dates';
import type { Clock } from '../../src/types/device/system';
import type { SampleFileName } from './fileNames';
import { renderPaperText } from './layouts/paper';
import { renderPdf } from './layouts/pdf';
import { renderRetailerJson } from './layouts/retailerJson';
import { renderPastedTable } from './layouts/website';
import { createSampleReceipts } from './receipts';

type RenderFile = (
  receipts: ReturnType<typeof createSampleReceipts>,
) => string | Promise<Uint8Array>;

const renderersByFileName: Record<SampleFileName, RenderFile> = {
  'weekly-shop.pdf': ({ weeklyShop }) => renderPdf(weeklyShop),
  'electronics.pdf': ({ electronics }) => renderPdf(electronics),
  'return.pdf': ({ refund }) => renderPdf(refund),
  'history.json': ({ weeklyShop, history }) =>
    JSON.stringify([weeklyShop, ...history].map(renderRetailerJson), null, 2),
  'paper.txt': ({ lastMonth }) => renderPaperText(lastMonth),
  'undated-paste.txt': ({ smallShop }) => renderPastedTable(smallShop),
  'scan.pdf': async () => (await PDFDocument.create()).save(),
};

/** Serves `/samples/<file name>`, dated from the clock's current day. */
export function createSamplesRouter(clock: Clock) {
  const router = Router();
  for (const [fileName, renderFile] of Object.entries(renderersByFileName)) {
    router.get(`/samples/${fileName}`, async (_request, response) => {
      const receipts = createSampleReceipts(toLocalDate(clock.getTime()));
      response.attachment(fileName).end(await renderFile(receipts));
    });
  }
  return router;
}
