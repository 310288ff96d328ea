import type { ReactNode } from 'react';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../libs/theme/colors';
import { Column } from './Stack';

interface Props {
  size: number;
  color?: ColorName;
  children: ReactNode;
}

export function IconCircle({ size, color = 'accentWash', children }: Props) {
  const { colors } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[color],
  };
  return (
    <Column align="center" justify="center" style={circleStyle}>
      {children}
    </Column>
  );
}
