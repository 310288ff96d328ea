import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { floatingShadow, radius, sizes, spacing } from '../libs/theme/layout';
import { BLURRED_ROWS_HEIGHT, BlurredRows } from './BlurredRows';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
}

/** The end of a list that continues with Plus. Place it inside the screen margins. */
export function LockedList({ title, message }: Props) {
  const navigation = useAppNavigation();
  return (
    <Animated.View entering={FadeIn} style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <BlurredRows />
      </View>
      <Card color="elevated" style={styles.card}>
        <Column gap="xs" align="center">
          <Icon name="lock-closed" color="accent" />
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <Text variant="caption" align="center">
            {message}
          </Text>
        </Column>
        <Button
          label="Upgrade"
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: BLURRED_ROWS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    padding: spacing.xxl,
  },
  card: {
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    paddingVertical: spacing.lg,
    borderRadius: radius.dialog,
    boxShadow: floatingShadow,
  },
});
