import { uniq } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../libs/dateFormat';
import { layOutPriceChart } from '../../libs/prices/chartLayout';
import { describePriceChart, formatMills } from '../../libs/prices/priceText';
import { fonts } from '../../libs/theme/typography';
import type { PricePoint, PriceSeries } from '../../types/item';

/** More dots than this overlap on a narrow phone. */
const MAX_POINT_COUNT = 24;
const HEIGHT = 160;
const DOT_RADIUS = 4;
const LABEL = { fontFamily: fonts.regular, fontSize: 12 };
const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 6;
const INSETS = { top: 20, bottom: 44 };

interface PlotProps {
  points: PricePoint[];
  unit: PriceSeries['unit'];
  offerMills: number | null;
  width: number;
}

function Plot({ points, unit, offerMills, width }: PlotProps) {
  const { colors } = useTheme();
  const today = useToday();
  const prices = points.map(point => point.mills);
  const lowest = Math.min(...prices);
  const highest = Math.max(...prices);
  const axisWidth =
    formatMills(highest, unit).length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const right = width - axisWidth;
  const { dots, getY } = layOutPriceChart(points, offerMills, {
    left: DOT_RADIUS,
    right: right - DOT_RADIUS,
    top: INSETS.top,
    bottom: HEIGHT - INSETS.bottom,
  });
  const dates = points.map(point => formatDate(point.date, today));
  const axisLabel = { ...LABEL, fill: colors.secondaryText };

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {uniq([lowest, highest]).map(mills => (
        <Fragment key={mills}>
          <Line
            x2={right}
            y1={getY(mills)}
            y2={getY(mills)}
            stroke={colors.hairline}
          />
          <SvgText
            {...axisLabel}
            x={width}
            // Above and below their lines, so that close prices do not overlap.
            y={getY(mills) + (mills === highest ? 0 : LABEL.fontSize - 1)}
            textAnchor="end"
          >
            {formatMills(mills, unit)}
          </SvgText>
        </Fragment>
      ))}
      {offerMills !== null && (
        <>
          <Line
            x2={right}
            y1={getY(offerMills)}
            y2={getY(offerMills)}
            stroke={colors.saving}
            strokeDasharray="4 4"
          />
          <SvgText
            {...LABEL}
            y={getY(offerMills) + LABEL.fontSize + LABEL_GAP}
            fill={colors.saving}
          >
            {`Offer ${formatMills(offerMills, unit)}`}
          </SvgText>
        </>
      )}
      <Polyline
        points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={colors.accent} />
      ))}
      <SvgText {...axisLabel} y={HEIGHT - LABEL_GAP}>
        {dates[0]}
      </SvgText>
      <SvgText {...axisLabel} x={right} y={HEIGHT - LABEL_GAP} textAnchor="end">
        {dates[dates.length - 1]}
      </SvgText>
    </Svg>
  );
}

interface Props {
  series: PriceSeries;
  /** The current offer's price in the unit of `series`. */
  offerMills: number | null;
}

/** The most recent prices paid. Renders nothing for a single price. */
export function PriceChart({ series, offerMills }: Props) {
  const [width, setWidth] = useState(0);
  const points = series.points.slice(-MAX_POINT_COUNT);
  const chart = { points, unit: series.unit, offerMills };
  if (points.length < 2) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={describePriceChart(points, series.unit, offerMills)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Plot {...chart} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
