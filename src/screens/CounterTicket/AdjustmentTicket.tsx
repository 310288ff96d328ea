import { CheckReasons } from '../../components/CheckReasons';
import { Figure } from '../../components/Figure';
import { Footnote } from '../../components/Footnote';
import { ScrollContent } from '../../components/ScrollContent';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Ticket } from '../../components/Ticket';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import {
  formatDifference,
  formatNow,
} from '../../libs/adjustments/adjustmentText';
import { createReceiptBarcode } from '../../libs/barcodes/receiptBarcode';
import {
  formatFullDate,
  formatShortDate,
  formatTime,
} from '../../libs/dateFormat';
import { ADJUSTMENT_DISCLAIMER } from '../../libs/disclaimers';
import { formatMoney } from '../../libs/money';
import { joinDetails } from '../../libs/text';
import { formatWarehouse } from '../../libs/warehouse';
import type { AdjustmentCandidate } from '../../types/adjustment';
import type { Receipt } from '../../types/receipt';

/** What the counter needs to find a receipt that has no barcode. */
function ReceiptLookup({ receipt }: { receipt: Receipt }) {
  const { purchaseTime, transactionNumber, total } = receipt;
  return (
    <>
      <Row wrap gap="sm">
        {purchaseTime ? (
          <Figure
            align="center"
            label="Time"
            value={formatTime(purchaseTime)}
          />
        ) : null}
        {transactionNumber ? (
          <Figure
            align="center"
            label="Transaction"
            value={transactionNumber}
          />
        ) : null}
        <Figure
          align="center"
          label="Receipt total"
          value={formatMoney(total)}
        />
      </Row>
      <Footnote>
        This receipt has no barcode. Show these details with your membership
        card.
      </Footnote>
    </>
  );
}

interface Props {
  candidate: AdjustmentCandidate;
  receipt: Receipt;
}

export function AdjustmentTicket({ candidate, receipt }: Props) {
  useMaxBrightness();
  const { itemNumber, offer, paid, deadline } = candidate;
  const difference = formatDifference(candidate);
  const barcode =
    receipt.barcode === null ? null : createReceiptBarcode(receipt.barcode);
  return (
    <ScrollContent>
      <Ticket
        caption={joinDetails(
          formatWarehouse(receipt),
          formatFullDate(receipt.purchaseDate),
        )}
        title={offer.name}
        headline={`#${itemNumber}`}
        barcode={barcode}
      >
        <Row wrap gap="sm">
          <Figure align="center" label="Paid" value={formatMoney(paid)} />
          <Figure align="center" label="Now" value={formatNow(candidate)} />
          <Figure
            align="center"
            label="Ask by"
            value={formatShortDate(deadline)}
          />
        </Row>
        {difference ? (
          <Text variant="caption" align="center">
            Possible difference: {difference}
          </Text>
        ) : null}
        <CheckReasons candidate={candidate} />
        {barcode === null && <ReceiptLookup receipt={receipt} />}
      </Ticket>
      <Text variant="caption" align="center">
        {ADJUSTMENT_DISCLAIMER}
      </Text>
    </ScrollContent>
  );
}
