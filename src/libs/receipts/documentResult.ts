import type {
  DocumentParseResult,
  ReceiptParseResult,
} from '../../types/parsing';

/** A document fails only if none of its receipts could be parsed. */
export function combineResults<Receipt>(
  results: ReceiptParseResult<Receipt>[],
): DocumentParseResult<Receipt> {
  const receipts = results.flatMap(result =>
    result.status === 'ok' ? [result.receipt] : [],
  );
  const failures = results.filter(result => result.status === 'failed');
  return receipts.length > 0
    ? { status: 'ok', receipts, failedCount: failures.length }
    : failures[0] ?? { status: 'failed', reason: 'notReceipt' };
}
