import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { DatedDealText } from '../../components/DatedDealText';
import { Icon } from '../../components/Icon';
import { ProductRow } from '../../components/ProductRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PAGE_SIZE } from '../../hooks/useRowLimit';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { listRestrictions } from '../../libs/offers/offerText';
import { formatInterval } from '../../libs/prices/priceText';
import { formatCount, joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { RepeatBuy } from '../../types/item';
import type { LocalDate } from '../../types/primitives';
import { RepeatBuyHistory } from './RepeatBuyHistory';

function listDetails(repeatBuy: RepeatBuy, today: LocalDate): string[] {
  const { purchaseCount, lastPurchaseDate, cadence, offer } = repeatBuy;
  return compact([
    joinDetails(
      formatCount(purchaseCount, 'time'),
      `last ${formatDate(lastPurchaseDate, today)}`,
    ),
    cadence && `About every ${formatInterval(cadence.intervalDays)}`,
    offer && joinDetails(...listRestrictions(offer)),
  ]);
}

function Price({ offer, lastPaid }: RepeatBuy) {
  return offer ? (
    <DatedDealText offer={offer} />
  ) : (
    <>
      <Text isNumeric variant="bodyStrong">
        {formatMoney(lastPaid)}
      </Text>
      <Text variant="caption">last paid</Text>
    </>
  );
}

function DueStatus({ cadence, isDueAndOnOffer }: RepeatBuy) {
  const today = useToday();
  if (isDueAndOnOffer) {
    return (
      <Row gap="xs">
        <Icon name="pricetag" size={16} color="accentText" />
        <Text variant="captionStrong" color="accentText">
          Due and on offer
        </Text>
      </Row>
    );
  }
  switch (cadence?.status) {
    case 'due':
      return <Badge label="Due now" />;
    case 'upcoming':
      return (
        <Text variant="caption">
          Due around {formatDate(cadence.dueDate, today)}
        </Text>
      );
    case 'lapsed':
      return <Text variant="caption">Not bought lately</Text>;
    default:
      return null;
  }
}

interface Props {
  repeatBuy: RepeatBuy;
  /** The number of price history rows to show; zero hides the history. */
  historyLimit: number;
  onHistoryLimitChange(limit: number): void;
}

export function RepeatBuyCard({
  repeatBuy,
  historyLimit,
  onHistoryLimitChange,
}: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, name, category, isDueAndOnOffer } = repeatBuy;
  const isExpanded = historyLimit > 0;
  return (
    <Card color={isDueAndOnOffer ? 'accentWash' : 'card'} style={styles.card}>
      <ProductRow
        category={category}
        title={name}
        details={listDetails(repeatBuy, today)}
        trailing={<Price {...repeatBuy} />}
        onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
      />
      <Row wrap style={styles.footer}>
        <DueStatus {...repeatBuy} />
        <Touchable
          aria-label={`Price history: ${name}`}
          aria-expanded={isExpanded}
          onPress={() => onHistoryLimitChange(isExpanded ? 0 : PAGE_SIZE)}
          style={styles.toggle}
        >
          <Row gap="xs">
            <Text variant="captionStrong">Price history</Text>
            <Chevron direction={isExpanded ? 'up' : 'down'} />
          </Row>
        </Touchable>
      </Row>
      {isExpanded && (
        <RepeatBuyHistory
          repeatBuy={repeatBuy}
          rowLimit={historyLimit}
          onShowMore={() => onHistoryLimitChange(historyLimit + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // ProductRow and the touch targets have their own vertical padding.
  card: { gap: 0, paddingVertical: 0, marginBottom: spacing.md },
  footer: { marginTop: -spacing.sm },
  toggle: { marginLeft: 'auto' },
});
