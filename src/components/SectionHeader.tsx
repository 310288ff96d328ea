import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../libs/theme/layout';
import { Button, type ButtonAction } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  caption?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, caption, action }: Props) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, paddingVertical: spacing.sm },
});
