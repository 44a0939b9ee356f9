import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import {useRecorder} from '../Recorder/useRecorder';
import {formatReadings} from './deviceText';
import {useUserDevices} from './useDevices';

/** Lets the rider check the paired devices before a ride. */
export function RideSensorsRow(): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const {ring, sensors} = useUserDevices();
  const readingsText = formatReadings(
    useRecorder(snapshot => snapshot.sensors),
    units,
  );
  if (ring === null && sensors.length === 0) {
    return null;
  }
  return (
    <ListRow
      icon="bluetooth"
      tone={readingsText ? 'success' : 'neutral'}
      title={readingsText ? 'Sensors ready' : 'Waiting for sensors'}
      subtitle={readingsText || 'They also connect once you’re riding.'}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
