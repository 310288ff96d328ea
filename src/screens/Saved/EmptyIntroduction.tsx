import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../libs/theme/layout';

/** Smaller than EmptyState, so that the suggestions below it are in view. */
export function EmptyIntroduction({ action }: { action: ButtonAction }) {
  return (
    <Column gap="lg" align="center" style={styles.introduction}>
      <IconCircle size={88}>
        <Icon name="heart-outline" size={40} color="accent" />
      </IconCircle>
      <Column gap="sm">
        <Text role="heading" variant="title" align="center">
          Nothing saved yet
        </Text>
        <Text color="secondaryText" align="center">
          Tap the heart on any product to get an alert when it goes on offer.
        </Text>
      </Column>
      <Button icon="add" {...action} />
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg, paddingBottom: spacing.xl },
});
