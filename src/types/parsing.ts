import type { NewReceipt, ParsedReceipt } from './receipt';

export type ParseFailureReason =
  | 'notReceipt'
  | 'noText'
  | 'noTotal'
  | 'onlineOrder'
  | 'gasReceipt';

export interface ParseFailure {
  status: 'failed';
  reason: ParseFailureReason;
}

export type ReceiptParseResult<Receipt = NewReceipt> =
  | { status: 'ok'; receipt: Receipt }
  | ParseFailure;

/** The result for a document, which may hold any number of receipts. */
export type DocumentParseResult<Receipt = ParsedReceipt> =
  | {
      status: 'ok';
      /** Never empty. */
      receipts: Receipt[];
      /** Receipts of the same document that could not be parsed. */
      failedCount: number;
    }
  | ParseFailure;
