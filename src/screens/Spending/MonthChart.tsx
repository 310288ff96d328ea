import { maxBy } from 'es-toolkit';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Column, Row } from '../../components/Stack';
import { useTheme } from '../../hooks/useTheme';
import { formatMonth, formatShortMonth } from '../../libs/dateFormat';
import { formatMoney, formatWholeDollars } from '../../libs/money';
import { createAxis } from '../../libs/spending/axis';
import { fonts } from '../../libs/theme/typography';
import type { Cents, LocalMonth } from '../../types/primitives';
import type { MonthTotal } from '../../types/spending';

const PLOT_TOP = 10;
const PLOT_HEIGHT = 140;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 22;
const AXIS_CHARACTER_WIDTH = 7.5;
const BAR_WIDTH_RATIO = 0.72;
/** Keeps the bars of a short period from filling the whole plot. */
const MAX_BAR_WIDTH_PERCENT = 16;
/** Up to this many bars are wide enough for "Dec" in place of "D". */
const MAX_WIDE_BAR_COUNT = 8;

interface Props {
  months: MonthTotal[];
  onSelect(month: LocalMonth): void;
}

export function MonthChart({ months, onSelect }: Props) {
  const { colors } = useTheme();
  const axis = createAxis(months.map(({ total }) => total));
  const getY = (amount: Cents) =>
    PLOT_TOP + (PLOT_HEIGHT * (axis.max - amount)) / (axis.max - axis.min);
  const axisWidth =
    AXIS_CHARACTER_WIDTH *
    Math.max(...axis.ticks.map(tick => formatWholeDollars(tick).length));
  const columnPercent = 100 / months.length;
  const barPercent = Math.min(
    columnPercent * BAR_WIDTH_RATIO,
    MAX_BAR_WIDTH_PERCENT,
  );
  const labelLength = months.length <= MAX_WIDE_BAR_COUNT ? 3 : 1;
  const labelProps = {
    fill: colors.secondaryText,
    fontFamily: fonts.regular,
    fontSize: 11,
  };
  const highestMonth = maxBy(months, ({ total }) => total);

  function getBarColor(entry: MonthTotal) {
    if (entry.total < 0) {
      return colors.outline;
    }
    return entry === highestMonth ? colors.accent : colors.accentMuted;
  }

  return (
    <Row gap="sm">
      <Svg aria-hidden width={axisWidth} height={CHART_HEIGHT}>
        {axis.ticks.map(tick => (
          <SvgText
            key={tick}
            {...labelProps}
            x={axisWidth}
            y={getY(tick) + 4}
            textAnchor="end"
          >
            {formatWholeDollars(tick)}
          </SvgText>
        ))}
      </Svg>
      <Column fill>
        <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
          {axis.ticks.map(tick => (
            <Line
              key={tick}
              x1={0}
              x2="100%"
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={tick === 0 ? colors.outline : colors.hairline}
            />
          ))}
          {months.map((entry, index) => {
            const centerPercent = (index + 0.5) * columnPercent;
            return (
              <G key={entry.month}>
                <Rect
                  x={`${centerPercent - barPercent / 2}%`}
                  y={getY(Math.max(0, entry.total))}
                  width={`${barPercent}%`}
                  height={Math.abs(getY(entry.total) - getY(0))}
                  rx={4}
                  fill={getBarColor(entry)}
                />
                <SvgText
                  {...labelProps}
                  x={`${centerPercent}%`}
                  y={CHART_HEIGHT - 4}
                  textAnchor="middle"
                >
                  {formatShortMonth(entry.month).slice(0, labelLength)}
                </SvgText>
              </G>
            );
          })}
        </Svg>
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {months.map(({ month, total }) => (
            <Pressable
              key={month}
              role="button"
              aria-label={`${formatMonth(month)}: ${formatMoney(total)}`}
              onPress={() => onSelect(month)}
              style={({ pressed }) => [
                styles.column,
                pressed && { backgroundColor: colors.background },
              ]}
            />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, opacity: 0.45 },
});
