import {type ReactElement, useId} from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {darkColors, dataColors, lightColors, useTheme} from '../../theme';

const OUTER_BAND = 'M14 42 A36 17 0 0 0 86 42 V58 A36 17 0 0 1 14 58 Z';

/** A metal ring seen from above, with its sensor lights inside. */
export function RingIllustration({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={lightColors.textMuted} />
          <Stop offset="0.3" stopColor={lightColors.surfaceMuted} />
          <Stop offset="0.6" stopColor={darkColors.textMuted} />
          <Stop offset="1" stopColor={darkColors.border} />
        </LinearGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={colors.primaryMuted} />
      <G transform="rotate(-24 50 50)">
        <Ellipse cx={50} cy={42} rx={36} ry={17} fill={colors.onHeaderMuted} />
        <Ellipse cx={50} cy={42} rx={32} ry={14} fill={darkColors.border} />
        <Path
          d="M23.7 50 A32 14 0 0 1 76.3 50 A32 14 0 0 1 23.7 50 Z"
          fill={colors.primaryMuted}
        />
        <Circle cx={42} cy={36.5} r={2} fill={darkColors.success} />
        <Circle cx={50} cy={36} r={2} fill={dataColors.red} />
        <Circle cx={58} cy={36.5} r={2} fill={darkColors.success} />
        <Path d={OUTER_BAND} fill={`url(#${gradientId})`} />
      </G>
    </Svg>
  );
}
