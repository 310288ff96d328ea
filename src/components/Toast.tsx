import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { dismissToast, useToastStore } from '../hooks/toastStore';
import { useTheme } from '../hooks/useTheme';
import { floatingShadow, radius, spacing } from '../libs/theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Every Screen mounts one; only the focused screen's is visible. */
export function Toast() {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const toast = useToastStore(state => (isFocused ? state.toast : null));

  if (!toast) {
    return null;
  }
  const { message, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      role="status"
      style={[styles.toast, { backgroundColor: colors.ink }]}
    >
      <Text color="background" onPress={dismissToast} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="inverseAccentText" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});
