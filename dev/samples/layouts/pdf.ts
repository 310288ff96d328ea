import { PDFDocument, StandardFonts, type PDFFont } from 'pdf-lib';
import { personalDetails, type SampleReceipt } from '../sampleReceipt';
import { createWebsiteLayout } from './website';

const PAGE_SIZE: [number, number] = [612, 792];
const TOP_Y = 740;
const BOTTOM_Y = 50;
const FONT_SIZE = 12;
const LINE_HEIGHT = 14;
const ROW_GAP = 2.5;
const COLUMN_XS = [154, 229, 300, 400];
const NAME_COLUMN_WIDTH = 85;

/** The cells of a row, each with its wrapped lines. */
type WrappedRow = string[][];

function wrapName(name: string, font: PDFFont): string[] {
  const lines: string[] = [];
  for (const word of name.split(' ')) {
    const extendedLine = [...lines.slice(-1), word].join(' ');
    const isTooWide =
      font.widthOfTextAtSize(extendedLine, FONT_SIZE) > NAME_COLUMN_WIDTH;
    if (isTooWide) {
      lines.push(word);
    } else {
      lines.splice(-1, 1, extendedLine);
    }
  }
  return lines;
}

/** Draws rows as a browser prints them: cell by cell, centered vertically. */
function createRowWriter(pdf: PDFDocument, font: PDFFont) {
  function addPage() {
    const nextPage = pdf.addPage(PAGE_SIZE);
    nextPage.setFont(font);
    nextPage.drawText('1/5/19, 9:14 PM', { x: 19, y: 772, size: 7 });
    nextPage.drawText('Orders & Purchases', { x: 530, y: 772, size: 7 });
    nextPage.drawText('https://club.example/orders', { x: 19, y: 17, size: 7 });
    return nextPage;
  }

  let page = addPage();
  let rowY = TOP_Y;

  function drawRow(cells: WrappedRow) {
    const lineCount = Math.max(...cells.map(lines => lines.length));
    if (rowY - lineCount * LINE_HEIGHT < BOTTOM_Y) {
      page = addPage();
      rowY = TOP_Y;
      drawMemberHeading();
    }
    cells.forEach((lines, columnIndex) =>
      lines.forEach((line, lineIndex) =>
        page.drawText(line, {
          x: COLUMN_XS[columnIndex],
          y: rowY - (lineIndex + (lineCount - lines.length) / 2) * LINE_HEIGHT,
          size: FONT_SIZE,
        }),
      ),
    );
    rowY -= lineCount * LINE_HEIGHT + ROW_GAP;
  }

  function drawMemberHeading() {
    drawRow([['Member', personalDetails.memberNumber]]);
  }

  return { drawRow, drawMemberHeading };
}

export async function renderPdf(receipt: SampleReceipt): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const { drawRow, drawMemberHeading } = createRowWriter(pdf, font);
  const { headerRows, tableRows, footerRows } = createWebsiteLayout(
    receipt,
    ' ',
  );

  headerRows.forEach(text => drawRow([[text]]));
  drawMemberHeading();
  tableRows.forEach(([letter, number, name, amount]) =>
    drawRow([[letter], [number], wrapName(name, font), [amount]]),
  );
  footerRows.forEach(text => drawRow([[text]]));
  return pdf.save();
}
