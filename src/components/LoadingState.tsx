import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Spinner } from './Spinner';

/** Local queries usually finish sooner, and a flash of spinner reads as slowness. */
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  return (
    <Animated.View
      entering={FadeIn.delay(SPINNER_DELAY_MS)}
      style={styles.container}
    >
      <Spinner size="large" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
