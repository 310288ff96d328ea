import type { Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, sizes, spacing } from '../libs/theme/layout';
import { textStyles } from '../libs/theme/typography';

interface Props extends TextInputProps {
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ style, ...inputProps }: Props) {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      {...inputProps}
      style={[
        styles.input,
        { color: colors.ink, backgroundColor: colors.card },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS draws single-line input text off-center with one.
  input: {
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
