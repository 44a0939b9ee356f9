import {type ReactElement, useId, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type {LatLon} from '../../platform/map';
import {dataColors, lightColors, useTheme} from '../../theme';
import {fitLines, formatPath, type Size} from './routePath';

const MARGIN = 12;
const LINE_WIDTH = 3.5;
/** Faint copies below the line raise it off the card, like the flyover's curtain. */
const CURTAIN_OFFSETS = [3, 6, 9];
const GLOW_WIDTHS = [9, 17];

/** Fills the remaining space of its parent with the route. */
export function RouteDrawing({lines}: {lines: LatLon[][]}): ReactElement {
  const {colors, isDark} = useTheme();
  const gradientId = useId();
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const {path, start, finish} = useMemo(() => {
    const fittedLines = fitLines(lines, size, MARGIN);
    return {
      path: fittedLines.map(formatPath).join(''),
      start: fittedLines[0]?.[0],
      finish: fittedLines.at(-1)?.at(-1),
    };
  }, [lines, size]);
  const [topColor, bottomColor] = isDark
    ? [dataColors.yellow, dataColors.orange]
    : [colors.gradientStart, dataColors.blue];
  const marker = {r: 4.5, stroke: lightColors.surface, strokeWidth: 2};

  return (
    <View
      role="img"
      aria-label="Route"
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        setSize({width: layout.width, height: layout.height})
      }>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={size.height}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <G
          fill="none"
          stroke={bottomColor}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round">
          {GLOW_WIDTHS.map(width => (
            <Path
              key={width}
              d={path}
              strokeWidth={width}
              strokeOpacity={0.07}
            />
          ))}
          {CURTAIN_OFFSETS.map(offset => (
            <Path
              key={offset}
              d={path}
              transform={`translate(0 ${offset})`}
              strokeOpacity={0.36 - offset * 0.033}
            />
          ))}
          <Path d={path} stroke={`url(#${gradientId})`} />
        </G>
        {start && (
          <Circle
            {...marker}
            cx={start.x}
            cy={start.y}
            fill={dataColors.green}
          />
        )}
        {finish && (
          <Circle
            {...marker}
            cx={finish.x}
            cy={finish.y}
            fill={dataColors.orange}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
