import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../libs/theme/colors';

interface Props {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size, color = 'accent' }: Props) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" size={size} color={colors[color]} />
  );
}
