import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {LightScreen} from './LightScreen';
import {LightsScreen} from './LightsScreen';
import {PairLightScreen} from './PairLightScreen';
import type {LightsParamList} from './types';

const Stack = createNativeStackNavigator<LightsParamList>();

/** The paired lights stay connected while it is open. */
export function LightsStack(): ReactElement {
  const {lights} = useAppServices();
  useEffect(() => lights.monitor(), [lights]);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="LightsHome" component={LightsScreen} />
      <Stack.Screen name="PairLight" component={PairLightScreen} />
      <Stack.Screen name="Light" component={LightScreen} />
    </Stack.Navigator>
  );
}
