import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { CategoryTile } from '../../components/CategoryTile';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { categoryLabels } from '../../libs/categories/labels';
import { isOfferValid } from '../../libs/offers/terms';
import { formatCount, joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { ItemDetail } from '../../types/item';
import { ItemStats } from './ItemStats';
import { OfferCard } from './OfferCard';
import { PriceChart } from './PriceChart';

function HistoryHeading({ item }: { item: ItemDetail }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { purchaseCount, offers, receipts, history } = item;

  if (receipts.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="receipt-outline"
        title="Not on your receipts yet"
        message="Receipts with this item will show up here once you import them."
      />
    );
  }
  if (history.isLocked) {
    return (
      <Column gap="xs">
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title="Price history is part of Plus"
          action={{
            label: 'Upgrade',
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
        <SectionHeader
          title={`On ${formatCount(receipts.length, 'receipt')}`}
        />
      </Column>
    );
  }
  const { series } = history.value;
  const current = offers.find(({ offer }) => isOfferValid(offer, today));
  return (
    <Column gap="xs">
      {purchaseCount > 0 && (
        <ItemStats purchaseCount={purchaseCount} history={history.value} />
      )}
      <SectionHeader title="Price history" />
      {series && (
        <PriceChart
          series={series}
          offerMills={current?.comparison?.mills ?? null}
        />
      )}
    </Column>
  );
}

interface Props {
  item: ItemDetail;
  title: string;
}

/** Everything above the history rows. */
export function ItemSummary({ item, title }: Props) {
  const { itemNumber, receiptName, category, offers } = item;
  return (
    <Column gap="md" style={styles.summary}>
      <Row gap="md">
        <CategoryTile category={category} />
        <Column fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption">
            {joinDetails(
              `#${itemNumber}`,
              receiptName !== title && receiptName,
              categoryLabels[category],
            )}
          </Text>
        </Column>
      </Row>
      {offers.map(itemOffer => (
        <OfferCard key={itemOffer.offer.id} {...itemOffer} />
      ))}
      <HistoryHeading item={item} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.lg },
});
