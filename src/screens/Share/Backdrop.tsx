import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {dataColors, useTheme} from '../../theme';
import type {Size} from './routePath';

/** Fractions of the width. */
const RING_RADII = [0.2, 0.33, 0.46, 0.59, 0.72, 0.85];

/** The gradient and rings behind a card or a flyover's poster. */
export function Backdrop({width, height}: Size): ReactElement {
  const {colors, isDark} = useTheme();
  const [gradientId, glowId] = [useId(), useId()];
  const center = {cx: width / 2, cy: height * 0.44};
  const [topColor, bottomColor] = isDark
    ? [colors.gradientStart, colors.header]
    : [colors.surface, colors.primaryMuted];
  const glowColor = isDark ? colors.gradientEnd : dataColors.cyan;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.3} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
        <RadialGradient id={glowId}>
          <Stop
            offset={0}
            stopColor={glowColor}
            stopOpacity={isDark ? 0.9 : 0.22}
          />
          <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <Circle {...center} r={width * 0.7} fill={`url(#${glowId})`} />
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          {...center}
          r={radius * width}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.14 * (1 - radius)}
        />
      ))}
    </Svg>
  );
}
