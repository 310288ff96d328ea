import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckReasons } from '../../components/CheckReasons';
import { Figure } from '../../components/Figure';
import { ProductRow } from '../../components/ProductRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUnmarkCandidate } from '../../hooks/useAdjustments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import {
  formatDaysLeft,
  formatDeadline,
  formatDifference,
  formatNow,
} from '../../libs/adjustments/adjustmentText';
import { formatShortDate } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { formatLimit, formatRegion } from '../../libs/offers/offerText';
import { joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import { preventDateBreaks } from '../../libs/theme/lineBreaks';
import { formatWarehouseName } from '../../libs/warehouse';
import type { AdjustmentCandidate } from '../../types/adjustment';

interface Props {
  candidate: AdjustmentCandidate;
}

function UnmarkedDetails({ candidate }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, offer, paid, daysLeft, standing } = candidate;
  const difference = formatDifference(candidate);

  return (
    <Column gap="md">
      <Row wrap gap="sm">
        <Figure label="Paid" value={formatMoney(paid)} />
        <Figure label="Now" value={formatNow(candidate)} />
        {difference ? (
          <Figure
            label="Difference"
            value={difference}
            color={standing === 'possible' ? 'saving' : 'ink'}
          />
        ) : null}
      </Row>
      <CheckReasons candidate={candidate} />
      <Row wrap gap="sm">
        <Column gap="xs" align="flex-start" style={styles.deadline}>
          <Badge label={formatDaysLeft(daysLeft)} />
          <Text variant="caption">
            {preventDateBreaks(
              joinDetails(formatDeadline(candidate, today), formatLimit(offer)),
            )}
          </Text>
        </Column>
        <Button
          isCompact
          variant="outlined"
          label="Show at counter"
          accessibilityLabel={`Show at counter: ${offer.name}`}
          onPress={() =>
            navigation.navigate('CounterTicket', { candidateId: id })
          }
        />
      </Row>
    </Column>
  );
}

function MarkedDetails({ candidate }: Props) {
  const { mutate: unmarkCandidate } = useUnmarkCandidate();
  const { key, offer, markStatus } = candidate;
  return (
    <Row gap="sm" style={styles.mark}>
      {markStatus === 'received' ? (
        <Badge tone="saving" label="Received" />
      ) : (
        <Badge tone="neutral" label="Dismissed" />
      )}
      <Column fill>
        <Text variant="caption">
          {joinDetails(formatDifference(candidate), formatRegion(offer))}
        </Text>
      </Column>
      <Button
        variant="link"
        label="Undo"
        accessibilityLabel={`Undo: ${offer.name}`}
        onPress={() => unmarkCandidate(key)}
      />
    </Row>
  );
}

export function AdjustmentCard({ candidate }: Props) {
  const navigation = useAppNavigation();
  const { itemNumber, category, offer, receipt, markStatus } = candidate;
  const Details = markStatus === null ? UnmarkedDetails : MarkedDetails;
  return (
    <Card style={styles.card}>
      <ProductRow
        category={category}
        title={offer.name}
        details={[
          joinDetails(
            `#${itemNumber}`,
            formatWarehouseName(receipt),
            formatShortDate(receipt.purchaseDate),
          ),
        ]}
        onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
      />
      <Details candidate={candidate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // ProductRow has its own vertical padding.
  card: { gap: 0, paddingTop: 0 },
  deadline: { flexGrow: 1, flexBasis: 88 },
  mark: { marginVertical: -spacing.sm },
});
