import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Column,
  IconButton,
  Pill,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import {useAppServices} from '../../../core/AppServicesContext';
import type {RideSnapshot} from '../../../recording/activeRide';
import {getWorkoutProgress} from '../../../recording/workout/workoutProgress';
import {formatTimer} from '../../../utils/format';
import {getIntervalColor} from '../WorkoutProfile';

/** Wrapped lines would push the ride's figures off the screen. */
const MAX_FONT_SCALE = 1.1;

const TARGET_PILLS = {
  under: {label: 'Under target', icon: 'arrow-down-bold', tone: 'warning'},
  on: {label: 'On target', icon: 'check-bold', tone: 'success'},
  over: {label: 'Over target', icon: 'arrow-up-bold', tone: 'warning'},
} as const;

/** The current step of the ride's workout, if it has one. */
export function WorkoutPanel({
  ride,
}: {
  ride: RideSnapshot;
}): ReactElement | null {
  const {recorder} = useAppServices();
  const progress = getWorkoutProgress(ride);
  if (progress === null) {
    return null;
  }
  const {step, nextStep, elapsedS, remainingS, targetStatus} = progress;
  if (step === null) {
    return (
      <Banner
        tone="success"
        icon="flag-checkered"
        message="Workout complete. Ride on, or pause to finish."
      />
    );
  }
  const timeLeft = formatTimer(Math.ceil(remainingS));
  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Row justify="space-between" gap="sm">
          <Text
            variant="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.shrinking}>
            {`${step.name} · ${step.targetW} W`}
          </Text>
          <Text
            aria-label={`Time left: ${timeLeft}`}
            variant="figure"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {timeLeft}
          </Text>
        </Row>
        <ProgressBar
          label={step.name}
          fraction={elapsedS / step.durationS}
          color={getIntervalColor(step)}
        />
        <Row justify="space-between" gap="sm" style={styles.details}>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.shrinking}>
            {nextStep
              ? `Next ${formatTimer(nextStep.durationS)} · ${nextStep.targetW} W`
              : 'Last step'}
          </Text>
          {targetStatus && <Pill {...TARGET_PILLS[targetStatus]} />}
        </Row>
      </Column>
      <IconButton
        icon="skip-next"
        label="Skip step"
        onPress={() =>
          recorder.addMarker({type: 'step', stepIndex: step.index + 1})
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  // Keeps its height when the pill disappears.
  details: {minHeight: 28},
});
