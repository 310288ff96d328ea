import { StyleSheet, View, type ViewProps } from 'react-native';
import { ReceiptLine } from '../../components/ReceiptLine';
import { SaveButton } from '../../components/SaveButton';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../libs/theme/layout';
import type { LineItem } from '../../types/receipt';

interface Props extends Pick<ViewProps, 'onLayout'> {
  line: LineItem;
  previousLine: LineItem | undefined;
  isHighlighted: boolean;
}

/** A product line opens its item and can be saved; coupons and fees are plain text. */
export function StoredLine({
  line,
  previousLine,
  isHighlighted,
  onLayout,
}: Props) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { itemNumber, name } = line;
  const content = (
    <ReceiptLine
      line={line}
      previousLine={previousLine}
      category={line.category}
    />
  );
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.line,
        isHighlighted && { backgroundColor: colors.accentWash },
      ]}
    >
      {isHighlighted && (
        <View style={[styles.marker, { backgroundColor: colors.accent }]} />
      )}
      {line.kind === 'product' ? (
        <>
          <Touchable
            onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
            style={styles.content}
          >
            {content}
          </Touchable>
          <View style={styles.saveButton}>
            <SaveButton itemNumber={itemNumber} name={name} />
          </View>
        </>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: sizes.touchTarget + spacing.xs,
    paddingRight: spacing.lg,
  },
  content: { paddingVertical: spacing.xs + 1 },
  saveButton: { position: 'absolute', top: 2, left: spacing.xs },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
});
