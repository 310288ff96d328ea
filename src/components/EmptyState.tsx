import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme/layout';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ScrollContent } from './ScrollContent';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the screen's body and scrolls by itself. */
export function EmptyState({ icon, title, message, isError, children }: Props) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <IconCircle size={112} color={isError ? 'errorWash' : 'accentWash'}>
        <Icon name={icon} size={48} color={isError ? 'error' : 'accent'} />
      </IconCircle>
      <Column gap="sm" style={styles.block}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap="md" style={styles.block}>
          {children}
        </Column>
      ) : null}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  block: { width: '100%', maxWidth: 340 },
});
