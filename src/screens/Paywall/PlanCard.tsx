import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FeatureList } from '../../components/FeatureList';
import { Spinner } from '../../components/Spinner';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { formatPlanPeriod } from '../../libs/entitlementText';
import { spacing } from '../../libs/theme/layout';
import type { Plan } from '../../types/device/billing';

const PLUS_FEATURES = [
  'The full offer catalog',
  'Every offer that matches what you buy',
  'Price adjustment details and deadlines',
  'Repeat buys with price history',
  'Saved products and deal alerts',
];

interface Props {
  plan: Plan | undefined;
  isLoading: boolean;
}

export function PlanCard({ plan, isLoading }: Props) {
  const { colors } = useTheme();
  return (
    <Card color="background" style={[styles.card, { borderColor: colors.ink }]}>
      <Column justify="center" style={styles.price}>
        {plan ? (
          <>
            <Text variant="subtitle">{plan.title}</Text>
            <Row wrap gap="sm" align="baseline">
              <Text variant="display">{plan.displayPrice}</Text>
              <Text color="secondaryText">per {formatPlanPeriod(plan)}</Text>
            </Row>
          </>
        ) : (
          <Row gap="md">
            {isLoading && <Spinner />}
            <Column fill>
              <Text color="secondaryText">
                {isLoading
                  ? 'Getting the price from the store…'
                  : 'Price unavailable'}
              </Text>
            </Column>
          </Row>
        )}
      </Column>
      <Divider />
      <FeatureList features={PLUS_FEATURES} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, gap: spacing.lg, paddingTop: spacing.lg },
  price: { minHeight: 64 },
});
