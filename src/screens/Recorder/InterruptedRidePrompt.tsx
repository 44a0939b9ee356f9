import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button, Sheet, Stat, StatGrid, Text} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useUnits} from '../../hooks/useUnits';
import {isShortRide} from '../../recording/saveRide';
import {formatDayAndTime, formatTimer, getQuantity} from '../../utils/format';
import {useRecorder} from './useRecorder';

/** Offers to resume or save a ride after the app was killed. Closing it leaves the ride paused. */
export function InterruptedRidePrompt(): ReactElement | null {
  const {recorder} = useAppServices();
  const navigation = useNavigation();
  const units = useUnits();
  const [dismissedRideId, setDismissedRideId] = useState<string | null>(null);
  const ride = useRecorder(snapshot =>
    snapshot.ride?.status === 'interrupted' ? snapshot.ride : null,
  );
  if (ride === null || ride.id === dismissedRideId) {
    return null;
  }

  function resumeRide() {
    recorder.resume();
    navigation.navigate('Recorder');
  }

  async function saveRide() {
    const rideId = await recorder.save();
    if (rideId === null) {
      // The recorder explains the failure and offers a retry.
      navigation.navigate('Recorder');
    } else {
      navigation.navigate('RideSummary', {rideId});
    }
  }

  return (
    <Sheet
      isVisible
      title="Your ride was interrupted"
      onClose={() => setDismissedRideId(ride.id)}>
      <Text color="textMuted">
        Chainring closed while you were recording. What you rode until then is
        safe.
      </Text>
      <Text variant="bodyStrong">
        {formatDayAndTime(new Date(ride.startMs))}
      </Text>
      <StatGrid>
        <Stat label="Time" value={formatTimer(ride.timerS)} />
        <Stat
          label="Distance"
          {...getQuantity(ride.distanceM, 'distance', units)}
        />
        <Stat
          label="Climbed"
          {...getQuantity(ride.elevGainM, 'elevation', units)}
        />
      </StatGrid>
      <Button icon="play" label="Resume ride" onPress={resumeRide} />
      <Button label="Save ride" variant="secondary" onPress={saveRide} />
      {isShortRide(ride) && (
        <Button
          label="Discard ride"
          variant="destructive"
          onPress={recorder.discard}
        />
      )}
    </Sheet>
  );
}
