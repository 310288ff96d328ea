import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { BarcodeView } from '../../components/BarcodeView';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ReceiptPaper } from '../../components/ReceiptPaper';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetHiddenFromTotals } from '../../hooks/useArchive';
import { createReceiptBarcode } from '../../libs/barcodes/receiptBarcode';
import { describeWarning } from '../../libs/receipts/warningText';
import { formatCount } from '../../libs/text';
import type { ItemNumber } from '../../types/primitives';
import type { Receipt } from '../../types/receipt';
import { StoredLine } from './StoredLine';

/** Keeps a few lines visible above the highlighted one. */
const HIGHLIGHT_TOP_MARGIN = 200;

interface Props {
  receipt: Receipt;
  highlightedItemNumber?: ItemNumber;
}

export function ReceiptContent({ receipt, highlightedItemNumber }: Props) {
  const navigation = useAppNavigation();
  const setHidden = useSetHiddenFromTotals();
  const scrollView = useRef<ScrollView>(null);
  const [paperY, setPaperY] = useState(0);
  const [lineY, setLineY] = useState<number | null>(null);
  const { id: receiptId, barcode, warnings } = receipt;
  const firstHighlightedLine = receipt.lines.find(
    line => line.itemNumber === highlightedItemNumber,
  );

  useEffect(() => {
    if (lineY !== null) {
      const y = Math.max(0, paperY + lineY - HIGHLIGHT_TOP_MARGIN);
      scrollView.current?.scrollTo({ y, animated: false });
    }
  }, [paperY, lineY]);

  return (
    <ScrollContent ref={scrollView}>
      {warnings.length > 0 && (
        <Banner
          icon="warning-outline"
          title={formatCount(warnings.length, 'warning')}
          message={warnings
            .map(warning => describeWarning(warning, receipt))
            .join('\n')}
        />
      )}
      <View onLayout={event => setPaperY(event.nativeEvent.layout.y)}>
        <ReceiptPaper
          receipt={receipt}
          renderLine={(line, previousLine) => (
            <StoredLine
              line={line}
              previousLine={previousLine}
              isHighlighted={line.itemNumber === highlightedItemNumber}
              onLayout={
                line === firstHighlightedLine
                  ? event => setLineY(event.nativeEvent.layout.y)
                  : undefined
              }
            />
          )}
        >
          {barcode !== null && (
            <Touchable
              aria-label="Show the barcode at the counter"
              onPress={() => navigation.navigate('Barcode', { receiptId })}
            >
              <Column gap="sm" align="center">
                <BarcodeView
                  barcode={createReceiptBarcode(barcode)}
                  barHeight={48}
                />
                <Text variant="caption">Tap to show at the counter</Text>
              </Column>
            </Touchable>
          )}
        </ReceiptPaper>
      </View>
      <View>
        <ListRow
          title="Hide from totals"
          subtitle="The receipt stays in your archive."
          trailing={
            <Toggle
              label="Hide from totals"
              value={receipt.hiddenFromTotals}
              onChange={isHidden => setHidden({ receiptId, isHidden })}
            />
          }
        />
        <Divider />
        <ListRow
          title="Original text"
          subtitle="What this receipt was read from."
          onPress={() => navigation.navigate('ReceiptText', { receiptId })}
        />
      </View>
    </ScrollContent>
  );
}
