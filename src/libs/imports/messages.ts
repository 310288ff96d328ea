import type {
  FileReview,
  ImportFailureReason,
  ImportResult,
} from '../../types/imports';
import { formatCount, formatInteger, joinDetails } from '../text';
import { MAX_PDF_PAGE_COUNT, maxMegabytesByFormat } from './limits';

export const LIMITS_TEXT = `A PDF can be up to ${maxMegabytesByFormat.pdf} MB, text up to ${maxMegabytesByFormat.text} MB, and a backup or history file up to ${maxMegabytesByFormat.json} MB.`;

export const detailLabels = { purchaseDate: 'date', warehouseId: 'warehouse' };

export const failureMessages: Record<
  ImportFailureReason,
  { cause: string; advice: string }
> = {
  notReceipt: {
    cause: "It doesn't look like a warehouse receipt or a Haulbook backup.",
    advice:
      "Open the receipt on the retailer's website and print it to PDF, or paste its text.",
  },
  noText: {
    cause: 'This PDF is a scan or a picture, with no text in it.',
    advice:
      "Copy the text with your phone's camera or photos app and paste it here, or print the receipt to PDF from the retailer's website.",
  },
  noTotal: {
    cause: "The receipt's total is missing or can't be read.",
    advice: 'Include all of it, from the first item down to the total.',
  },
  onlineOrder: {
    cause: "This is an online order, and Haulbook doesn't read those.",
    advice: 'Choose a receipt from a purchase in a warehouse.',
  },
  gasReceipt: {
    cause:
      "This is a gas receipt, and Haulbook doesn't read those as PDF or text.",
    advice:
      "Gas comes in with the retailer's history file (JSON) or a connected account.",
  },
  passwordProtected: {
    cause: 'This PDF is locked with a password.',
    advice: 'Open it, print it to a new PDF with no password, and import that.',
  },
  corrupt: {
    cause: 'The file is damaged or incomplete.',
    advice: 'Download, print or export it again, and import the new copy.',
  },
  tooManyPages: {
    cause: `This PDF has more than ${MAX_PDF_PAGE_COUNT} pages.`,
    advice: 'Save each receipt as its own PDF. You can choose many at once.',
  },
  timeout: {
    cause: 'Reading this PDF took too long.',
    advice: 'Try again with Haulbook on screen, or paste the text instead.',
  },
  inaccessible: {
    cause: "Haulbook couldn't open the file.",
    advice: "If it's in cloud storage, download it to this phone first.",
  },
  empty: {
    cause: 'The file is empty.',
    advice: 'Download or save it again, and import the new copy.',
  },
  tooLarge: { cause: "It's too large.", advice: LIMITS_TEXT },
  notUtf8: {
    cause: "It's neither a PDF nor plain text in the UTF-8 encoding.",
    advice:
      'Save a document as UTF-8 text. For a photo, copy the text in it and paste it here.',
  },
  newerBackup: {
    cause: 'This backup is from a newer version of Haulbook.',
    advice: 'Update Haulbook on this phone, then import it again.',
  },
};

function describeFailure(reason: ImportFailureReason): string {
  const { cause, advice } = failureMessages[reason];
  return `${cause} ${advice}`;
}

export function describePasteFailure(reason: ImportFailureReason): string {
  return reason === 'notReceipt'
    ? "Couldn't find a receipt in this text. Each item needs its number and its price, with the total below them."
    : describeFailure(reason);
}

/** Why all or part of a file will be left out; null if all of it was read. */
export function describeFileProblem(file: FileReview): string | null {
  switch (file.type) {
    case 'failure':
      return describeFailure(file.reason);
    case 'receipts': {
      const count = formatCount(file.failedCount, 'receipt');
      return file.failedCount > 0
        ? `${count} in it couldn't be read and will be left out.`
        : null;
    }
    case 'backup': {
      const count = formatCount(file.backup.damagedCount, 'damaged record');
      return file.backup.damagedCount > 0
        ? `${count} in it will be left out.`
        : null;
    }
  }
}

/** "Added 3 receipts · 2 already in archive" */
export function describeImportResult({
  addedCount,
  duplicateCount,
  savedProductCount,
  isCancelled,
}: ImportResult): string {
  if (!isCancelled && addedCount === 0 && savedProductCount === null) {
    return duplicateCount > 0 ? 'Already in archive' : 'Nothing was added';
  }
  return joinDetails(
    isCancelled && 'Stopped',
    `Added ${formatCount(addedCount, 'receipt')}`,
    savedProductCount ? formatCount(savedProductCount, 'saved product') : null,
    duplicateCount > 0 && `${formatInteger(duplicateCount)} already in archive`,
  );
}
