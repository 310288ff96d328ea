import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { LocalDate } from '../../types/primitives';
import { SyncError } from './failures';

export interface ReceiptsQuery {
  query: string;
  variables: Record<string, string>;
}

/** Enough to compute the receipt key. No query selects member or payment fields. */
const HEADER_FIELDS = `
  documentType transactionBarcode transactionDateTime warehouseNumber
  warehouseName transactionNumber invoiceNumber subTotal taxes total
  totalItemCount`;

const LIST_QUERY = `
  query receiptsWithCounts(
    $startDate: String!, $endDate: String!,
    $documentType: String!, $documentSubType: String!
  ) {
    receiptsWithCounts(
      startDate: $startDate, endDate: $endDate,
      documentType: $documentType, documentSubType: $documentSubType
    ) {
      receipts { ${HEADER_FIELDS} }
    }
  }`;

const DETAIL_QUERY = `
  query receiptsWithCounts($barcode: String!, $documentType: String!) {
    receiptsWithCounts(barcode: $barcode, documentType: $documentType) {
      receipts {
        ${HEADER_FIELDS}
        itemArray {
          itemNumber itemDescription01 itemDescription02 frenchItemDescription1
          itemDepartmentNumber unit amount itemUnitPriceAmount taxFlag
          fuelUnitQuantity
        }
      }
    }
  }`;

const responseSchema = z.object({
  data: z.object({
    receiptsWithCounts: z.object({ receipts: z.array(z.unknown()) }),
  }),
  // Data beside errors may be partial, and a partial list would leave a gap.
  errors: z.array(z.unknown()).length(0).nullish(),
});

function formatQueryDate(date: LocalDate): string {
  return format(parseISO(date), 'M/dd/yyyy');
}

/** Both dates are inclusive. */
export function createListQuery(
  startDate: LocalDate,
  endDate: LocalDate,
): ReceiptsQuery {
  return {
    query: LIST_QUERY,
    variables: {
      startDate: formatQueryDate(startDate),
      endDate: formatQueryDate(endDate),
      // "warehouse" would omit gas receipts.
      documentType: 'all',
      documentSubType: 'all',
    },
  };
}

export function createDetailQuery(
  barcode: string,
  isFuel: boolean,
): ReceiptsQuery {
  return {
    query: DETAIL_QUERY,
    variables: { barcode, documentType: isFuel ? 'fuel' : 'warehouse' },
  };
}

export function extractReceipts(responseBody: unknown): unknown[] {
  const { data: response } = responseSchema.safeParse(responseBody);
  if (!response) {
    throw new SyncError('invalidResponse');
  }
  return response.data.receiptsWithCounts.receipts;
}
