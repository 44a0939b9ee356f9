import {type ReactElement, useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Row} from '../../components';
import {createStyles, radii} from '../../theme';
import {CoachBubble} from './Bubble';

const DOT_DELAYS_MS = [0, 150, 300];
const FADE_MS = 450;

function Dot({delayMs}: {delayMs: number}) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    const fade = withTiming(1, {duration: FADE_MS});
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactElement {
  return (
    <CoachBubble accessible role="progressbar" aria-label="The coach is typing">
      <Row gap="xs">
        {DOT_DELAYS_MS.map(delayMs => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </CoachBubble>
  );
}

const useStyles = createStyles(({colors}) => ({
  dot: {
    width: 7,
    height: 7,
    marginVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
}));
