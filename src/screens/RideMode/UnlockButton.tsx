import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Icon, Text} from '../../components';
import {darkColors, radii, sizes, spacing} from '../../theme';

const HOLD_DURATION_MS = 1000;

/** Needs a long press, which neither rain nor a glove's brush produces. */
export function UnlockButton({onUnlock}: {onUnlock: () => void}): ReactElement {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${progress.value * 100}%`,
  }));
  return (
    <Pressable
      role="button"
      aria-label="Hold to unlock"
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onUnlock}
      onPressIn={() => {
        progress.value = withTiming(1, {
          duration: HOLD_DURATION_MS,
          reduceMotion: ReduceMotion.Never,
        });
      }}
      onPressOut={() => {
        progress.value = 0;
      }}
      style={styles.button}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name="lock" size={22} color="onHeaderMuted" />
      <Text variant="heading" color="onHeaderMuted" selectable={false}>
        Hold to unlock
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: sizes.largeButton,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: darkColors.border,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: darkColors.primaryMuted,
  },
});
