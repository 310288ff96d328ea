import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { useTheme } from '../hooks/useTheme';
import { encodeBarcode } from '../libs/barcodes/encoding';
import { layOutBars } from '../libs/barcodes/layout';
import { radius, spacing } from '../libs/theme/layout';
import type { DisplayedBarcode } from '../types/barcode';
import { Text } from './Text';

interface Props {
  barcode: DisplayedBarcode;
  barHeight: number;
}

/** Black on white in both themes, as wide as its parent, with the value below. */
export function BarcodeView({ barcode, barHeight }: Props) {
  const { colors } = useTheme();
  const { width: viewWidth, onLayout } = useLayoutWidth();
  const caption = barcode.caption ?? barcode.value;
  const modules = encodeBarcode(barcode) ?? '';
  const path = layOutBars(modules, viewWidth, PixelRatio.get())
    .map(({ x, width }) => `M${x} 0h${width}v${barHeight}H${x}z`)
    .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`Barcode ${caption}`}
      onLayout={onLayout}
      style={[styles.panel, { backgroundColor: colors.white }]}
    >
      <Svg width="100%" height={barHeight}>
        <Path d={path} fill={colors.black} />
      </Svg>
      <Text
        isNumeric
        variant="bodyStrong"
        color="black"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
  },
  value: { paddingHorizontal: spacing.sm },
});
