import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, IconButton, Row, Text} from '../../components';
import {useAppDispatch} from '../../core/hooks';
import {usePlatform} from '../../platform/PlatformContext';
import {darkColors, darkTheme, sizes, spacing, ThemeContext} from '../../theme';
import {WorkoutPanel} from '../Plan/recorder/WorkoutPanel';
import {RideControls} from '../Recorder/RideControls';
import {RideNotice} from '../Recorder/RideNotice';
import {RIDE_STATUS_LABELS} from '../Recorder/statusText';
import {useRecorder} from '../Recorder/useRecorder';
import {ZoneStrip} from '../Recorder/ZoneStrip';
import {FieldGrid} from './FieldGrid';
import {LightBatteries, LightWarning} from './RideLightsStatus';
import {setDisplayOn} from './rideModeSlice';
import {TurnCue} from './TurnCue';
import {UnlockButton} from './UnlockButton';

const RELOCK_DELAY_MS = 10_000;

/** Locked while the ride runs, except for RELOCK_DELAY_MS after `unlock`. A paused ride is unlocked. */
function useTouchLock(isRunning: boolean): {isLocked: boolean; unlock(): void} {
  const {haptics} = usePlatform();
  const isFocused = useIsFocused();
  const [isReleased, setIsReleased] = useState(false);
  useEffect(() => {
    if (isReleased && isRunning && isFocused) {
      const timer = setTimeout(() => setIsReleased(false), RELOCK_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, isReleased, isRunning]);
  const isLocked = isRunning && !isReleased;
  // Covers Android's back button and the back gesture.
  usePreventRemove(isLocked, () => haptics.vibrate('short'));
  return {
    isLocked,
    unlock() {
      haptics.vibrate('short');
      setIsReleased(true);
    },
  };
}

function DisplayActions(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <IconButton
        icon="car-light-high"
        label="Lights"
        onPress={() => navigation.navigate('Lights')}
      />
      <IconButton
        icon="view-dashboard-edit-outline"
        label="Choose fields"
        onPress={() => navigation.navigate('RideMode')}
      />
      <IconButton
        icon="map-outline"
        label="Show map"
        onPress={() => dispatch(setDisplayOn(false))}
      />
    </Row>
  );
}

/** Ride Mode's handlebar display: white on black in both appearances. */
export function RideDisplay(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const ride = useRecorder(snapshot => snapshot.ride);
  const {isLocked, unlock} = useTouchLock(
    ride?.status === 'recording' || ride?.status === 'autoPaused',
  );
  if (ride === null) {
    return null;
  }
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <ThemeContext value={darkTheme}>
      <Column style={[styles.screen, padding]}>
        <Column gap="sm" isFlexible style={isLocked && styles.locked}>
          <Row justify="space-between" style={styles.statusRow}>
            <Text
              role="heading"
              aria-live="polite"
              variant="heading"
              color={ride.status === 'recording' ? 'success' : 'warning'}
              maxFontSizeMultiplier={1.2}>
              {RIDE_STATUS_LABELS[ride.status]}
            </Text>
            {isLocked ? <LightBatteries /> : <DisplayActions />}
          </Row>
          <RideNotice />
          <LightWarning />
          <TurnCue />
          <WorkoutPanel ride={ride} />
          <FieldGrid />
          <ZoneStrip powerW={ride.powerW} ftpW={ride.profile.ftpW} />
        </Column>
        {isLocked ? (
          <UnlockButton onUnlock={unlock} />
        ) : (
          <RideControls ride={ride} />
        )}
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    backgroundColor: darkColors.header,
  },
  locked: {pointerEvents: 'none'},
  statusRow: {minHeight: sizes.touchTarget},
});
