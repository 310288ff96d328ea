import { range } from 'es-toolkit';
import type { Cents } from '../../types/primitives';

const MAX_INTERVAL_COUNT = 4;
const MIN_STEP: Cents = 100;

interface Axis {
  min: Cents;
  max: Cents;
  ticks: Cents[];
}

/** Round whole-dollar ticks that include zero and every value. */
export function createAxis(values: readonly Cents[]): Axis {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(0, ...values);
  const minStep = Math.max(MIN_STEP, (highest - lowest) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(value => value * magnitude >= minStep) ?? 10;
  const step = factor * magnitude;

  const min = Math.floor(lowest / step) * step;
  const max = Math.max(min + step, Math.ceil(highest / step) * step);
  return { min, max, ticks: range(min, max + step, step) };
}
