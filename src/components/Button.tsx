import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../libs/theme/colors';
import { radius, sizes, spacing } from '../libs/theme/layout';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outlined' | 'link';

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface Props extends ButtonAction {
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const contentColors: Record<Variant, ColorName> = {
  filled: 'background',
  outlined: 'ink',
  link: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = variant === 'link',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const color = contentColors[variant];
  const variantStyles = {
    filled: { backgroundColor: colors.ink },
    outlined: [styles.outlined, { borderColor: colors.ink }],
    link: styles.link,
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        variantStyles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  outlined: { borderWidth: 1 },
  link: { paddingHorizontal: 0 },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1 },
});
