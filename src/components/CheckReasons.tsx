import { formatCheckReason } from '../libs/adjustments/adjustmentText';
import type { AdjustmentCandidate } from '../types/adjustment';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Why an adjustment needs checking. Renders nothing for a `possible` one. */
export function CheckReasons({
  candidate,
}: {
  candidate: AdjustmentCandidate;
}) {
  return candidate.checkReasons.map(reason => (
    <Row key={reason} gap="sm" align="flex-start">
      <Icon name="help-circle-outline" size={18} color="accentText" />
      <Column fill>
        <Text variant="caption" color="ink">
          {formatCheckReason(reason, candidate)}
        </Text>
      </Column>
    </Row>
  ));
}
