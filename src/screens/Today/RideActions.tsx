import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton, Row} from '../../components';
import {useTodaysRide} from '../../services/plan.api';
import {useOpenCoach} from '../Coach/useOpenCoach';
import {getRideOptions} from '../Plan/sessions';
import {useIsRideActive} from '../Recorder/useRecorder';

export function RideActions(): ReactElement {
  const navigation = useNavigation();
  const isRideActive = useIsRideActive();
  const todaysRide = useTodaysRide();
  const openCoach = useOpenCoach();
  return (
    <Row gap="sm">
      <Button
        icon={isRideActive ? undefined : 'play'}
        label={isRideActive ? 'Return to ride' : 'Start ride'}
        style={styles.start}
        onPress={() =>
          navigation.navigate(
            'Recorder',
            todaysRide && getRideOptions(todaysRide),
          )
        }
      />
      <IconButton
        icon="message-text-outline"
        label="Open coach"
        size="regular"
        onPress={() => openCoach()}
      />
      <IconButton
        icon="food-apple-outline"
        label="Open Fuel"
        size="regular"
        onPress={() => navigation.navigate('Tabs', {screen: 'FuelTab'})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({start: {flex: 1}});
