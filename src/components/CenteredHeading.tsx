import { Column } from './Stack';
import { Text } from './Text';

export interface HeadingText {
  title: string;
  message: string;
}

export function CenteredHeading({ title, message }: HeadingText) {
  return (
    <Column gap="sm">
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </Column>
  );
}
