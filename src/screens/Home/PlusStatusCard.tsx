import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useToday } from '../../hooks/useToday';
import { describeEntitlement } from '../../libs/entitlementText';

export function PlusStatusCard() {
  const navigation = useAppNavigation();
  const entitlement = useEntitlement();
  const { title, message } = describeEntitlement(entitlement, useToday());

  if (entitlement.status === 'active') {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Paywall')}>
      <Row gap="md">
        <Badge label="PLUS" />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
