import { range } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { resolveCategory } from '../libs/categories';
import { formatFullDate, formatTime } from '../libs/dateFormat';
import { formatMoney } from '../libs/money';
import { describeKind, sourceLabels } from '../libs/receipts/captions';
import { getReceiptFigures } from '../libs/receipts/figures';
import { joinDetails } from '../libs/text';
import { radius, spacing } from '../libs/theme/layout';
import type { TextVariant } from '../libs/theme/typography';
import { formatWarehouse } from '../libs/warehouse';
import type { Cents } from '../types/primitives';
import type { ParsedLine, ParsedReceipt } from '../types/receipt';
import { Badge } from './Badge';
import { DashedDivider } from './Divider';
import { ReceiptLine } from './ReceiptLine';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TOOTH_COUNT = 24;
const TORN_EDGE_POINTS = range(2 * TOOTH_COUNT + 1)
  .map(index => `${index},${index % 2}`)
  .join(' ');

type PrintedReceipt = Omit<ParsedReceipt, 'sourceText'>;

function PaperHeader({ receipt }: { receipt: PrintedReceipt }) {
  const { warehouseId, warehouseName, purchaseDate, purchaseTime } = receipt;
  const kindLabel = describeKind({ ...receipt, ...getReceiptFigures(receipt) });
  return (
    <Column gap="xs" align="center">
      <Text role="heading" variant="title" align="center">
        {warehouseId === null
          ? 'Warehouse not stated'
          : formatWarehouse({ warehouseId, warehouseName })}
      </Text>
      <Text variant="caption" align="center">
        {joinDetails(
          purchaseDate ? formatFullDate(purchaseDate) : 'Date not stated',
          purchaseTime && formatTime(purchaseTime),
          sourceLabels[receipt.source],
        )}
      </Text>
      {kindLabel && <Badge tone="neutral" label={kindLabel} />}
    </Column>
  );
}

interface TotalRowProps {
  label: string;
  amount: Cents;
  variant?: TextVariant;
}

function TotalRow({ label, amount, variant }: TotalRowProps) {
  return (
    <Row accessible wrap gap="md" justify="space-between">
      <Text variant={variant}>{label}</Text>
      <Text isNumeric variant={variant}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

function renderPlainLine(line: ParsedLine, previousLine?: ParsedLine) {
  return (
    <View accessible style={styles.line}>
      <ReceiptLine
        line={line}
        previousLine={previousLine}
        category={resolveCategory(line.name, line.department)}
      />
    </View>
  );
}

interface Props<Line extends ParsedLine> {
  receipt: Omit<PrintedReceipt, 'lines'> & { lines: Line[] };
  /** A line spans the paper's full width, and its layout is relative to the paper. */
  renderLine?(line: Line, previousLine?: Line): ReactNode;
  /** Shown below the total. */
  children?: ReactNode;
}

export function ReceiptPaper<Line extends ParsedLine>({
  receipt,
  renderLine = renderPlainLine,
  children,
}: Props<Line>) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.paper, { backgroundColor: colors.card }]}>
        <Column gap="md" style={styles.section}>
          <PaperHeader receipt={receipt} />
          <DashedDivider />
        </Column>
        {receipt.lines.map((line, index) => (
          <Fragment key={index}>
            {renderLine(line, receipt.lines[index - 1])}
          </Fragment>
        ))}
        {receipt.lines.length === 0 && (
          <Text variant="caption" align="center" style={styles.line}>
            This receipt lists no items.
          </Text>
        )}
        <Column gap="md" style={styles.section}>
          <DashedDivider />
          <Column gap="xs">
            <TotalRow label="Subtotal" amount={receipt.subtotal} />
            <TotalRow label="Tax" amount={receipt.tax} />
            <TotalRow label="Total" amount={receipt.total} variant="title" />
          </Column>
          {children}
        </Column>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={spacing.sm}
        viewBox={`0 0 ${2 * TOOTH_COUNT} 1`}
        preserveAspectRatio="none"
      >
        <Polygon points={TORN_EDGE_POINTS} fill={colors.card} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
