import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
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
const LEGEND = { y: 8, lineWidth: 20 };
const INSETS = { top: 32, bottom: 32 };

interface LevelProps {
  label: string;
  y: number;
  /** The right edge of the plot area. */
  right: number;
}

/** The label sits above or below the line, so that close prices do not overlap. */
function GridLine({
  label,
  y,
  right,
  isLabelAbove,
}: LevelProps & { isLabelAbove: boolean }) {
  const { colors } = useTheme();
  return (
    <>
      <Line x2={right} y1={y} y2={y} stroke={colors.hairline} />
      <SvgText
        {...LABEL}
        x={right + LABEL_GAP}
        y={isLabelAbove ? y : y + LABEL.fontSize - 2}
        fill={colors.secondaryText}
      >
        {label}
      </SvgText>
    </>
  );
}

/** Labeled in a legend, where the price line cannot cross the text. */
function OfferLine({ label, y, right }: LevelProps) {
  const { colors } = useTheme();
  const dashes = { stroke: colors.saving, strokeDasharray: '4 4' };
  return (
    <>
      <Line {...dashes} x2={right} y1={y} y2={y} />
      <Line {...dashes} x2={LEGEND.lineWidth} y1={LEGEND.y} y2={LEGEND.y} />
      <SvgText
        {...LABEL}
        x={LEGEND.lineWidth + LABEL_GAP}
        y={LABEL.fontSize}
        fill={colors.saving}
      >
        {label}
      </SvgText>
    </>
  );
}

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
  const highest = Math.max(...prices);
  const labelWidth = formatMills(highest, unit).length * LABEL_CHARACTER_WIDTH;
  const right = width - labelWidth - LABEL_GAP;
  const { dots, getY } = layOutPriceChart(points, offerMills, {
    left: DOT_RADIUS,
    right: right - DOT_RADIUS,
    top: INSETS.top,
    bottom: HEIGHT - INSETS.bottom,
  });
  const dates = points.map(point => formatDate(point.date, today));
  const dateLabel = {
    ...LABEL,
    y: HEIGHT - LABEL_GAP,
    fill: colors.secondaryText,
  };

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {uniq([Math.min(...prices), highest]).map(mills => (
        <GridLine
          key={mills}
          label={formatMills(mills, unit)}
          y={getY(mills)}
          right={right}
          isLabelAbove={mills === highest}
        />
      ))}
      {offerMills !== null && (
        <OfferLine
          label={`Offer ${formatMills(offerMills, unit)}`}
          y={getY(offerMills)}
          right={right}
        />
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
      <SvgText {...dateLabel}>{dates[0]}</SvgText>
      <SvgText {...dateLabel} x={right} textAnchor="end">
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
  const { width, onLayout } = useLayoutWidth();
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
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && <Plot {...chart} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
