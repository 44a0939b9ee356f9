import {type ScaleLinear, scaleLinear} from 'd3-scale';
import {type ReactElement, type ReactNode, useState} from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  View,
} from 'react-native';
import Svg, {G, Line, Text as SvgText} from 'react-native-svg';
import {fonts, useTheme} from '../../theme';

const MARGIN = {top: 8, right: 6, bottom: 22};
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 6.8;
const MAX_CURSOR_STEP_COUNT = 50;
const CURSOR_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export type Domain = [min: number, max: number];

export interface ChartScales {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

export interface AxisProps {
  accessibilityLabel: string;
  height?: number;
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** Defaults to round values. */
  xTicks?: number[];
  /** Defaults to round values. */
  yTicks?: number[];
}

interface ChartFrameProps extends AxisProps {
  xDomain: Domain;
  yDomain: Domain;
  /** Called with the x value under a touch or drag. */
  onTouchX: (x: number) => void;
  /** The x values, ascending, that a screen reader moves the cursor between. */
  cursorStops: readonly number[];
  /** The index in `cursorStops`. */
  cursorIndex: number | null;
  /** What a screen reader says for the cursor at `index`. */
  describeCursor: (index: number) => string;
  children: (scales: ChartScales) => ReactNode;
}

/** In a narrow domain, `format` would round neighbouring fractional ticks to the same label. */
function selectDistinctTicks(
  ticks: number[],
  format: (value: number) => string,
): number[] {
  const hasDistinctLabels =
    new Set(ticks.map(tick => format(tick))).size === ticks.length;
  return hasDistinctLabels ? ticks : ticks.filter(Number.isInteger);
}

/** The measured drawing area, grid, axis labels and touch handling that every chart shares. */
export function ChartFrame({
  accessibilityLabel,
  height = 160,
  formatX,
  formatY,
  xTicks,
  yTicks,
  xDomain,
  yDomain,
  onTouchX,
  cursorStops,
  cursorIndex,
  describeCursor,
  children,
}: ChartFrameProps): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const yScale = scaleLinear(yDomain, [
    height - MARGIN.bottom,
    MARGIN.top,
  ]).nice(3);
  const yValues = yTicks ?? selectDistinctTicks(yScale.ticks(3), formatY);
  const left =
    Math.max(3, ...yValues.map(y => formatY(y).length)) *
      LABEL_CHARACTER_WIDTH +
    8;
  const xScale = scaleLinear(xDomain, [left, width - MARGIN.right]).clamp(true);
  const labelStyle = {
    fill: colors.textMuted,
    fontFamily: fonts.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  function getLabelX(x: number): number {
    const halfWidth = (formatX(x).length * LABEL_CHARACTER_WIDTH) / 2;
    return Math.min(xScale(x), width - halfWidth);
  }

  function handleTouch(event: GestureResponderEvent): void {
    onTouchX(xScale.invert(event.nativeEvent.locationX));
  }

  function moveCursor({nativeEvent}: AccessibilityActionEvent): void {
    const isForward = nativeEvent.actionName === 'increment';
    const step = Math.ceil(cursorStops.length / MAX_CURSOR_STEP_COUNT);
    const lastIndex = cursorStops.length - 1;
    const firstIndex = isForward ? 0 : lastIndex;
    const index =
      cursorIndex === null
        ? firstIndex
        : cursorIndex + (isForward ? step : -step);
    const x = cursorStops[Math.max(0, Math.min(lastIndex, index))];
    if (x !== undefined) {
      onTouchX(x);
    }
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={accessibilityLabel}
      aria-valuetext={
        cursorIndex === null || cursorIndex >= cursorStops.length
          ? 'Nothing selected'
          : describeCursor(cursorIndex)
      }
      accessibilityActions={CURSOR_ACTIONS}
      onAccessibilityAction={moveCursor}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}>
      {width > 0 && (
        <Svg width={width} height={height} pointerEvents="none">
          {yValues.map(y => (
            <G key={y}>
              <Line
                x1={left}
                x2={width}
                y1={yScale(y)}
                y2={yScale(y)}
                stroke={colors.border}
              />
              <SvgText
                {...labelStyle}
                x={left - 8}
                y={yScale(y) + 4}
                textAnchor="end">
                {formatY(y)}
              </SvgText>
            </G>
          ))}
          {(xTicks ?? xScale.ticks(4)).map(x => (
            <SvgText
              key={x}
              {...labelStyle}
              x={getLabelX(x)}
              y={height - 4}
              textAnchor="middle">
              {formatX(x)}
            </SvgText>
          ))}
          {children({xScale, yScale})}
        </Svg>
      )}
    </View>
  );
}
