import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {MARK_PATH, MARK_SIZE} from '../../assets/brand/mark';
import {dataColors, useTheme} from '../../theme';

// Ridge lines in a 400 × 160 view box.
const FAR_RIDGE =
  'M0 78 L38 56 L66 70 L122 24 L158 54 L184 42 L236 76 L290 30 L318 48 L352 12 L400 50';
const CLIMB =
  'M0 124 C40 126 58 106 92 106 S138 118 170 102 S214 80 246 86 S292 64 322 58 S372 72 400 66';
const TO_BASELINE = ' V160 H0 Z';
const CLIMB_COLORS = [
  dataColors.cyan,
  dataColors.green,
  dataColors.yellow,
  dataColors.orange,
  dataColors.red,
];

export function BrandMark({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={MARK_PATH} fillRule="evenodd" fill={colors.onHeader} />
    </Svg>
  );
}

/** Fills its parent with the brand gradient and a climb drawn in the zone colours. */
export function BrandBackdrop(): ReactElement {
  const {colors} = useTheme();
  const skyId = useId();
  const climbId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.header} />
            <Stop offset="0.45" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
      </Svg>
      <View style={styles.landscape}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 160"
          preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={climbId} x1="0" y1="0" x2="1" y2="0">
              {CLIMB_COLORS.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (CLIMB_COLORS.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Path
            d={FAR_RIDGE + TO_BASELINE}
            fill={colors.onHeader}
            opacity={0.1}
          />
          <Path d={CLIMB + TO_BASELINE} fill={colors.header} opacity={0.5} />
          <Path
            d={CLIMB}
            fill="none"
            stroke={`url(#${climbId})`}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '36%',
  },
});
