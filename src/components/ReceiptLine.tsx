import { categoryLabels } from '../libs/categories/labels';
import { formatMoney } from '../libs/money';
import { describeQuantity } from '../libs/receipts/captions';
import { joinDetails } from '../libs/text';
import type { Category } from '../types/category';
import type { ParsedLine } from '../types/receipt';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  line: ParsedLine;
  previousLine: ParsedLine | undefined;
  category: Category;
}

/** Names its item only when it does not follow that item. */
function CouponLine({ line, previousLine }: Omit<Props, 'category'>) {
  const isSaving = line.lineTotal <= 0;
  const color = isSaving ? 'saving' : 'secondaryText';
  return (
    <Row gap="sm">
      <Icon name="pricetag" size={14} color={color} />
      <Column fill>
        <Text variant="captionStrong" color={color}>
          {isSaving ? 'Instant savings' : 'Savings reversed'}
          {previousLine?.itemNumber !== line.itemNumber && (
            <Text variant="caption"> · #{line.itemNumber}</Text>
          )}
        </Text>
      </Column>
      <Text isNumeric variant="captionStrong" color={color}>
        {formatMoney(line.lineTotal)}
      </Text>
    </Row>
  );
}

export function ReceiptLine({ line, previousLine, category }: Props) {
  if (line.kind === 'coupon') {
    return <CouponLine line={line} previousLine={previousLine} />;
  }
  return (
    <Column>
      <Row>
        <AdaptiveRow
          align="flex-start"
          trailing={<Text isNumeric>{formatMoney(line.lineTotal)}</Text>}
        >
          <Text variant="bodyStrong">{line.name || 'Unnamed item'}</Text>
        </AdaptiveRow>
      </Row>
      <Text variant="caption">
        {joinDetails(
          `#${line.itemNumber}`,
          line.kind === 'fee' ? 'Fee' : categoryLabels[category],
          describeQuantity(line),
        )}
      </Text>
    </Column>
  );
}
