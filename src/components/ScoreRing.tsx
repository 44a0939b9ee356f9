import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {dataColors, useTheme} from '../theme';
import {Text} from './Text';

export const SCORE_RING_SIZE = 152;
const CENTER = SCORE_RING_SIZE / 2;
const STROKE_WIDTH = 14;
const RADIUS = CENTER - STROKE_WIDTH;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FILL_DURATION_MS = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export interface ScoreRingProps {
  value: string;
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ScoreRing({
  value,
  label,
  fraction,
  color = dataColors.blue,
}: ScoreRingProps): ReactElement {
  const {colors} = useTheme();
  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.value = withTiming(Math.min(1, Math.max(0, fraction)), {
      duration: FILL_DURATION_MS,
    });
  }, [drawnFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawnFraction.value),
  }));
  const circle = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH};

  return (
    <View style={styles.ring}>
      <Svg
        width={SCORE_RING_SIZE}
        height={SCORE_RING_SIZE}
        style={styles.drawing}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.surface} />
        <Circle {...circle} fill={colors.header} stroke={colors.border} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <Text
        variant="display"
        color="onHeader"
        numberOfLines={1}
        style={value.length > 3 ? styles.longValue : styles.value}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="onHeaderMuted"
        maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SCORE_RING_SIZE,
    height: SCORE_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG arc starts at three o'clock.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  value: {marginBottom: -6},
  longValue: {fontSize: 28, lineHeight: 36},
});
