import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../theme';

const HEIGHT = 380;
/** White text belongs above this offset, where the gradient is opaque. */
const FADE_OFFSET = 0.4;
/** Pairs of offset and opacity. They ease out, because a linear fade ends in a visible edge. */
const FADE_STOPS = [
  [FADE_OFFSET, 1],
  [0.52, 0.86],
  [0.7, 0.42],
  [0.82, 0.16],
  [0.92, 0.04],
  [1, 0],
] as const;

/** The brand gradient at the top of a page, fading into the background. */
export function GradientBackdrop(): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const stops = [
    <Stop key={0} offset={0} stopColor={colors.gradientStart} />,
    ...FADE_STOPS.map(([offset, opacity]) => (
      <Stop
        key={offset}
        offset={offset}
        stopColor={colors.gradientEnd}
        stopOpacity={opacity}
      />
    )),
  ];
  // The view covers the opaque part, and the fade overflows it.
  return (
    <View pointerEvents="none" testID="opaque-gradient" style={styles.backdrop}>
      <Svg width="100%" height={HEIGHT} style={styles.drawing}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT * FADE_OFFSET,
  },
  drawing: {position: 'absolute'},
});
