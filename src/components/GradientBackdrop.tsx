import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme';

/** The brand gradient at the top of a page, fading into the background. */
export function GradientBackdrop({
  height = 360,
}: {
  height?: number;
}): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height={height}
      pointerEvents="none"
      style={styles.backdrop}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.gradientStart} />
          <Stop offset="0.42" stopColor={colors.gradientEnd} />
          <Stop offset="1" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0},
});
