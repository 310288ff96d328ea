import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../libs/theme/layout';
import { CenteredHeading, type HeadingText } from './CenteredHeading';
import { Column } from './Stack';

interface Props extends HeadingText {
  /** Called for Android's back button. */
  onDismiss(): void;
  /** Buttons, the main one first. */
  children: ReactNode;
}

/** A modal question, visible for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, children }: Props) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.backdrop }}
        contentContainerStyle={styles.backdrop}
      >
        <Column
          gap="xl"
          style={[styles.dialog, { backgroundColor: colors.elevated }]}
        >
          <CenteredHeading title={title} message={message} />
          <Column gap="sm">{children}</Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radius.dialog,
  },
});
