import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { sizes } from '../libs/theme/layout';
import { Column } from './Stack';
import { Text } from './Text';
import { TextInput } from './TextInput';

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the input while it has no error. */
  hint?: string;
}

/** A labeled react-hook-form text input with its validation error below it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: Props<Values, Output>) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const borderColor = error ? colors.error : colors.hairline;
  return (
    <Column gap="xs">
      <Text variant="captionStrong">{label}</Text>
      <TextInput
        aria-label={label}
        {...inputProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[styles.input, { borderColor }, style]}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.button, borderWidth: 1 },
});
