import {type ReactElement, useMemo} from 'react';
import {Circle, G, Line} from 'react-native-svg';
import {useTheme} from '../../theme';
import {type AxisProps, ChartFrame, type Domain} from './ChartFrame';
import {findNearestIndex, getDomain} from './series';
import {SeriesPaths, type SeriesProps} from './SeriesPaths';

interface LineChartProps extends AxisProps, SeriesProps {
  /** Defaults to the range of the series and the band. */
  yDomain?: Domain;
  /** The parent shows the values at this index, so several charts can share one cursor. */
  cursorIndex: number | null;
  onCursorChange: (index: number) => void;
}

export function LineChart({
  xValues,
  series,
  band,
  yDomain,
  cursorIndex,
  onCursorChange,
  ...axisProps
}: LineChartProps): ReactElement {
  const {colors} = useTheme();
  const xDomain = useMemo(() => getDomain(xValues), [xValues]);
  const valueDomain = useMemo(
    () =>
      getDomain([
        ...series.flatMap(({values}) => values),
        ...(band?.range ?? []),
      ]),
    [series, band],
  );
  const cursorX = xValues[cursorIndex ?? -1];

  function describeCursor(index: number): string {
    const valueTexts = series
      .map(({values}) => values[index])
      .filter(value => typeof value === 'number')
      .map(value => axisProps.formatY(value));
    return `${axisProps.formatX(xValues[index]!)}: ${valueTexts.join(', ') || 'no value'}`;
  }

  return (
    <ChartFrame
      {...axisProps}
      xDomain={xDomain}
      yDomain={yDomain ?? valueDomain}
      cursorStops={xValues}
      cursorIndex={cursorIndex}
      describeCursor={describeCursor}
      onTouchX={x => onCursorChange(findNearestIndex(xValues, x))}>
      {({xScale, yScale}) => (
        <>
          <SeriesPaths
            xValues={xValues}
            series={series}
            band={band}
            xScale={xScale}
            yScale={yScale}
          />
          {cursorX !== undefined && (
            <G>
              <Line
                x1={xScale(cursorX)}
                x2={xScale(cursorX)}
                y1={0}
                y2={Math.max(...yScale.range())}
                stroke={colors.textMuted}
              />
              {series.map(({values, color}, index) => {
                const value = values[cursorIndex ?? -1];
                return (
                  typeof value === 'number' && (
                    <Circle
                      key={index}
                      cx={xScale(cursorX)}
                      cy={yScale(value)}
                      r={5}
                      fill={color}
                      stroke={colors.surface}
                      strokeWidth={2}
                    />
                  )
                );
              })}
            </G>
          )}
        </>
      )}
    </ChartFrame>
  );
}
