import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { logoPaths } from '../libs/theme/logo';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={logoPaths.receipt} fill={colors.accent} />
      <Path
        d={logoPaths.arrow}
        fill="none"
        stroke={colors.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
