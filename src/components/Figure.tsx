import { StyleSheet } from 'react-native';
import type { ColorName } from '../libs/theme/colors';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
  align?: 'center';
}

/** A value below its label. Figures in a wrapping Row share its width. */
export function Figure({ label, value, color, align }: Props) {
  return (
    <Column accessible align={align} style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text isNumeric variant="subtitle" color={color}>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%' },
});
