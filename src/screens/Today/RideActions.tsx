import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';
import {useTodaysRide} from '../../services/plan.api';
import {getRideOptions} from '../Plan/sessions';
import {useIsRideActive} from '../Recorder/useRecorder';

export function RideActions(): ReactElement {
  const navigation = useNavigation();
  const isRideActive = useIsRideActive();
  const todaysRide = useTodaysRide();
  return (
    <Button
      icon="play"
      label={isRideActive ? 'Return to ride' : 'Start ride'}
      onPress={() =>
        navigation.navigate(
          'Recorder',
          todaysRide && getRideOptions(todaysRide),
        )
      }
    />
  );
}
