import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../libs/theme/layout';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: Props) {
  return (
    <Column gap="lg" align="center" style={styles.introduction}>
      <IconCircle size={96}>
        <Icon name={icon} size={42} color="accent" />
      </IconCircle>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.md },
});
