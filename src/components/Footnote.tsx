import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A disclaimer or notice below a list. */
export function Footnote({ children }: { children: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-circle-outline" size={18} color="secondaryText" />
      <Column fill>
        <Text variant="caption">{children}</Text>
      </Column>
    </Row>
  );
}
