import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../libs/theme/layout';
import { IconHeading, type IconHeadingProps } from './IconHeading';
import { ScrollContent } from './ScrollContent';
import { Column } from './Stack';

interface Props extends IconHeadingProps {
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the screen's body and scrolls by itself. */
export function EmptyState({ children, ...headingProps }: Props) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <IconHeading {...headingProps} />
      {children ? (
        <Column gap="md" style={styles.actions}>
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
    padding: spacing.xl,
  },
  actions: { width: '100%', maxWidth: sizes.maxMessageWidth },
});
