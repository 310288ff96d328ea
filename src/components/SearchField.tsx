import { StyleSheet, View, type TextInputProps } from 'react-native';
import { sizes, spacing } from '../libs/theme/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange, ...inputProps }: Props) {
  return (
    <Column justify="center">
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label="Search by name or item number"
        placeholder="Name or item number"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChange}
        style={[styles.input, value !== '' && styles.besideClearButton]}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={20} color="secondaryText" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="secondaryText"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 40 },
  besideClearButton: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
