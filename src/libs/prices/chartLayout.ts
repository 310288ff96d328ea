import type { PricePoint } from '../../types/item';
import { countDaysBetween } from '../dates';

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps the range of `values` onto `start`–`end`; equal values map to the middle. */
function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number) =>
    start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}

/** Places `points` on a time axis, and on a price axis that includes `offerMills`. */
export function layOutPriceChart(
  points: PricePoint[],
  offerMills: number | null,
  { left, right, top, bottom }: PlotArea,
) {
  const getDay = ({ date }: PricePoint) =>
    countDaysBetween(points[0]?.date ?? date, date);
  const prices = points.map(point => point.mills);
  const getX = createScale(points.map(getDay), left, right);
  const getY = createScale(prices.concat(offerMills ?? []), bottom, top);
  return {
    dots: points.map(point => ({
      x: getX(getDay(point)),
      y: getY(point.mills),
    })),
    getY,
  };
}
