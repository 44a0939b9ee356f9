import type {ReactElement} from 'react';
import {G, Line, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';
import {type AxisProps, ChartFrame} from './ChartFrame';
import {getDomain} from './series';

const MAX_LABEL_COUNT = 4;
const MAX_BAR_WIDTH = 28;
const UNSELECTED_OPACITY = 0.5;

export interface Bar {
  value: number;
  color: string;
  /** Drawn as a mark across the bar. */
  target?: number;
}

interface BarChartProps extends AxisProps {
  /** The x value of a bar is its index. */
  bars: readonly Bar[];
  cursorIndex: number | null;
  onCursorChange: (index: number) => void;
}

export function BarChart({
  bars,
  cursorIndex,
  onCursorChange,
  xTicks,
  ...axisProps
}: BarChartProps): ReactElement {
  const {colors} = useTheme();
  const labelStep = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const indexes = bars.map((_, index) => index);
  return (
    <ChartFrame
      {...axisProps}
      xTicks={
        xTicks ??
        indexes.filter(index => (bars.length - 1 - index) % labelStep === 0)
      }
      xDomain={[-0.5, bars.length - 0.5]}
      yDomain={getDomain([
        0,
        ...bars.flatMap(bar => [bar.value, bar.target ?? null]),
      ])}
      cursorStops={indexes}
      cursorIndex={cursorIndex}
      describeCursor={index =>
        `${axisProps.formatX(index)}: ${axisProps.formatY(bars[index]!.value)}`
      }
      onTouchX={x =>
        onCursorChange(Math.max(0, Math.min(bars.length - 1, Math.round(x))))
      }>
      {({xScale, yScale}) => {
        const width = Math.min(
          MAX_BAR_WIDTH,
          0.7 * (xScale(0.5) - xScale(-0.5)),
        );
        return bars.map(({value, color, target}, index) => {
          const left = xScale(index) - width / 2;
          return (
            <G
              key={index}
              opacity={
                cursorIndex === null || cursorIndex === index
                  ? 1
                  : UNSELECTED_OPACITY
              }>
              <Rect
                x={left}
                y={yScale(Math.max(0, value))}
                width={width}
                height={Math.abs(yScale(0) - yScale(value))}
                rx={Math.min(5, width / 2)}
                fill={color}
              />
              {target !== undefined && (
                <Line
                  x1={left - 1}
                  x2={left + width + 1}
                  y1={yScale(target)}
                  y2={yScale(target)}
                  stroke={colors.text}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              )}
            </G>
          );
        });
      }}
    </ChartFrame>
  );
}
