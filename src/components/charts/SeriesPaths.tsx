import {memo, type ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import type {ChartScales, Domain} from './ChartFrame';
import {buildPaths, type Series} from './series';

const FILL_OPACITY = 0.16;

export interface SeriesProps {
  /** Ascending. */
  xValues: readonly number[];
  series: readonly Series[];
  /** A shaded horizontal range, such as the rider's normal range. */
  band?: {range: Domain; color: string};
}

type Props = SeriesProps & ChartScales;

function DrawnSeries({xValues, series, band, ...scales}: Props): ReactElement {
  const {xScale, yScale} = scales;
  const [left = 0, right = 0] = xScale.range();
  return (
    <G>
      {band && (
        <Rect
          x={left}
          width={Math.max(0, right - left)}
          y={yScale(band.range[1])}
          height={yScale(band.range[0]) - yScale(band.range[1])}
          rx={4}
          fill={band.color}
          opacity={FILL_OPACITY}
        />
      )}
      {series.map(
        ({values, color, isFilled, isDashed, strokeWidth = 2}, index) => {
          const {linePath, areaPath} = buildPaths(xValues, values, scales);
          return (
            <G key={index}>
              {isFilled && (
                <Path d={areaPath} fill={color} opacity={FILL_OPACITY} />
              )}
              <Path
                d={linePath}
                fill="none"
                stroke={color}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeDasharray={isDashed ? [4, 5] : undefined}
              />
            </G>
          );
        },
      )}
    </G>
  );
}

function getScaleKey({xScale, yScale}: ChartScales): string {
  return [
    xScale.domain(),
    xScale.range(),
    yScale.domain(),
    yScale.range(),
  ].join();
}

/** Memoized, so that moving a cursor does not rebuild the paths of unchanged series. */
export const SeriesPaths = memo(
  DrawnSeries,
  (previous, next) =>
    previous.xValues === next.xValues &&
    previous.series === next.series &&
    previous.band === next.band &&
    getScaleKey(previous) === getScaleKey(next),
);
