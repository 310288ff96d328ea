import { StyleSheet, View } from 'react-native';
import { AlertToggle } from '../../components/AlertToggle';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DealText } from '../../components/DealText';
import { IconButton } from '../../components/IconButton';
import { ProductRow } from '../../components/ProductRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';
import { formatMoney } from '../../libs/money';
import { formatOfferEnd } from '../../libs/offers/offerText';
import { isOfferValid } from '../../libs/offers/terms';
import { formatRestrictions } from '../../libs/saved/restrictionText';
import { joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { Offer } from '../../types/offer';
import type { LocalDate } from '../../types/primitives';
import type { SavedEntry } from '../../types/saved';

function formatDetails(
  { itemNumber, lastPaid, lastAlertAt, offer }: SavedEntry,
  today: LocalDate,
): string[] {
  return [
    joinDetails(
      `#${itemNumber}`,
      lastPaid !== null && `last paid ${formatMoney(lastPaid)}`,
    ),
    joinDetails(
      lastAlertAt !== null &&
        `Alerted ${formatDate(toLocalDate(lastAlertAt), today)}`,
      offer && formatRestrictions(offer),
    ),
  ].filter(Boolean);
}

function OfferSummary({ offer, today }: { offer: Offer; today: LocalDate }) {
  const caption = isOfferValid(offer, today)
    ? formatOfferEnd(offer, today)
    : `from ${formatDate(offer.validFrom, today)}`;
  return <DealText offer={offer} caption={caption} />;
}

export function SavedCard({ entry }: { entry: SavedEntry }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, displayName, barcode, offer } = entry;
  const barcodeLabel = barcode ? 'Show barcode' : 'Add barcode';

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill>
          <ProductRow
            category={entry.category}
            title={displayName}
            details={formatDetails(entry, today)}
            trailing={offer && <OfferSummary offer={offer} today={today} />}
            onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
          />
        </Column>
        <View style={styles.editButton}>
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            color="secondaryText"
            label={`Edit ${displayName}`}
            onPress={() => navigation.navigate('EditProduct', { itemNumber })}
          />
        </View>
      </Row>
      <Row wrap justify="space-between" style={styles.actions}>
        <Button
          variant="link"
          icon={barcode ? 'barcode-outline' : 'add'}
          label={barcodeLabel}
          accessibilityLabel={`${barcodeLabel} for ${displayName}`}
          onPress={() =>
            navigation.navigate(barcode ? 'Barcode' : 'AddBarcode', {
              itemNumber,
            })
          }
        />
        <Row gap="sm">
          <Text aria-hidden variant="caption">
            Deal alerts
          </Text>
          {/* The key resets the switch when the list recycles this card. */}
          <AlertToggle key={itemNumber} entry={entry} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    marginBottom: spacing.md,
  },
  editButton: {
    marginTop: spacing.md,
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
  },
  actions: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
