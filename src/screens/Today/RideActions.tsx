import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';
import {useIsRideActive} from '../Recorder/useRecorder';

export function RideActions(): ReactElement {
  const navigation = useNavigation();
  const isRideActive = useIsRideActive();
  return (
    <Button
      icon="play"
      label={isRideActive ? 'Return to ride' : 'Start ride'}
      onPress={() => navigation.navigate('Recorder')}
    />
  );
}
