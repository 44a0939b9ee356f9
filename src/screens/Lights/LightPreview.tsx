import {type ReactElement, useEffect, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type {LightModel, LightSetting} from '../../devices/lights/lightTypes';
import {darkColors, dataColors} from '../../theme';
import {FrontLightBody, LENS, RearLightBody} from './LightBodies';
import {formatSetting, getBeam} from './lightText';

const WIDTH = 360;
const HEIGHT = 168;
const VIEW_BOX = `0 0 ${WIDTH} ${HEIGHT}`;
/** Nested cones of low opacity add up to a beam with soft edges. */
const CONE_SPREADS = Array.from({length: 14}, (_, index) => (index + 1) / 14);
const PULSE_RADII = [44, 68, 92];
const BEAMS = {
  modelA: {
    color: darkColors.onHeader,
    glowColor: dataColors.yellow,
    halfWidth: 84,
  },
  modelB: {color: dataColors.red, glowColor: dataColors.red, halfWidth: 130},
};

function Beam({
  model,
  setting,
}: {
  model: LightModel;
  setting: LightSetting;
}): ReactElement {
  const id = useId();
  const {color, glowColor, halfWidth} = BEAMS[model];
  const {intensity, isFlashing} = getBeam(setting);
  const isAnimated = !useReducedMotion() && isFlashing;
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  useEffect(() => {
    // Under one pulse a second, far below the three that can trigger a seizure.
    opacity.value = isAnimated
      ? withRepeat(
          withSequence(
            withDelay(700, withTiming(0.3, {duration: 450})),
            withTiming(1, {duration: 120}),
          ),
          -1,
        )
      : 1;
  }, [isAnimated, opacity]);

  const {x, y} = LENS;
  const strength = 0.35 + 0.65 * intensity;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient
            id={`${id}beam`}
            gradientUnits="userSpaceOnUse"
            cx={x}
            cy={y}
            r={90 + 170 * intensity}>
            <Stop offset="0" stopColor={color} stopOpacity={0.2 * strength} />
            <Stop
              offset="0.5"
              stopColor={color}
              stopOpacity={0.07 * strength}
            />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0" stopColor={color} stopOpacity={strength} />
            <Stop
              offset="0.35"
              stopColor={glowColor}
              stopOpacity={0.25 * strength}
            />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {CONE_SPREADS.map(spread => (
          <Path
            key={spread}
            d={`M${x} ${y - 14 - 10 * spread} L${WIDTH} ${y - halfWidth * spread - 14} V${y + halfWidth * spread + 14} L${x} ${y + 14 + 10 * spread} Z`}
            fill={`url(#${id}beam)`}
          />
        ))}
        <Circle
          cx={x + 4}
          cy={y}
          r={40 + 38 * intensity}
          fill={`url(#${id}glow)`}
        />
        {isFlashing &&
          PULSE_RADII.map((radius, index) => (
            <Path
              key={radius}
              d={`M${x + radius * 0.85} ${y - radius * 0.53} a${radius} ${radius} 0 0 1 0 ${radius * 1.06}`}
              fill="none"
              stroke={darkColors.onHeader}
              strokeOpacity={0.6 - 0.18 * index}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          ))}
        <Ellipse cx={x} cy={y} rx={6.5} ry={23} fill={color} />
        <Ellipse
          cx={x + 1}
          cy={y}
          rx={3.5}
          ry={14}
          fill={darkColors.onHeader}
          opacity={strength}
        />
      </Svg>
    </Animated.View>
  );
}

interface LightPreviewProps {
  model: LightModel;
  /** Null draws the light unlit. */
  setting: LightSetting | null;
}

/** A drawing of the light at night, as wide as its parent. */
export function LightPreview({
  model,
  setting,
}: LightPreviewProps): ReactElement {
  const Body = model === 'modelA' ? FrontLightBody : RearLightBody;
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${setting ? formatSetting(model, setting) : 'not lit'}`}
      style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Body isLit={setting !== null} />
      </Svg>
      {setting && <Beam model={model} setting={setting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    backgroundColor: darkColors.header,
  },
});
