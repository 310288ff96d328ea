import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../libs/theme/layout';
import { preventDateBreaks } from '../libs/theme/lineBreaks';
import type { DisplayedBarcode } from '../types/barcode';
import { BarcodeView } from './BarcodeView';
import { DashedDivider } from './Divider';
import { Column, Row } from './Stack';
import { Text } from './Text';

const NOTCH_SIZE = 28;

interface Props {
  caption: string;
  title: string;
  /** The large accent line, such as an item number. */
  headline: string;
  /** Null omits the perforation and the section below it. */
  barcode: DisplayedBarcode | null;
  /** Details below the headline. */
  children?: ReactNode;
}

function Perforation() {
  const { colors } = useTheme();
  const notchStyle = [styles.notch, { backgroundColor: colors.background }];
  return (
    <Row gap="sm" style={styles.perforation}>
      <View style={notchStyle} />
      <Column fill>
        <DashedDivider />
      </Column>
      <View style={notchStyle} />
    </Row>
  );
}

export function Ticket({ caption, title, headline, barcode, children }: Props) {
  const { isNarrow } = useBreakpoints();
  const { colors } = useTheme();
  return (
    <View style={[styles.ticket, { backgroundColor: colors.card }]}>
      <Column gap="lg" style={styles.details}>
        <Column gap="xs">
          <Text variant="caption" align="center">
            {preventDateBreaks(caption)}
          </Text>
          <Text variant="subtitle" align="center">
            {title}
          </Text>
          <Text variant="display" color="accentText" align="center">
            {headline}
          </Text>
        </Column>
        {children}
      </Column>
      {barcode && (
        <>
          <Perforation />
          <View style={styles.barcode}>
            <BarcodeView barcode={barcode} barHeight={isNarrow ? 104 : 150} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingVertical: spacing.sm,
    borderRadius: radius.dialog,
    overflow: 'hidden',
  },
  details: { padding: spacing.lg, paddingBottom: spacing.md },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radius.pill },
  barcode: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
