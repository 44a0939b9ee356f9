import {area, curveMonotoneX, line} from 'd3-shape';
import type {ChartScales, Domain} from './ChartFrame';

export interface Series {
  /** One value for each x value; null leaves a gap. */
  values: readonly (number | null)[];
  color: string;
  isFilled?: boolean;
  isDashed?: boolean;
  strokeWidth?: number;
}

/** The range of the values, widened where they are all equal or absent. */
export function getDomain(values: readonly (number | null)[]): Domain {
  const numbers = values.filter(value => value !== null);
  if (numbers.length === 0) {
    return [0, 1];
  }
  const min = numbers.reduce((a, b) => Math.min(a, b));
  const max = numbers.reduce((a, b) => Math.max(a, b));
  if (min === max) {
    return min === 0 ? [0, 1] : [min - 1, max + 1];
  }
  return [min, max];
}

export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  return values.reduce(
    (best, value, index) =>
      Math.abs(value - target) < Math.abs((values[best] ?? value) - target)
        ? index
        : best,
    0,
  );
}

/** The SVG paths of a series: its line, and the area between it and the bottom of the chart. */
export function buildPaths(
  xValues: readonly number[],
  values: Series['values'],
  {xScale, yScale}: ChartScales,
): {linePath: string; areaPath: string} {
  const points = xValues.map((x, index): [number, number] => [
    xScale(x),
    yScale(values[index] ?? 0),
  ]);
  const isDefined = (_: unknown, index: number): boolean =>
    typeof values[index] === 'number';
  const bottom = Math.max(...yScale.range());
  return {
    linePath: line().curve(curveMonotoneX).defined(isDefined)(points) ?? '',
    areaPath:
      area()
        .curve(curveMonotoneX)
        .defined(isDefined)
        .y0(bottom)
        .y1(([, y]) => y)(points) ?? '',
  };
}
