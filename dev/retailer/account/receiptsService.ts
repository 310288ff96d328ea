import { isMatch } from 'date-fns/isMatch';
import { parse } from 'date-fns/parse';
import type { Response } from 'express';
import { buildSchema, graphqlSync } from 'graphql';
import { toLocalDate } from '../../../src/libs/dates';
import { sendBadArgument } from './faults';

/** The fields that the resolver filters on; the schema lists the rest. */
export interface AccountReceipt {
  documentType: string;
  transactionBarcode: string;
  transactionDateTime: string;
}

export interface GraphqlRequest {
  query: string;
  variables?: Record<string, string>;
}

const DATE_FORMAT = 'M/dd/yyyy';

const schema = buildSchema(`
  type Item {
    itemNumber: String
    itemDescription01: String
    itemDescription02: String
    frenchItemDescription1: String
    itemIdentifier: String
    itemDepartmentNumber: Int
    unit: Int
    amount: Float
    itemUnitPriceAmount: Float
    taxFlag: String
    fuelUnitQuantity: Float
    fuelUomCode: String
  }
  type Tender {
    tenderDescription: String
    amountTender: Float
    displayAccountNumber: String
  }
  type Receipt {
    documentType: String
    receiptType: String
    transactionType: String
    transactionBarcode: String
    transactionDateTime: String
    transactionDate: String
    warehouseNumber: Int
    warehouseName: String
    registerNumber: Int
    transactionNumber: Int
    invoiceNumber: Int
    membershipNumber: String
    subTotal: Float
    taxes: Float
    total: Float
    instantSavings: Float
    totalItemCount: Int
    itemArray: [Item]
    tenderArray: [Tender]
  }
  type ReceiptsWithCounts {
    receipts: [Receipt]
  }
  type Query {
    receiptsWithCounts(
      startDate: String
      endDate: String
      barcode: String
      documentType: String!
      documentSubType: String
    ): ReceiptsWithCounts
  }
`);

class BadArgumentError extends Error {}

function parseDateArgument(text = '') {
  if (!isMatch(text, DATE_FORMAT)) {
    throw new BadArgumentError(`Date "${text}" is not ${DATE_FORMAT}`);
  }
  return toLocalDate(parse(text, DATE_FORMAT, 0));
}

function filterReceipts(
  receipts: AccountReceipt[],
  args: Partial<Record<string, string>>,
): AccountReceipt[] {
  const getType = (receipt: AccountReceipt) =>
    receipt.documentType === 'FuelReceipts' ? 'fuel' : 'warehouse';
  const getDate = (receipt: AccountReceipt) =>
    receipt.transactionDateTime.slice(0, 10);
  if (args.barcode) {
    return receipts.filter(
      receipt =>
        receipt.transactionBarcode === args.barcode &&
        getType(receipt) === args.documentType,
    );
  }
  const startDate = parseDateArgument(args.startDate);
  const endDate = parseDateArgument(args.endDate);
  return receipts.filter(
    receipt =>
      (args.documentType === 'all' || getType(receipt) === args.documentType) &&
      getDate(receipt) >= startDate &&
      getDate(receipt) <= endDate,
  );
}

/** Answers the list call or the detail call from `receipts`. */
export function sendQueryResult(
  response: Response,
  { query, variables }: GraphqlRequest,
  receipts: AccountReceipt[],
): void {
  const result = graphqlSync({
    schema,
    source: query,
    variableValues: variables,
    rootValue: {
      receiptsWithCounts: (args: Record<string, string>) => ({
        receipts: filterReceipts(receipts, args),
      }),
    },
  });
  const cause = result.errors?.[0]?.originalError;
  if (cause instanceof BadArgumentError) {
    sendBadArgument(response, cause.message);
  } else {
    response.json(result);
  }
}
