import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.hairline }]} />;
}

/** Drawn with SVG because iOS cannot dash a border on one side only. */
export function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={1}>
      <Line
        x1={0}
        x2="100%"
        y1={0.5}
        y2={0.5}
        stroke={colors.outline}
        strokeOpacity={0.6}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  line: { height: 1 },
});
