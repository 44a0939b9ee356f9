import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {AddSensorScreen} from './AddSensorScreen';
import {DevicesScreen} from './DevicesScreen';
import {PairRingScreen} from './PairRingScreen';
import type {DevicesParamList} from './types';

const Stack = createNativeStackNavigator<DevicesParamList>();

export function DevicesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DevicesHome" component={DevicesScreen} />
      <Stack.Screen name="PairRing" component={PairRingScreen} />
      <Stack.Screen name="AddSensor" component={AddSensorScreen} />
    </Stack.Navigator>
  );
}
