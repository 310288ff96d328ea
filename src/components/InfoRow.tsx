import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** One point of an explanation: an accent icon, a title and a sentence. */
export function InfoRow({ icon, title, message }: Props) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color="accent" />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </Column>
    </Row>
  );
}
