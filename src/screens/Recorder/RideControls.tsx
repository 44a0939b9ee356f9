import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row, Sheet, showToast, Text} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useUnits} from '../../hooks/useUnits';
import type {RideSnapshot} from '../../recording/activeRide';
import {isShortRide} from '../../recording/saveRide';
import {formatDuration, formatQuantity} from '../../utils/format';
import {useRecorder} from './useRecorder';

/** Also shown during auto-pause, so that Finish never appears under a thumb aimed at Lap. */
function RecordingControls(): ReactElement {
  const {recorder, platform} = useAppServices();
  return (
    <Row gap="sm">
      <Button
        icon="flag-outline"
        label="Lap"
        variant="secondary"
        size="large"
        style={styles.secondaryButton}
        onPress={() => {
          platform.haptics.vibrate('short');
          recorder.addMarker({type: 'lap'});
        }}
      />
      <Button
        icon="pause"
        label="Pause"
        size="large"
        style={styles.primaryButton}
        onPress={() => {
          platform.haptics.vibrate('double');
          recorder.pause();
        }}
      />
    </Row>
  );
}

interface PausedControlsProps {
  ride: RideSnapshot;
  onSave: () => void;
}

function PausedControls({ride, onSave}: PausedControlsProps): ReactElement {
  const {recorder, platform} = useAppServices();
  const navigation = useNavigation();
  const units = useUnits();
  const [isOfferingDiscard, setIsOfferingDiscard] = useState(false);

  function discardRide() {
    navigation.goBack();
    void recorder.discard();
    showToast('Ride discarded', 'primary');
  }

  return (
    <Row gap="sm">
      <Button
        icon="stop"
        label="Finish"
        variant="secondary"
        size="large"
        style={styles.secondaryButton}
        onPress={isShortRide(ride) ? () => setIsOfferingDiscard(true) : onSave}
      />
      <Button
        icon="play"
        label="Resume"
        size="large"
        style={styles.primaryButton}
        onPress={() => {
          platform.haptics.vibrate('short');
          recorder.resume();
        }}
      />
      <Sheet
        isVisible={isOfferingDiscard}
        title="That was a short ride"
        onClose={() => setIsOfferingDiscard(false)}>
        <Text color="textMuted">
          {`You rode ${formatQuantity(ride.distanceM, 'distance', units, 2)} in ${formatDuration(ride.timerS)}. If you started it by accident, discard it.`}
        </Text>
        <Button
          label="Discard ride"
          variant="destructive"
          onPress={discardRide}
        />
        <Button label="Save anyway" variant="secondary" onPress={onSave} />
      </Sheet>
    </Row>
  );
}

export function RideControls({ride}: {ride: RideSnapshot}): ReactElement {
  const {recorder} = useAppServices();
  const navigation = useNavigation();
  const isSaving = useRecorder(({saveState}) => saveState === 'saving');

  function saveRide() {
    void recorder.save(rideId => {
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('RideSummary', {rideId}));
      }
    });
  }

  switch (ride.status) {
    case 'recording':
    case 'autoPaused':
      return <RecordingControls />;
    case 'paused':
    case 'interrupted':
      return <PausedControls ride={ride} onSave={saveRide} />;
    case 'stopped':
      return (
        <Button
          icon="refresh"
          label={isSaving ? 'Saving' : 'Try saving again'}
          size="large"
          isLoading={isSaving}
          onPress={saveRide}
        />
      );
  }
}

const styles = StyleSheet.create({
  secondaryButton: {flex: 4},
  primaryButton: {flex: 5},
});
